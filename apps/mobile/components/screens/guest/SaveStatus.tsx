import { momentLabel } from '@guestbook/domain/times';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { dropsIdleData } from '@/lib/device/offlineApp';
import { useGuidebook, useOnlyOnScreen, useSaveState, useServerFailing } from '@/lib/hooks/guidebook';
import { KeepOpenPill } from './KeepOpenPill';
import { SaveLine } from './SaveLine';

const troubles = {
  interrupted: ['Not fully saved for offline', 'Saving goes on as soon as it can.'],
  noRoom: ["Can't save for offline", "This device's storage is full or turned off. Free some space and try again."],
  unsupported: ["This browser can't save for offline", 'Take a screenshot of the door code before you lose signal.'],
  newerFormat: ["Can't save for offline", 'A newer version of Guestbook was used on this device. Update the app.'],
} as const;

/** The state of the saved copy in a word or two, where it is seen without scrolling. */
export function SaveBadge() {
  const { online, preview } = useGuidebook();
  const { status } = useSaveState();
  const failing = useServerFailing();
  const onlyOnScreen = useOnlyOnScreen();
  if (preview) return null;
  if (onlyOnScreen && (!online || status === 'interrupted')) return <KeepOpenPill />;
  if (!online)
    return <Pill tone="attention" icon="cloud-offline-outline" label={failing ? "Can't update" : 'No signal'} />;
  if (status === 'saved') return <Pill tone="good" icon="checkmark-circle" label="Works offline" />;
  if (status in troubles) {
    const label = status === 'interrupted' ? 'Partly saved' : 'Not saved';
    return <Pill tone="attention" icon="alert-circle-outline" label={label} />;
  }
  // A line that hangs looks like a slow one for a long time.
  if (onlyOnScreen) return <Pill icon="cloud-download-outline" label="Saving. Keep this page open." />;
  return status === 'saving' && <Pill icon="cloud-download-outline" label="Saving…" />;
}

/** Says whether this guidebook will open with no signal. All being well it is one line, so nothing moves under it. */
export function SaveStatus() {
  const { online, preview, refresh } = useGuidebook();
  const { status, done, total, updatedAt } = useSaveState();
  const failing = useServerFailing();
  if (preview) return null;

  const updated = updatedAt && `Last updated ${momentLabel(updatedAt)}`;
  const retry = { label: 'Try again', onPress: refresh };
  const trouble = status in troubles ? troubles[status as keyof typeof troubles] : undefined;

  if (!online && status !== 'saving') {
    const detail = [trouble?.[0] ?? (updated ? undefined : 'Not saved for offline yet'), updated]
      .filter(Boolean)
      .join('. ');
    const cause = failing ? "Can't update right now" : 'Offline';
    const title = updated && !trouble ? `${cause}. Showing the saved copy.` : cause;
    return <Notice tone="attention" icon="cloud-offline-outline" title={title} detail={detail} action={retry} />;
  }
  if (trouble) {
    const [title, advice] = trouble;
    const fixable = status === 'interrupted' || status === 'noRoom';
    const detail = updated && fixable ? `${advice} ${updated}.` : advice;
    return (
      <Notice
        tone="attention"
        icon="alert-circle-outline"
        title={title}
        detail={detail}
        action={fixable ? retry : undefined}
      />
    );
  }
  if (status === 'saving') return <SaveLine saved={false}>{`Saving ${done} of ${total}`}</SaveLine>;
  if (status === 'checking') return <SaveLine saved={false}>{updated ?? 'Getting ready to save'}</SaveLine>;
  return (
    <Column gap="xs" role="status">
      <SaveLine saved>{updated ? `Saved for offline · ${updated}` : 'Saved for offline'}</SaveLine>
      {dropsIdleData() && (
        <Text step="caption" tone="secondary">
          Safari may drop it after seven days unused. To keep it, tap Share, then Add to Home Screen, and open it once
          from there.
        </Text>
      )}
    </Column>
  );
}
