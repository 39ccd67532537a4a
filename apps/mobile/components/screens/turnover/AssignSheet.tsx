import dayjs from 'dayjs';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { DayField, TimeField } from '@/components/ui/DateTimeField';
import { Labelled } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { CheckRow, SwitchRow } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Loaded } from '@/components/ui/States';
import { useAssignable, usePlanTurnover } from '@/lib/hooks/turnovers';
import type { SteadyWork } from './steadyWork';

/** The usual hour of check-in. */
const DEFAULT_TIME = '15:00';

const ifChanged = <Value,>(value: Value, before: Value) => (value === before ? undefined : value);

export function AssignSheet({ work, onClose }: { work: SteadyWork; onClose(): void }) {
  // Changes are measured against what the sheet opened with, so it never undoes what someone else set meanwhile.
  const [{ summary, turnover, usualCleanerId, usualCleanerName }] = useState(work);
  const staff = useAssignable(summary.id);
  const plan = usePlanTurnover(summary.id, turnover.id);
  const [assigneeId, setAssigneeId] = useState(turnover.assigneeId);
  const [usualId, setUsualId] = useState(usualCleanerId);
  const [dueAt, setDueAt] = useState(turnover.dueAt);
  const day = dueAt && dayjs(dueAt).format('YYYY-MM-DD');
  const time = dueAt ? dayjs(dueAt).format('HH:mm') : DEFAULT_TIME;
  const setDue = (onDay: string, atTime: string) => setDueAt(dayjs(`${onDay}T${atTime}`).toISOString());

  const save = () =>
    plan.mutate(
      {
        assigneeId: ifChanged(assigneeId, turnover.assigneeId),
        dueAt: ifChanged(dueAt, turnover.dueAt),
        usualCleanerId: ifChanged(usualId, usualCleanerId),
      },
      { onSuccess: onClose },
    );
  const invite = () => {
    onClose();
    router.push('/team/invite');
  };

  return (
    <Sheet
      title="Cleaner and due time"
      onClose={onClose}
      footer={
        <>
          {plan.error && <Notice tone="bad" title={plan.error.message} />}
          <Button kind="main" label="Save" busy={plan.isPending} onPress={save} />
        </>
      }
    >
      <Loaded query={staff}>
        {(people) => {
          const chosen = people.find(({ userId }) => userId === assigneeId);
          return (
            <Labelled label="Cleaner">
              <View role="radiogroup" aria-label="Cleaner">
                {[...people, { userId: null, name: 'Nobody yet', role: undefined }].map(({ userId, name, role }) => (
                  <CheckRow
                    key={userId}
                    role="radio"
                    title={name}
                    detail={userId && userId === usualId ? `${role}, usual cleaner` : role}
                    value={userId === assigneeId}
                    onChange={() => setAssigneeId(userId)}
                  />
                ))}
              </View>
              {(chosen ?? usualCleanerId) && (
                <SwitchRow
                  title="Usual cleaner"
                  detail={`${chosen?.name ?? usualCleanerName} gets each new turnover here.`}
                  value={usualId === (chosen?.userId ?? usualCleanerId)}
                  onChange={(on) => {
                    const id = chosen?.userId ?? usualCleanerId;
                    setUsualId(on ? id : id === usualCleanerId ? null : usualCleanerId);
                  }}
                />
              )}
              {summary.access.isOwner && people.length < 2 && (
                <Button kind="link" icon="person-add-outline" label="Invite a cleaner" onPress={invite} />
              )}
            </Labelled>
          );
        }}
      </Loaded>
      <DayField label="Due day" value={day} onChange={(to) => setDue(to, time)} onClear={() => setDueAt(null)} />
      {day && <TimeField label="Due time" value={time} onChange={(to) => setDue(day, to)} />}
    </Sheet>
  );
}
