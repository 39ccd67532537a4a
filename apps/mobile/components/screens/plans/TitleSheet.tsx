import { useState } from 'react';
import type { Plan } from '@guestbook/domain/contract/plans';
import { limits } from '@guestbook/domain/limits';
import { textProblem } from '@guestbook/domain/textProblem';
import { Field } from '@/components/ui/Field';
import { Sheet } from '@/components/ui/Sheet';
import { useStay } from '@/lib/hooks/guidebook';
import { usePlanWork } from '@/lib/hooks/plans';
import { useDraft } from '@/lib/hooks/useDraft';
import { SubmitButton } from '../account/SubmitButton';

export const titleProblem = (title: string) =>
  textProblem(title, { most: limits.nameChars, whenEmpty: 'Give the plan a name.' });

/** Renames a plan, or with none starts one. */
export function TitleSheet({ plan, onClose }: { plan?: Plan; onClose(): void }) {
  const draft = useDraft(useStay().stayId, `plan-title/${plan?.id ?? 'new'}`, plan?.title ?? '');
  const [tried, setTried] = useState(false);
  const { run, busy, failure } = usePlanWork();
  const problem = titleProblem(draft.value);

  function submit() {
    setTried(true);
    if (problem || busy) return;
    run((plans) => (plan ? plans.rename(plan.id, draft.value) : plans.start(draft.value)), {
      onSuccess() {
        draft.clear();
        onClose();
      },
    });
  }

  return (
    <Sheet
      title={plan ? 'Rename plan' : 'New plan'}
      onClose={onClose}
      footer={<SubmitButton form={{ submit, saving: busy, failure }} label="Save" />}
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
