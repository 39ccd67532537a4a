import { useState } from 'react';
import { View } from 'react-native';
import { Loaded } from '@/components/ui/Loaded';
import { Text } from '@/components/ui/Text';
import { useAssignable } from '@/lib/hooks/turnovers';
import { CleanerChoice } from './CleanerChoice';
import { MoreCleaners } from './MoreCleaners';
import { PlanSheet } from './PlanSheet';
import type { SteadyWork } from './steadyWork';

/** For a property with no open turnover, which is when the next cleaning is arranged. */
export function UsualCleanerSheet({ work, onClose }: { work: SteadyWork; onClose(): void }) {
  const staff = useAssignable(work.summary.id);
  const [usualCleanerId, choose] = useState(work.usualCleanerId);
  return (
    <PlanSheet
      title="Usual cleaner"
      propertyId={work.summary.id}
      turnoverId={work.turnover.id}
      plan={{ usualCleanerId }}
      onClose={onClose}
    >
      <Text step="reading">They get each new turnover here, starting with the next.</Text>
      <Loaded query={staff}>
        {(people) => (
          <View>
            <CleanerChoice people={people} value={usualCleanerId} onChange={choose} />
            {work.summary.access.isOwner && (
              <MoreCleaners propertyId={work.summary.id} folded={people.length > 1} onAdded={choose} />
            )}
          </View>
        )}
      </Loaded>
    </PlanSheet>
  );
}
