import { Notice } from '@/components/ui/Notice';
import { Loading } from '@/components/ui/States';
import { useVisitTrouble, type Visit } from '@/lib/hooks/visits';
import { ContactsCard } from '../guest/arrival/Essentials';
import { CodeForm } from './CodeForm';

function whyNotOffline({ evicted, newerFormat }: ReturnType<typeof useVisitTrouble>) {
  if (newerFormat) return 'A newer version of Guestbook saved this guidebook. Update the app, or connect to open it.';
  if (evicted) return 'This device removed the saved copy to free up space. It saves again as soon as you connect.';
  return 'This guidebook is not saved on this device. If its code is still in use, it opens by itself as soon as you have a signal.';
}

/** Stands in for a guidebook that has not come: why not, and the field for another code. */
export function NoGuidebook({ visit }: { visit: Visit }) {
  const trouble = useVisitTrouble(visit);
  const { error, ended, slow } = trouble;

  if (ended) {
    const notice = (
      <>
        <Notice
          tone="attention"
          icon="key-outline"
          title={error?.message ?? ended}
          detail={`${error ? `${ended} ` : ''}The saved copy was erased from this device.`}
        />
        <ContactsCard contacts={trouble.contacts} />
      </>
    );
    return <CodeForm key="ended" notice={notice} />;
  }
  if (error && error.status > 0 && error.status < 500) {
    return <CodeForm key="refused" initial={visit.code} refusal={error.message} />;
  }
  if (!error && !slow) return <Loading />;
  const title = error?.message ?? 'The connection is slow. Still trying.';
  const notice = <Notice tone="attention" icon="cloud-offline-outline" title={title} detail={whyNotOffline(trouble)} />;
  return <CodeForm key="unreachable" initial={visit.code} notice={notice} />;
}
