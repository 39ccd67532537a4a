import { Notice } from '@/components/ui/Notice';
import type { useSyncStatus } from '@/lib/hooks/unsent';

interface Props {
  status: NonNullable<ReturnType<typeof useSyncStatus>>;
  onSaveAgain(): unknown;
}

/** How things stand, and what, if anything, the person has to do about it. */
export function UnsentSummary({ status, onSaveAgain }: Props) {
  const { waiting, online, troubled, unreadable, copy, opensOffline } = status;
  const sending = online && !troubled;
  return (
    <>
      {waiting ? (
        <Notice
          tone={sending ? 'active' : 'attention'}
          icon={sending ? 'sync-outline' : online ? 'time-outline' : 'cloud-offline-outline'}
          title={sending ? `Sending ${waiting}` : `${waiting} waiting${online ? '' : ' for signal'}`}
          detail={
            sending
              ? 'Keep the app open until this list is empty.'
              : `${online ? 'The server is having trouble. ' : ''}Your work is safe on this device and will send by itself. The host doesn't have it yet.`
          }
        />
      ) : null}
      {!waiting && online && troubled && (
        <Notice
          tone="attention"
          icon="time-outline"
          title="The server is having trouble"
          detail="Your properties may be out of date. They update by themselves once it is back."
        />
      )}
      {unreadable > 0 && (
        <Notice
          tone="bad"
          icon="alert-circle-outline"
          title="Some work was saved by a newer version of the app"
          detail="It is kept untouched. Update the app to send it."
        />
      )}
      {!opensOffline && (
        <Notice
          tone="plain"
          icon="information-circle-outline"
          title="Keep this page open where there is no signal"
          detail="Your work is kept either way, but this browser can't open the page again until you are back online."
        />
      )}
      {copy === 'saving' && (
        <Notice
          tone={online ? 'active' : 'attention'}
          icon="cloud-download-outline"
          title={online ? 'Saving your properties for offline use' : 'Your properties are only partly saved'}
          detail={
            online
              ? 'Keep the app open, with signal, until this notice goes.'
              : 'The rest is saved as soon as there is signal.'
          }
        />
      )}
      {copy === 'unsaved' && (
        <Notice
          tone="bad"
          icon="alert-circle-outline"
          title="Your properties are not saved for offline use"
          detail="This device's storage may be full. Free some space before you lose signal."
          action={{ label: 'Save again', onPress: onSaveAgain }}
        />
      )}
    </>
  );
}
