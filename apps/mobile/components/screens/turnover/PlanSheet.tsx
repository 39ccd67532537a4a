import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { usePlanTurnover, type Plan } from '@/lib/hooks/turnovers';
import type { Cleaners } from './useCleaners';

interface Props {
  title: string;
  cleaners: Cleaners;
  turnoverId: string;
  /** What Save sends. */
  plan: Plan;
  onClose(): void;
  children: ReactNode;
}

/** A sheet that saves who cleans, and when. */
export function PlanSheet({ cleaners, turnoverId, plan, ...sheet }: Props) {
  const { mutate, error, isPending } = usePlanTurnover(cleaners.propertyId, turnoverId, cleaners.outsiders);
  const footer = (
    <>
      {error && <Notice tone="bad" title={error.message} />}
      <Button kind="main" label="Save" busy={isPending} onPress={() => mutate(plan, { onSuccess: sheet.onClose })} />
    </>
  );
  return <Sheet {...sheet} footer={footer} />;
}
