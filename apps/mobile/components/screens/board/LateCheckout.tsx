import { useEffect, useRef } from 'react';
import { phaseOf } from '@guestbook/domain/turnoverRules';
import { Notice } from '@/components/ui/Notice';
import { toast } from '@/components/ui/Overlays';
import { useBoard } from './boardState';

export function useLateCheckout(): boolean {
  const { turnover } = useBoard().work;
  const { checkoutAt, startedAt } = turnover;
  return phaseOf(turnover) === 'running' && checkoutAt !== null && startedAt !== null && checkoutAt > startedAt;
}

/** The notice is at the top of the list, out of sight of someone who is halfway down it. */
export function useLateCheckoutToast(): void {
  const late = useLateCheckout();
  const told = useRef(late);
  useEffect(() => {
    if (late && !told.current) toast('A guest has just checked out');
    told.current = late;
  }, [late]);
}

export function LateCheckout() {
  if (!useLateCheckout()) return null;
  return (
    <Notice
      tone="attention"
      icon="exit-outline"
      title="A guest checked out after this cleaning began"
      detail="Check again what was done before they left."
    />
  );
}
