import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { usePlanTurnover, type Plan } from '@/lib/hooks/turnovers';

interface Props {
  title: string;
  propertyId: string;
  turnoverId: string;
  /** What Save sends. */
  plan: Plan;
  onClose(): void;
  children: ReactNode;
}

/** A sheet that saves who cleans, and when. */
export function PlanSheet({ propertyId, turnoverId, plan, ...sheet }: Props) {
  const { mutate, error, isPending } = usePlanTurnover(propertyId, turnoverId);
  const footer = (
    <>
      {error && <Notice tone="bad" title={error.message} />}
      <Button kind="main" label="Save" busy={isPending} onPress={() => mutate(plan, { onSuccess: sheet.onClose })} />
    </>
  );
  return <Sheet {...sheet} footer={footer} />;
}
