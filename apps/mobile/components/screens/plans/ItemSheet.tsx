import type { Plan, PlanItem } from '@guestbook/domain/contract/plans';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/Overlays';
import { Sheet } from '@/components/ui/Sheet';
import { useAddItem, usePlanWork } from '@/lib/hooks/plans';
import { SubmitButton } from '../account/SubmitButton';
import { ItemFields, useItemForm } from './ItemFields';

/** Changes an item, or with none adds something of the guest's own. */
export function ItemSheet({ plan, item, onClose }: { plan: Plan; item?: PlanItem; onClose(): void }) {
  const form = useItemForm(item?.id ?? plan.id, item ?? { day: plan.items.at(-1)?.day });
  const { run, busy, failure } = usePlanWork();
  const add = useAddItem();
  const done = {
    onSuccess() {
      form.clear();
      onClose();
    },
  };

  function submit() {
    if (!form.check()) return;
    run(
      (plans) => (item ? plans.changeItem(plan.id, item.id, form.values) : add({ ...form.values, planId: plan.id })),
      done,
    );
  }

  async function remove({ id, label }: PlanItem) {
    const sure = await confirm({ title: 'Remove this from the plan?', detail: label, action: 'Remove', danger: true });
    if (sure) run((plans) => plans.removeItem(plan.id, id), done);
  }

  return (
    <Sheet
      title={item ? 'Edit item' : 'Add an item'}
      onClose={onClose}
      footer={<SubmitButton form={{ submit, saving: busy, failure }} label="Save" />}
    >
      <ItemFields form={form} withLabel />
      {item && <Button kind="danger" label="Remove from plan" disabled={busy} onPress={() => remove(item)} />}
    </Sheet>
  );
}
