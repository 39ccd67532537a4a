import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormField } from '@/components/ui/FormField';

/** For two forms that take each other's place, so that the address is typed once. */
export interface SharedEmail {
  email?: string;
  onEmail?(email: string): void;
}

export function EmailField<Values extends FieldValues, Parsed>(
  props: Omit<ComponentProps<typeof FormField<Values, Parsed>>, 'label'>,
) {
  return <FormField label="Email" exact inputMode="email" autoComplete="email" {...props} />;
}
