import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Loaded } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useAssignable, usePlanTurnover } from '@/lib/hooks/turnovers';
import { CleanerChoice } from './CleanerChoice';
import type { SteadyWork } from './steadyWork';

/** For a property with no open turnover, which is when the next cleaning is arranged. */
export function UsualCleanerSheet({ work, onClose }: { work: SteadyWork; onClose(): void }) {
  const staff = useAssignable(work.summary.id);
  const plan = usePlanTurnover(work.summary.id, work.turnover.id);
  const [usualCleanerId, choose] = useState(work.usualCleanerId);
  const save = () => plan.mutate({ usualCleanerId }, { onSuccess: onClose });
  return (
    <Sheet
      title="Usual cleaner"
      onClose={onClose}
      footer={
        <>
          {plan.error && <Notice tone="bad" title={plan.error.message} />}
          <Button kind="main" label="Save" busy={plan.isPending} onPress={save} />
        </>
      }
    >
      <Text step="reading">They get each new turnover here, starting with the next.</Text>
      <Loaded query={staff}>
        {(people) => <CleanerChoice people={people} value={usualCleanerId} onChange={choose} />}
      </Loaded>
    </Sheet>
  );
}
