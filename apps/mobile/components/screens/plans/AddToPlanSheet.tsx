import { useState } from 'react';
import type { Place } from '@guestbook/domain/contract/places';
import type { Plan } from '@guestbook/domain/contract/plans';
import { Chips } from '@/components/ui/Choices';
import { Field, Labelled } from '@/components/ui/Field';
import { toast } from '@/components/ui/Overlays';
import { Sheet } from '@/components/ui/Sheet';
import { useAddItem, usePlanWork, useStartPlan } from '@/lib/hooks/plans';
import { SubmitButton } from '../account/SubmitButton';
import { ItemFields, useItemForm } from './ItemFields';
import { titleProblem } from './TitleSheet';

const NEW = 'new';

interface Props {
  place: Place;
  plans: Plan[];
  /** The plan that the guest came from. */
  preferred?: string;
  onClose(): void;
}

export function AddToPlanSheet({ place, plans, preferred, onClose }: Props) {
  const [chosen, setChosen] = useState(plans.find(({ id }) => id === preferred)?.id);
  const [title, setTitle] = useState('Our trip');
  const planId = chosen ?? plans.at(-1)?.id ?? NEW;
  const plan = plans.find(({ id }) => id === planId);
  const form = useItemForm(place.id, { label: place.name, day: plan?.items.at(-1)?.day });
  const { run, busy, failure } = usePlanWork();
  const start = useStartPlan();
  const add = useAddItem(place.id);
  const problem = planId === NEW ? titleProblem(title) : undefined;

  function submit() {
    if (!form.check() || problem) return;
    run(
      async () => {
        const id = planId === NEW ? (await start(title)).id : planId;
        // If the item fails, trying again must not start a second plan.
        setChosen(id);
        await add({ ...form.values, planId: id });
      },
      {
        onSuccess() {
          form.clear();
          onClose();
          toast(`Added to ${plan?.title ?? title.trim()}`);
        },
      },
    );
  }

  const options = [...plans.map(({ id, title: label }) => ({ value: id, label })), { value: NEW, label: 'New plan' }];
  return (
    <Sheet
      title={place.name}
      onClose={onClose}
      footer={<SubmitButton form={{ submit, saving: busy, failure }} label="Add to plan" />}
    >
      {plans.length > 0 && (
        <Labelled label="Plan">
          <Chips label="Plan" options={options} value={planId} onChange={setChosen} />
        </Labelled>
      )}
      {(planId === NEW || !plan) && (
        <Field
          label="Plan name"
          selectTextOnFocus
          readOnly={planId !== NEW}
          value={title}
          error={problem}
          onChangeText={setTitle}
        />
      )}
      <ItemFields form={form} />
    </Sheet>
  );
}
