import { createContext, useContext, useMemo, useState, type Context, type ReactNode } from 'react';
import type { Turnover } from '@guestbook/domain/contract/turnovers';
import { limits } from '@guestbook/domain/limits';
import { may } from '@guestbook/domain/permissions';
import { allows, missingWork } from '@guestbook/domain/turnoverRules';
import type { PropertyWork } from '@/lib/hooks/workspace';
import { byItem } from '../turnover/byItem';
import { useSteadyWork, type SteadyWork } from '../turnover/steadyWork';
import type { MenuSheet } from '../turnover/TurnoverMenu';

export type BoardSheet = MenuSheet | 'menu' | 'access' | 'photos' | 'notes' | 'submit' | { itemId: string };

/** The tasks that were left when the list was narrowed, so that none vanishes from under the thumb as it is ticked. */
export interface Narrowed {
  ids: ReadonlySet<string>;
  jumpTo?: string;
}

const boardOf = (work: SteadyWork) => ({
  work,
  /** Whether this person can tick and add photos now. */
  editable: may(work.summary.access, 'runTurnovers') && allows(work.turnover, 'change'),
  photos: byItem(work.turnover.media),
  photoRoom: limits.photosPerTurnover - work.turnover.media.length,
});

const ticksOf = (turnover: Turnover, setNarrowed: (narrowed: Narrowed) => void) => ({
  checked: new Set(turnover.checkedItemIds),
  ticks: byItem(turnover.ticks.filter(({ checked, late }) => checked && !late)),
  missing: () => missingWork(turnover),
  narrow(jumpTo?: string) {
    const { unchecked, withoutPhoto } = missingWork(turnover);
    setNarrowed({ ids: new Set([...unchecked, ...withoutPhoto].map(({ id }) => id)), jumpTo });
  },
});

type Board = ReturnType<typeof boardOf> & {
  open(sheet: BoardSheet | undefined): void;
  narrowed: Narrowed | undefined;
  showAll(): void;
};

// Three contexts, so that a tick or an opening sheet renders only the few things that it changes.
const BoardContext = createContext<Board | undefined>(undefined);
const TicksContext = createContext<ReturnType<typeof ticksOf> | undefined>(undefined);
const SheetContext = createContext<BoardSheet | undefined>(undefined);

export function BoardState({ work, children }: { work: PropertyWork; children: ReactNode }) {
  const { turnover } = work;
  const steady = useSteadyWork(work);
  const [sheet, open] = useState<BoardSheet>();
  const [narrowed, setNarrowed] = useState<Narrowed>();

  // A submit brings back the whole list, with the result at its top.
  const [submittedAt, setSubmittedAt] = useState(turnover.submittedAt);
  if (submittedAt !== turnover.submittedAt) {
    setSubmittedAt(turnover.submittedAt);
    setNarrowed(undefined);
  }

  const board = useMemo(
    () => ({ ...boardOf(steady), open, narrowed, showAll: () => setNarrowed(undefined) }),
    [steady, narrowed],
  );
  const ticks = useMemo(() => ticksOf(turnover, setNarrowed), [turnover]);
  return (
    <BoardContext value={board}>
      <TicksContext value={ticks}>
        <SheetContext value={sheet}>{children}</SheetContext>
      </TicksContext>
    </BoardContext>
  );
}

function useProvided<Value>(context: Context<Value | undefined>): Value {
  const value = useContext(context);
  if (!value) throw new Error('This belongs on the turnover board');
  return value;
}

export const useBoard = () => useProvided(BoardContext);
export const useTicks = () => useProvided(TicksContext);
export const useOpenSheet = () => useContext(SheetContext);
