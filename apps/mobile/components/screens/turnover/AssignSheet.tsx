import dayjs from 'dayjs';
import { useState } from 'react';
import { DayField, TimeField } from '@/components/ui/DateTimeField';
import { Labelled } from '@/components/ui/Field';
import { SwitchRow } from '@/components/ui/Row';
import { useNow } from '@/lib/hooks/useNow';
import { CleanerChoice } from './CleanerChoice';
import { PlanSheet } from './PlanSheet';
import type { SteadyWork } from './steadyWork';
import { useCleaners } from './useCleaners';

/** The usual hour of check-in. */
const CHECK_IN_HOUR = 15;
const HOURS_TO_CLEAN = 3;

/** Check-in time, or later if the job would be overdue from the start. */
function defaultTimeOn(day: string): string {
  const now = dayjs();
  const hour = now.isSame(day, 'day') && now.hour() >= CHECK_IN_HOUR ? now.hour() + HOURS_TO_CLEAN : CHECK_IN_HOUR;
  return hour < 24 ? `${hour}:00` : '23:55';
}

const ifChanged = <Value,>(value: Value, before: Value) => (value === before ? undefined : value);

export function AssignSheet({ work, onClose }: { work: SteadyWork; onClose(): void }) {
  // Changes are measured against what the sheet opened with, so it never undoes what someone else set meanwhile.
  const [{ summary, turnover, usualCleanerId, usualCleanerName }] = useState(work);
  const cleaners = useCleaners(summary);
  const [assigneeId, setAssigneeId] = useState(turnover.assigneeId);
  const chosen = cleaners.people.data?.find(({ userId }) => userId === assigneeId);
  const [usualId, setUsualId] = useState(usualCleanerId);
  const [dueAt, setDueAt] = useState(turnover.dueAt);
  const day = dueAt && dayjs(dueAt).format('YYYY-MM-DD');
  // Until the time is set by hand, it follows the day.
  const [chosenTime, setChosenTime] = useState(dueAt && dayjs(dueAt).format('HH:mm'));
  const timeOn = (onDay: string) => chosenTime ?? defaultTimeOn(onDay);
  const now = useNow();
  const setDue = (onDay: string, atTime: string) => setDueAt(dayjs(`${onDay}T${atTime}`).toISOString());

  const plan = {
    assigneeId: ifChanged(assigneeId, turnover.assigneeId),
    dueAt: ifChanged(dueAt, turnover.dueAt),
    usualCleanerId: ifChanged(usualId, usualCleanerId),
  };

  return (
    <PlanSheet title="Cleaner and due time" cleaners={cleaners} turnoverId={turnover.id} plan={plan} onClose={onClose}>
      <Labelled label="Cleaner">
        <CleanerChoice cleaners={cleaners} usualId={usualId} value={assigneeId} onChange={setAssigneeId} />
        {(chosen ?? usualCleanerId) && (
          <SwitchRow
            title="Usual cleaner"
            detail={`Give each new turnover here to ${chosen?.name ?? usualCleanerName}.`}
            value={usualId === (chosen?.userId ?? usualCleanerId)}
            onChange={(on) => {
              const id = chosen?.userId ?? usualCleanerId;
              setUsualId(on ? id : id === usualCleanerId ? null : usualCleanerId);
            }}
          />
        )}
      </Labelled>
      <DayField label="Due day" value={day} onChange={(to) => setDue(to, timeOn(to))} onClear={() => setDueAt(null)} />
      {day && (
        <TimeField
          label="Due time"
          value={dayjs(dueAt).format('HH:mm')}
          hint={dayjs(dueAt).isBefore(now) ? 'This time has passed, so the job shows as overdue.' : undefined}
          onChange={(to) => {
            setChosenTime(to);
            setDue(day, to);
          }}
        />
      )}
    </PlanSheet>
  );
}
