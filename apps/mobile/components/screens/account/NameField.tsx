import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormField } from '@/components/ui/FormField';

export function NameField<Values extends FieldValues, Parsed>(
  props: Omit<ComponentProps<typeof FormField<Values, Parsed>>, 'label'>,
) {
  return <FormField label="Your name" autoComplete="name" autoCapitalize="words" {...props} />;
}
