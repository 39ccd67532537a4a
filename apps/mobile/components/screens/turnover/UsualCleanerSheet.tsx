import { useState } from 'react';
import { Text } from '@/components/ui/Text';
import { CleanerChoice } from './CleanerChoice';
import { PlanSheet } from './PlanSheet';
import type { SteadyWork } from './steadyWork';
import { useCleaners } from './useCleaners';

/** For a property with no open turnover, which is when the next cleaning is arranged. */
export function UsualCleanerSheet({ work, onClose }: { work: SteadyWork; onClose(): void }) {
  const cleaners = useCleaners(work.summary);
  const [usualCleanerId, choose] = useState(work.usualCleanerId);
  return (
    <PlanSheet
      title="Usual cleaner"
      cleaners={cleaners}
      turnoverId={work.turnover.id}
      plan={{ usualCleanerId }}
      onClose={onClose}
    >
      <Text step="reading">They get each new turnover here, starting with the next.</Text>
      <CleanerChoice cleaners={cleaners} value={usualCleanerId} onChange={choose} />
    </PlanSheet>
  );
}
