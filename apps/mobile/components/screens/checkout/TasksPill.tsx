import type { CheckoutSummary } from '@guestbook/domain/contract/checkouts';
import { plural } from '@guestbook/domain/words';
import { Pill } from '@/components/ui/Pill';

export function TasksPill({ checkout: { checkedCount, taskCount } }: { checkout: CheckoutSummary }) {
  if (taskCount === 0) return <Pill label="Checked out" />;
  return (
    <Pill
      tone={checkedCount === taskCount ? 'good' : 'attention'}
      label={`${checkedCount} of ${plural(taskCount, 'task')}`}
    />
  );
}
