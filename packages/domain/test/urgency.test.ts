import fc from 'fast-check';
import { expect, test } from 'vitest';
import { durationLabel, whoLine } from '../src/turnoverWords';
import { byUrgency } from '../src/urgency';

const NOW = Date.parse('2030-03-03T12:00:00Z');
const hours = (count) => new Date(NOW + count * 3_600_000).toISOString();
const ready = { status: 'ready', submittedAt: hours(-1) };

const job = (name, turnover, urgentIssues = 0) => ({
  name,
  urgentIssues,
  turnover: { status: 'needs_cleaning', dueAt: null, submittedAt: null, replacedAt: null, ...turnover },
});

const ordered = {
  mine: [
    job('In hand', { status: 'in_progress', startedById: 'me', dueAt: hours(9) }),
    job('Mine, overdue', { assigneeId: 'me', dueAt: hours(-1) }),
    job('Mine, any time', { assigneeId: 'me' }),
  ],
  attention: [
    job('Very late', { dueAt: hours(-5) }),
    job('Late', { status: 'in_progress', dueAt: hours(-1) }),
    job('No linen', { ...ready, incomplete: true }),
    job('Burst pipe', ready, 1),
    job('In doubt', { submittedAt: hours(-1) }),
  ],
  open: [
    job('Due soon', { status: 'in_progress', dueAt: hours(1) }),
    job('Unit 2', {}),
    job('unit 10', {}),
    job('Being cleaned', { status: 'in_progress' }),
  ],
  ready: [
    job('Incomplete', { ...ready, incomplete: true, submittedAt: hours(-25) }),
    job('Done', { ...ready, assigneeId: 'me', dueAt: hours(-3) }),
  ],
};

test('properties come out the urgent first, whatever order they went in', () => {
  const all = Object.values(ordered).flat();
  fc.assert(
    fc.property(fc.shuffledSubarray(all, { minLength: all.length }), (shuffled) => {
      expect(byUrgency(shuffled, 'me', NOW)).toEqual(Object.entries(ordered).map(([group, jobs]) => ({ group, jobs })));
    }),
    { seed: 7 },
  );
});

test('a duration is rounded to minutes, and absent when the clocks disagree', () => {
  const spans = [0.001, 0.75, 2, 2.1, -1].map((span) => durationLabel(hours(0), hours(span)));
  expect(spans).toEqual(['1 min', '45 min', '2 h', '2 h 6 min', undefined]);
});

test('a job in progress names someone as cleaning only while it is theirs', () => {
  const started = { status: 'in_progress', startedAt: hours(-1), startedById: 'maria', startedByName: 'Maria' };
  const lines = (assigneeId, assigneeName) =>
    ['host', 'maria', 'dev'].map((reader) => whoLine({ ...started, assigneeId, assigneeName }, reader));
  expect(lines('maria', 'Maria')).toEqual(['Maria is cleaning', 'You are cleaning', 'Maria is cleaning']);
  expect(lines(null, null)).toEqual([
    'Started by Maria, not assigned',
    'You are cleaning',
    'Started by Maria, not assigned',
  ]);
  expect(lines('dev', 'Dev')).toEqual([
    'Started by Maria, assigned to Dev',
    'Started by you, assigned to Dev',
    'Started by Maria, assigned to you',
  ]);
});
