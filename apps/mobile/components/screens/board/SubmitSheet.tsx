import { View } from 'react-native';
import { byRoom } from '@guestbook/domain/rooms';
import { plural } from '@guestbook/domain/words';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { useFieldActions } from '@/lib/hooks/fieldActions';
import { NoteSheet } from '../turnover/NoteSheet';
import { useBoard, useTicks } from './boardState';
import { LateCheckout, useLateCheckout } from './LateCheckout';
import { noteDraft } from './NotesSheet';

const NAMED = 6;

export function SubmitSheet({ onClose }: { onClose(): void }) {
  const { turnover, summary } = useBoard().work;
  const { submit } = useFieldActions(summary.id);
  const ticks = useTicks();
  const outcome = useLateCheckout()
    ? 'The host may be asked to confirm it.'
    : 'Submitting marks the property Ready for Guests.';
  const { unchecked, withoutPhoto } = ticks.missing();
  const [undone, unpictured] = [new Set(unchecked), new Set(withoutPhoto)];
  const missing = byRoom(turnover.items)
    .flatMap(({ items }) => items)
    .filter((item) => undone.has(item) || unpictured.has(item));
  const incomplete = missing.length > 0;
  const counts = [undone.size && plural(undone.size, 'task'), unpictured.size && plural(unpictured.size, 'photo')];

  const jump = (itemId?: string) => {
    ticks.narrow(itemId);
    onClose();
  };

  return (
    <NoteSheet
      title={incomplete ? `${counts.filter(Boolean).join(' and ')} missing` : 'Submit turnover'}
      draft={noteDraft(summary.id)}
      label={incomplete ? "Can't finish? Tell the host why" : 'Note for the host (optional)'}
      whenEmpty={incomplete ? 'Say what was left undone, and why.' : undefined}
      action={incomplete ? 'Submit incomplete' : 'Submit'}
      run={(note) => submit({ incomplete, note: note || undefined })}
      onClose={onClose}
    >
      <LateCheckout />
      {incomplete ? (
        <View>
          {missing.slice(0, NAMED).map((item) => (
            <Row
              key={item.id}
              icon={undone.has(item) ? 'alert-circle-outline' : 'camera-outline'}
              title={item.text}
              detail={[item.section, undone.has(item) && 'Not done', unpictured.has(item) && 'Needs a photo']
                .filter(Boolean)
                .join(' · ')}
              onPress={() => jump(item.id)}
            />
          ))}
          {missing.length > NAMED && <Button kind="link" label={`Show all ${missing.length}`} onPress={() => jump()} />}
        </View>
      ) : (
        <Notice
          tone="good"
          icon="checkmark-circle"
          title="Everything is done"
          detail={`${outcome} It can't be changed afterwards.`}
        />
      )}
    </NoteSheet>
  );
}
