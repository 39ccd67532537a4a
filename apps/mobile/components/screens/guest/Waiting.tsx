import { Screen } from '@/components/ui/Screen';
import { Empty, Loading } from '@/components/ui/States';
import { useGuidebook, useServerFailing } from '@/lib/hooks/guidebook';

export function NeedsConnection({ title, onRetry }: { title: string; onRetry(): unknown }) {
  const failing = useServerFailing();
  return (
    <Empty
      icon={failing ? 'alert-circle-outline' : 'cloud-offline-outline'}
      title={failing ? 'Something went wrong on our side' : title}
      detail={`This opens by itself when ${failing ? 'it is fixed' : 'you are back online'}. The door code and WiFi are under Guide.`}
      action={{ label: 'Try again', kind: 'outline', onPress: onRetry }}
    />
  );
}

/** Stands in for a screen whose script, or whose stay, has yet to come from the server. */
export function Waiting() {
  const { code, guidebook, online, refresh } = useGuidebook();
  return (
    <Screen title={guidebook.property.name} back={`/g/${code}`}>
      {online ? <Loading /> : <NeedsConnection title="This needs a connection" onRetry={refresh} />}
    </Screen>
  );
}
