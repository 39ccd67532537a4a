import { createContext, useContext } from 'react';
import { limits } from '@guestbook/domain/limits';
import { may } from '@guestbook/domain/permissions';
import { allows } from '@guestbook/domain/turnoverRules';
import type { PropertyWork } from '@/lib/hooks/workspace';
import { byItem } from '../turnover/byItem';
import type { MenuSheet } from '../turnover/TurnoverMenu';

export type BoardSheet = MenuSheet | 'menu' | 'access' | 'photos' | 'notes' | 'submit' | { itemId: string };

export function boardOf(work: PropertyWork, open: (sheet: BoardSheet | undefined) => void) {
  const { turnover, summary } = work;
  return {
    work,
    open,
    /** Whether this person can tick and add photos now. */
    editable: may(summary.access, 'runTurnovers') && allows(turnover, 'change'),
    checked: new Set(turnover.checkedItemIds),
    ticks: byItem(turnover.ticks.filter(({ checked, late }) => checked && !late)),
    photos: byItem(turnover.media),
    photoRoom: limits.photosPerTurnover - turnover.media.length,
  };
}

/** A tick changes this and nothing else, so the list itself is not rendered again. */
export const BoardContext = createContext<ReturnType<typeof boardOf> | undefined>(undefined);

export function useBoard() {
  const board = useContext(BoardContext);
  if (!board) throw new Error('This belongs on the turnover board');
  return board;
}
