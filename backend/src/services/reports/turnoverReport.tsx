import type { Issue } from '@guestbook/domain/contract/issues';
import type { Tick, Turnover } from '@guestbook/domain/contract/turnovers';
import { issueKindLabels } from '@guestbook/domain/issueWords';
import { byRoom, roomTitle } from '@guestbook/domain/rooms';
import { allows, missingWork, phaseOf, type TurnoverPhase } from '@guestbook/domain/turnoverRules';
import { durationLabel } from '@guestbook/domain/turnoverWords';
import { turnoverStatusLabels } from '@guestbook/domain/vocabulary';
import { groupBy } from '../../core/groupBy';
import type { Context, Staff } from '../context';
import { issuesOfTurnover } from '../issues/views';
import type { TurnoverRow } from '../turnovers/records';
import { showTurnover } from '../turnovers/views';
import { inRoom, letterhead, photosByItem, turnoverBefore } from './evidence';
import { deed, Facts, Notes, Photos, renderReport, Time, Words, type CaptionedPhoto } from './parts';

const outcomes: Record<TurnoverPhase, string> = {
  waiting: turnoverStatusLabels.needs_cleaning,
  running: turnoverStatusLabels.in_progress,
  ready: turnoverStatusLabels.ready,
  unconfirmed: 'Submitted; it may have been cleaned before a checkout, and has not been confirmed',
  finished: 'Submitted',
  stopped: 'Reset before it was submitted',
};

function Task({
  text,
  ticks,
  over,
  photoMissing,
}: {
  text: string;
  ticks: Tick[];
  over?: boolean;
  photoMissing?: boolean;
}) {
  return (
    <tr>
      <th scope="row" dir="auto">
        {text}
      </th>
      <td>
        {ticks.length === 0 && <p className="bad">{over ? 'Skipped' : 'Not ticked'}</p>}
        {ticks.map(({ authorName, at, late, checked }, index) => (
          <p key={index}>
            {late && <span className="bad">{checked ? 'Late tick: ' : 'Late untick: '}</span>}
            {deed(authorName, at)}
          </p>
        ))}
        {photoMissing && <p className="bad">Required photo missing</p>}
      </td>
    </tr>
  );
}

function ThenAndNow({ now, before }: { now: CaptionedPhoto[]; before: CaptionedPhoto[] }) {
  return (
    <>
      {now.length > 0 && <h3>This turnover</h3>}
      <Photos of={now} />
      {before.length > 0 && <h3>Before: the previous turnover</h3>}
      <Photos of={before} />
    </>
  );
}

function Rooms({ turnover, previous }: { turnover: Turnover; previous?: Turnover }) {
  const ticks = groupBy(turnover.ticks, ({ itemId }) => itemId);
  const former = [...ticks].flatMap(([id, [first]]) => (first?.formerText ? { id, text: first.formerText } : []));
  const withoutPhoto = new Set(missingWork(turnover).withoutPhoto);
  const now = photosByItem(turnover);
  const before = photosByItem(previous).filter(({ status }) => status === 'ready');
  const photosIn = (room?: string) => ({ now: now.filter(inRoom(room)), before: before.filter(inRoom(room)) });
  const general = photosIn();
  return (
    <>
      {byRoom(turnover.items).map(({ room, items }) => (
        <section key={room}>
          <h2 dir="auto">{roomTitle(room)}</h2>
          <table>
            <tbody>
              {items.map((item) => (
                <Task
                  key={item.id}
                  text={item.text}
                  ticks={ticks.get(item.id) ?? []}
                  over={!allows(turnover, 'change')}
                  photoMissing={withoutPhoto.has(item)}
                />
              ))}
            </tbody>
          </table>
          <ThenAndNow {...photosIn(room)} />
        </section>
      ))}
      {former.length > 0 && (
        <section>
          <h2>From another edition of the checklist</h2>
          <table>
            <tbody>
              {former.map(({ id, text }) => (
                <Task key={id} text={text} ticks={ticks.get(id) ?? []} />
              ))}
            </tbody>
          </table>
        </section>
      )}
      {general.now.length + general.before.length > 0 && (
        <section>
          <h2>Other photos</h2>
          <ThenAndNow {...general} />
        </section>
      )}
    </>
  );
}

function Reported({ issue }: { issue: Issue }) {
  return (
    <section>
      <h2>
        {issueKindLabels[issue.kind]} reported{issue.room && `: ${issue.room}`}
      </h2>
      <p className="quiet">
        {deed(issue.reporterName, issue.createdAt, issue.receivedAt)}. {issue.status === 'open' ? 'Open' : 'Resolved'}.{' '}
        {issue.urgent && <span className="bad">Urgent</span>}
      </p>
      <Words text={issue.description} />
      <Photos of={issue.media} />
    </section>
  );
}

export async function turnoverReport(ctx: Context<Staff>, row: TurnoverRow, timeZone?: string): Promise<string> {
  const turnover = await showTurnover(ctx, row);
  const previous = await turnoverBefore(ctx, row.propertyId, { sequence: row.sequence });
  const issues = await issuesOfTurnover(ctx, row.id);
  const { items, checkedItemIds, incomplete } = turnover;
  return renderReport(
    await letterhead(ctx, row.propertyId, timeZone),
    { kind: 'Turnover report', id: row.id },
    <>
      <Facts
        of={{
          Status: `${outcomes[phaseOf(row)]}${incomplete ? ' (incomplete)' : ''}`,
          Ticked: items.length > 0 && `${checkedItemIds.length} of ${items.length}`,
          'Guest checkout': row.checkoutAt && <Time at={row.checkoutAt} />,
          'Assigned to': row.assigneeName,
          Started: deed(row.startedByName, row.startedAt),
          Submitted: deed(row.submittedByName, row.submittedAt, row.submitReceivedAt),
          Took: durationLabel(row.startedAt, row.submittedAt),
          Confirmed: deed(row.confirmedByName, row.confirmedAt),
          'Previous turnover': previous && deed(previous.submittedByName, previous.submittedAt),
        }}
      />
      {issues.map((issue) => (
        <Reported key={issue.id} issue={issue} />
      ))}
      <Rooms turnover={turnover} previous={previous} />
      <Notes of={turnover.noteEntries} />
    </>,
  );
}
