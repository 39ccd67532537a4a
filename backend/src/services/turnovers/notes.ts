import type { Note } from '@guestbook/domain/contract/notes';
import { allows } from '@guestbook/domain/turnoverRules';
import type { Context, Staff } from '../context';
import { appendNote } from '../notes';
import { notify } from '../notifications/notify';
import { workChanged } from './board';
import type { TurnoverRow } from './records';

export async function addTurnoverNote(
  ctx: Context<Staff>,
  turnover: TurnoverRow,
  note: Pick<Note, 'kind' | 'text'> & { id?: string; at: string },
): Promise<Note> {
  const { id, propertyId } = turnover;
  const added = await appendNote(ctx, turnover, { ...note, late: !allows(turnover, 'change') });
  await workChanged(ctx, propertyId);
  await notify(ctx, { kind: 'turnover_note', propertyId, subjectId: id, text: note.text });
  return added;
}
