import type { ComponentProps } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';

interface Props extends Pick<ComponentProps<typeof Button>, 'label' | 'kind'> {
  form: { failure?: string; saving: boolean; submit(): void };
}

/** A form's button, under the failure that belongs to none of its fields. */
export function SubmitButton({ form, label, kind = 'main' }: Props) {
  return (
    <>
      {form.failure && <Notice tone="bad" title={form.failure} />}
      <Button kind={kind} label={label} busy={form.saving} onPress={form.submit} />
    </>
  );
}
