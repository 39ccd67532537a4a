import { useState } from 'react';
import type { Plan } from '@guestbook/domain/contract/plans';
import { limits } from '@guestbook/domain/limits';
import { textProblem } from '@guestbook/domain/textProblem';
import { Field } from '@/components/ui/Field';
import { Sheet } from '@/components/ui/Sheet';
import { useStay } from '@/lib/hooks/guidebook';
import { usePlanWork, useStartPlan } from '@/lib/hooks/plans';
import { useDraft } from '@/lib/hooks/useDraft';
import { SubmitButton } from '../account/SubmitButton';

export const titleProblem = (title: string) =>
  textProblem(title, { most: limits.nameChars, whenEmpty: 'Give the plan a name.' });

interface Props {
  plan?: Plan;
  onStarted?(planId: string): void;
  onClose(): void;
}

/** Renames a plan, or with none starts one. */
export function TitleSheet({ plan, onStarted, onClose }: Props) {
  const draft = useDraft(useStay().stayId, `plan-title/${plan?.id ?? 'new'}`, plan?.title ?? '');
  const [tried, setTried] = useState(false);
  const { run, busy, failure } = usePlanWork();
  const start = useStartPlan();
  const problem = titleProblem(draft.value);

  function submit() {
    setTried(true);
    if (problem || busy) return;
    let started: string | undefined;
    run(
      async (plans) => {
        if (plan) await plans.rename(plan.id, draft.value);
        else started = (await start(draft.value)).id;
      },
      {
        onSuccess() {
          draft.clear();
          onClose();
          if (started) onStarted?.(started);
        },
      },
    );
  }

  return (
    <Sheet
      title={plan ? 'Rename plan' : 'New plan'}
      onClose={onClose}
      footer={<SubmitButton form={{ submit, saving: busy, failure }} label={plan ? 'Save' : 'Start plan'} />}
    >
      <Field
        label="Plan name"
        placeholder="Our weekend"
        autoFocus
        value={draft.value}
        error={tried ? problem : undefined}
        onChangeText={draft.set}
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
