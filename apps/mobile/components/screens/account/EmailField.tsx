import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormField } from '@/components/ui/FormField';

export function EmailField<Values extends FieldValues, Parsed>(
  props: Omit<ComponentProps<typeof FormField<Values, Parsed>>, 'label'>,
) {
  return <FormField label="Email" exact inputMode="email" autoComplete="email" {...props} />;
}
