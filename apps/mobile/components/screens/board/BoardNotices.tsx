import { may } from '@guestbook/domain/permissions';
import { allows } from '@guestbook/domain/turnoverRules';
import { plural } from '@guestbook/domain/words';
import { Notice } from '@/components/ui/Notice';
import { useConnection } from '@/lib/hooks/session';
import { ConfirmOrder } from '../turnover/ConfirmOrder';
import { StillUploading } from '../turnover/FieldPhotos';
import { Conflicts } from '../unsent/Conflicts';
import { useBoard } from './boardState';
import { LateCheckout } from './LateCheckout';

function SubmitUnsent() {
  return useConnection(({ online }) => online) ? (
    <Notice icon="sync-outline" title="Sending to the host" detail="Keep the app open until it says “All sent”." />
  ) : (
    <Notice
      tone="attention"
      icon="cloud-offline-outline"
      title="The host doesn't have this yet"
      detail="It is saved on this device and sends by itself as soon as there is signal."
    />
  );
}

/** Whatever is out of the ordinary about this turnover, above everything else. */
export function BoardNotices() {
  const { work, open } = useBoard();
  const { turnover, summary, submitUnsent } = work;
  const failed = turnover.media.filter(({ status }) => status === 'failed').length;
  const redo = allows(turnover, 'change') && turnover.noteEntries.find(({ kind }) => kind === 'reset');
  const why = turnover.incomplete && turnover.noteEntries.find(({ kind, late }) => kind === 'submit' && !late);
  const photos = { label: 'View', onPress: () => open('photos') };
  return (
    <>
      <Conflicts propertyId={summary.id} />
      {submitUnsent ? (
        <SubmitUnsent />
      ) : (
        <ConfirmOrder turnover={turnover} mayDecide={may(summary.access, 'manageTurnovers')} />
      )}
      {redo && <Notice tone="attention" icon="refresh" title={`${redo.authorName} asks to redo`} detail={redo.text} />}
      {why && <Notice tone="plain" icon="alert-circle-outline" title="Left undone" detail={why.text} />}
      <LateCheckout />
      {failed > 0 && (
        <Notice
          tone={turnover.submittedAt ? 'plain' : 'bad'}
          icon="alert-circle-outline"
          title={`${plural(failed, 'photo')} failed to upload`}
          action={photos}
        />
      )}
      {turnover.submittedAt && !submitUnsent && <StillUploading media={turnover.media} action={photos} />}
    </>
  );
}
