import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { TurnoverHead } from '@guestbook/domain/contract/turnovers';
import { momentLabel } from '@guestbook/domain/times';
import { allows } from '@guestbook/domain/turnoverRules';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { toastError } from '@/components/ui/Overlays';
import { Text } from '@/components/ui/Text';
import { colors, tones } from '@/constants/tokens';
import { useConfirmTurnover } from '@/lib/hooks/turnovers';
import { ResetSheet } from './ResetSheet';

interface Props {
  turnover: TurnoverHead;
  mayDecide: boolean;
}

function Question({ turnover, mayDecide }: Props) {
  const [resetting, setResetting] = useState(false);
  const confirm = useConfirmTurnover(turnover.id);
  const at = (moment: string | null) => (moment ? ` (${momentLabel(moment)})` : '');
  const facts =
    `${turnover.submittedByName} submitted this cleaning${at(turnover.submittedAt)}, ` +
    `but the work may have been done before a guest checked out${at(turnover.checkoutAt)}.`;
  if (!mayDecide) {
    return <Notice tone="attention" title="Waiting for the host to confirm" detail={facts} />;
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
      <Button icon="refresh" label="No, clean it again" onPress={() => setResetting(true)} />
      {resetting && <ResetSheet turnoverId={turnover.id} onClose={() => setResetting(false)} />}
    </Card>
  );
}

/** For a cleaning that may have ended before the guest left; nothing for any other. */
export const ConfirmOrder = (props: Props) => allows(props.turnover, 'confirm') && <Question {...props} />;

const styles = StyleSheet.create({
  card: { backgroundColor: tones.attention.fill, borderColor: tones.attention.line },
});
