import { StyleSheet } from 'react-native';
import type { TurnoverHead } from '@guestbook/domain/contract/turnovers';
import { momentLabel } from '@guestbook/domain/times';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { toastError } from '@/components/ui/Overlays';
import { Text } from '@/components/ui/Text';
import { colors, tones } from '@/constants/tokens';
import { useConfirmTurnover } from '@/lib/hooks/turnovers';

interface Props {
  turnover: TurnoverHead;
  mayDecide: boolean;
  onReset(): void;
}

/** For a cleaning that may have ended before the guest left. */
export function ConfirmOrder({ turnover, mayDecide, onReset }: Props) {
  const confirm = useConfirmTurnover(turnover.id);
  const at = (moment: string | null) => (moment ? ` (${momentLabel(moment)})` : '');
  const facts =
    `${turnover.submittedByName} submitted this cleaning${at(turnover.submittedAt)}, ` +
    `but the work may have been done before a guest checked out${at(turnover.checkoutAt)}.`;
  if (!mayDecide) {
    return <Notice tone="attention" title="Your work is kept. The host will confirm it." detail={facts} />;
  }
  return (
    <Card style={styles.card}>
      <Text step="row" tone="attention">
        Was it cleaned after the guest left?
      </Text>
      <Text color={colors.secondaryOnFill}>{facts}</Text>
      <Button
        icon="checkmark"
        label="Yes, it is ready"
        busy={confirm.isPending}
        onPress={() => confirm.mutate(undefined, { onError: toastError })}
      />
      <Button icon="refresh" label="No, clean it again" onPress={onReset} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: tones.attention.fill, borderColor: tones.attention.line },
});
