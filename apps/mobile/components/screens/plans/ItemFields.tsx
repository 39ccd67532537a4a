import dayjs from 'dayjs';
import { useState } from 'react';
import type { PlanItem } from '@guestbook/domain/contract/plans';
import { limits } from '@guestbook/domain/limits';
import { textProblem } from '@guestbook/domain/textProblem';
import { DayField, TimeField } from '@/components/ui/DateTimeField';
import { Field } from '@/components/ui/Field';
import { useStay } from '@/lib/hooks/guidebook';
import { useDraft } from '@/lib/hooks/useDraft';

type Values = Pick<PlanItem, 'label' | 'day' | 'time' | 'notes'>;

/** An item being written. Closing its sheet keeps what was changed. */
export function useItemForm(name: string, start: Partial<Values>) {
  const draft = useDraft<Partial<Values>>(useStay().stayId, `plan-item/${name}`, {});
  const [tried, setTried] = useState(false);
  const { label = '', day = dayjs().format('YYYY-MM-DD'), time = null, notes = '' } = { ...start, ...draft.value };
  const problems = {
    label: textProblem(label, { most: limits.lineChars, whenEmpty: 'Say what you will do.' }),
    notes: textProblem(notes),
  };
  return {
    values: { label, day, time, notes },
    problems: tried ? problems : undefined,
    set: (fields: Partial<Values>) => draft.set({ ...draft.value, ...fields }),
    clear: draft.clear,
    /** Whether it can be saved. From now on its problems show. */
    check() {
      setTried(true);
      return !problems.label && !problems.notes;
    },
  };
}

export function ItemFields({ form, withLabel }: { form: ReturnType<typeof useItemForm>; withLabel?: boolean }) {
  const { values, problems, set } = form;
  return (
    <>
      {withLabel && (
        <Field
          label="What"
          placeholder="Sunset walk"
          value={values.label}
          error={problems?.label}
          onChangeText={(label) => set({ label })}
        />
      )}
      <DayField label="Day" value={values.day} onChange={(day) => set({ day })} />
      <TimeField
        label="Time"
        value={values.time}
        onChange={(time) => set({ time })}
        onClear={() => set({ time: null })}
      />
      <Field
        label="Notes"
        multiline
        value={values.notes}
        error={problems?.notes}
        onChangeText={(notes) => set({ notes })}
      />
    </>
  );
}
