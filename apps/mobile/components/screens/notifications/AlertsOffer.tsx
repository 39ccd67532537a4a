import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAlertPermission } from '@/lib/hooks/alerts';
import { useUser } from '@/lib/hooks/session';
import { useDraft } from '@/lib/hooks/useDraft';

/** Says why before the system asks, since a refusal there is hard to undo. It shows until it is answered. */
export function AlertsOffer() {
  const { permission, ask } = useAlertPermission();
  const answered = useDraft(useUser().id, 'alerts answered', false);
  if (permission !== 'unasked' || !answered.loaded || answered.value) return null;
  return (
    <Card>
      <Inline gap="md">
        <Icon name="notifications-outline" size={24} />
        <Column gap="hair" grow>
          <Text step="row">Hear about it as it happens</Text>
          <Text tone="secondary">Get an alert for new jobs, finished turnovers, issues and messages.</Text>
        </Column>
      </Inline>
      <Inline gap="md" wrap>
        <Button label="Turn on alerts" onPress={() => ask().finally(() => answered.set(true))} />
        <Button kind="link" label="Not now" onPress={() => answered.set(true)} />
      </Inline>
    </Card>
  );
}
