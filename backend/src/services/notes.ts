import type { Note } from '@guestbook/domain/contract/notes';
import { limits } from '@guestbook/domain/limits';
import { plural } from '@guestbook/domain/words';
import { overLimit } from '../core/errors';
import { groupBy } from '../core/groupBy';
import { rowInserter } from '../db/insertRows';
import { prepared, preparedForIds } from '../db/prepared';
import type { Db, Row } from '../db/tables';
import { flag } from '../db/tables/columns';
import type { Context, Staff } from './context';
import { newId } from './newId';

interface Subject {
  id: string;
  propertyId: string;
}

const selectNotes = preparedForIds((db, ids) =>
  db.selectFrom('notes').selectAll().where('subjectId', 'in', ids).orderBy('position'),
);

const countNotes = prepared((db, { id, propertyId }: Subject) =>
  db
    .selectFrom('notes')
    .select(db.fn.countAll<number>().as('count'))
    .where('subjectId', '=', id)
    .where('propertyId', '=', propertyId),
);

const insertNotes = rowInserter('notes');

function showNote({ id, kind, text, authorId, authorName, createdAt, receivedAt, late }: Row<'notes'>): Note {
  return { id, kind, text, authorId, authorName, createdAt, receivedAt, late: late === 1 };
}

/** The threads of many turnovers or issues in one query, each oldest first. */
export async function notesBySubject(db: Db, subjects: Subject[]): Promise<(subject: Subject) => Note[]> {
  const rows = await selectNotes(
    db,
    subjects.map(({ id }) => id),
  );
  // Clients choose ids, so a record of another property may share one with the subject.
  const threads = groupBy(rows, ({ propertyId, subjectId }) => propertyId + subjectId);
  return ({ propertyId, id }) => threads.get(propertyId + id)?.map(showNote) ?? [];
}

export async function appendNote(
  { db, caller, now }: Context<Staff>,
  subject: Subject,
  note: Pick<Note, 'kind' | 'text'> & { id?: string; at?: string; late?: boolean },
): Promise<Note> {
  const position = (await countNotes(db, subject))[0]?.count ?? 0;
  if (note.kind === 'note' && position >= limits.notesPerThread) {
    throw overLimit(`One thread can hold ${plural(limits.notesPerThread, 'note')}.`);
  }
  const row = {
    id: await newId(db, 'notes', note.id),
    propertyId: subject.propertyId,
    subjectId: subject.id,
    position,
    kind: note.kind,
    text: note.text,
    authorId: caller.userId,
    authorName: caller.displayName,
    createdAt: note.at ?? now,
    receivedAt: now,
    late: flag(note.late ?? false),
  };
  await insertNotes(db, [row]);
  return showNote(row);
}
