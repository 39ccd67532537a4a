import type { Issue } from '@guestbook/domain/contract/issues';
import type { Note } from '@guestbook/domain/contract/notes';
import type { IssueStatus } from '@guestbook/domain/issueWords';
import { conflict, notFound } from '../../core/errors';
import type { Row } from '../../db/tables';
import { flag } from '../../db/tables/columns';
import type { Context, Guest, Staff } from '../context';
import { newId } from '../newId';
import { appendNote } from '../notes';
import { notify } from '../notifications/notify';
import { workChanged } from '../turnovers/board';
import { findTurnover } from '../turnovers/records';

type Report = Pick<Issue, 'kind' | 'description'> &
  Partial<Pick<Issue, 'id' | 'room' | 'urgent' | 'turnoverId'>> & {
    /** The guest's checkout or message, whose photos then show on the issue. */
    sourceId?: string;
    at?: string;
  };

export async function issueChanged(ctx: Context, propertyId: string): Promise<void> {
  await workChanged(ctx, propertyId);
  ctx.publish({ topic: 'issue', propertyId });
}

export async function createIssue(ctx: Context<Staff | Guest>, propertyId: string, report: Report): Promise<string> {
  const { db, caller, now } = ctx;
  const { kind, description, room = '', urgent = false, sourceId } = report;
  const turnover = report.turnoverId ? await findTurnover(db, report.turnoverId) : undefined;
  if (report.turnoverId && turnover?.propertyId !== propertyId) throw notFound('turnover');

  const id = await newId(db, 'issues', report.id);
  await db
    .insertInto('issues')
    .values({
      id,
      propertyId,
      turnoverId: turnover?.id,
      sourceId,
      kind,
      description,
      room,
      urgent: flag(urgent),
      status: 'open',
      ...(caller.kind === 'staff'
        ? { source: 'team', userId: caller.userId, reporterName: caller.displayName }
        : { source: 'guest', stayId: caller.stayId, reporterName: 'Guest' }),
      createdAt: report.at ?? now,
      receivedAt: now,
    })
    .execute();
  await issueChanged(ctx, propertyId);
  const text = `${urgent ? 'Urgent. ' : ''}${room && `${room}: `}${description}`;
  await notify(ctx, { kind: 'issue_created', propertyId, subjectId: id, text });
  return id;
}

export async function addIssueNote(
  ctx: Context<Staff>,
  issue: Row<'issues'>,
  note: Pick<Note, 'kind' | 'text'> & { id?: string; at?: string },
): Promise<Note> {
  const { id, propertyId } = issue;
  const added = await appendNote(ctx, issue, note);
  await issueChanged(ctx, propertyId);
  const step = note.kind === 'resolved' ? 'Resolved. ' : note.kind === 'reopened' ? 'Reopened. ' : '';
  if (note.text) await notify(ctx, { kind: 'issue_note', propertyId, subjectId: id, text: step + note.text });
  return added;
}

export async function setIssueStatus(ctx: Context<Staff>, issue: Row<'issues'>, status: IssueStatus, note = '') {
  const resolved = status === 'resolved';
  if (issue.status === status) {
    throw resolved
      ? conflict('already_resolved', `${issue.resolvedByName} already resolved this issue.`)
      : conflict('already_open', 'This issue is already open.');
  }
  const resolver = resolved ? ctx.caller : undefined;
  await ctx.db
    .updateTable('issues')
    .set({
      status,
      resolvedAt: resolved ? ctx.now : null,
      resolvedById: resolver?.userId ?? null,
      resolvedByName: resolver?.displayName ?? null,
    })
    .where('id', '=', issue.id)
    .execute();
  await addIssueNote(ctx, issue, { kind: resolved ? 'resolved' : 'reopened', text: note });
}
