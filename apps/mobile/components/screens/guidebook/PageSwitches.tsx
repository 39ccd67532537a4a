import type { Page } from '@guestbook/domain/contract/pages';
import { Card } from '@/components/ui/Card';
import { toastError } from '@/components/ui/Overlays';
import { SwitchRow } from '@/components/ui/Row';
import { useSavePage } from '@/lib/hooks/pages';

interface Choices {
  /** Left out until the host touches the switch. */
  visible?: boolean;
  offline: boolean;
}

interface Props {
  page: Pick<Page, 'id' | 'visible' | 'awaitingContent'>;
  choices: Choices;
  /** Whether saving now would put content into the page. */
  filled: boolean;
  onChange(choices: Partial<Choices>): void;
}

export function PageSwitches({ page, choices, filled, onChange }: Props) {
  const hiding = useSavePage(page.id);
  const automatic = page.awaitingContent && choices.visible === undefined;
  const visible = choices.visible ?? (page.visible || (automatic && filled));

  function setVisible(on: boolean) {
    onChange({ visible: on });
    // Photos and tasks are saved without this form, and would show a page that still waits for content.
    if (!on && page.awaitingContent) hiding.mutate({ visible: false }, { onError: toastError });
  }

  function visibility() {
    if (visible) return page.visible ? 'Guests can read this page.' : 'Guests will see it once you save.';
    if (automatic) return 'Turns on by itself when you add something.';
    return page.visible ? 'It will be hidden once you save.' : 'Only you can see this page.';
  }

  return (
    <Card rows>
      <SwitchRow title="Show to guests" detail={visibility()} value={visible} onChange={setVisible} />
      <SwitchRow
        title="Available offline"
        detail={
          choices.offline
            ? "Its text and photos are saved on guests' phones."
            : 'Guests need a connection for its text and photos.'
        }
        value={choices.offline}
        onChange={(offline) => onChange({ offline })}
      />
    </Card>
  );
}
