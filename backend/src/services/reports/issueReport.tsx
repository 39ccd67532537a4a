import type { Issue } from '@guestbook/domain/contract/issues';
import { issueKindLabels } from '@guestbook/domain/issueWords';
import type { Context, Staff } from '../context';
import { readIssue } from '../issues/views';
import { findTurnover } from '../turnovers/records';
import { inRoom, letterhead, photosByItem, turnoverBefore } from './evidence';
import { deed, Facts, Notes, Photos, renderReport, Words } from './parts';

/** The turnover submitted last before the report, and never one opened after the turnover that it was made in. */
async function stateBefore(ctx: Context<Staff>, { propertyId, turnoverId, createdAt, room }: Issue) {
  const own = turnoverId ? await findTurnover(ctx.db, turnoverId) : undefined;
  const turnover = await turnoverBefore(ctx, propertyId, { time: createdAt, sequence: own && own.sequence + 1 });
  const all = photosByItem(turnover).filter(({ status }) => status === 'ready');
  const ofRoom = room ? all.filter(inRoom(room)) : all;
  return { turnover, ofRoom: ofRoom.length > 0, photos: ofRoom.length > 0 ? ofRoom : all.filter(inRoom(undefined)) };
}

export async function issueReport(ctx: Context<Staff>, id: string, timeZone?: string): Promise<string> {
  const issue = await readIssue(ctx, id);
  const before = await stateBefore(ctx, issue);
  return renderReport(
    await letterhead(ctx, issue.propertyId, timeZone),
    { kind: `${issueKindLabels[issue.kind]} report`, id },
    <>
      <Facts
        of={{
          Reported: deed(issue.reporterName, issue.createdAt, issue.receivedAt),
          Room: issue.room,
          Status: `${issue.status === 'open' ? 'Open' : 'Resolved'}${issue.urgent ? ', marked urgent' : ''}`,
          Resolved: deed(issue.resolvedByName, issue.resolvedAt),
        }}
      />
      <section>
        <h2>Description</h2>
        <Words text={issue.description} />
      </section>
      <section>
        <h2>Photos</h2>
        {issue.media.length === 0 && <p className="quiet">No photos were sent with this report.</p>}
        <Photos of={issue.media} large />
      </section>
      <section>
        <h2>Before</h2>
        <p className="quiet">
          {before.turnover ? (
            <>
              The last turnover before this report: {deed(before.turnover.submittedByName, before.turnover.submittedAt)}
              . {!before.ofRoom && (issue.room ? 'It has no photos filed under this room.' : 'It has no photos.')}
            </>
          ) : (
            'No turnover was submitted before this report.'
          )}
        </p>
        <Photos of={before.photos} large />
      </section>
      <Notes of={issue.noteEntries} />
    </>,
  );
}
