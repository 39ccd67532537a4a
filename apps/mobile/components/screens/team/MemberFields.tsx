import { useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import type { memberFields } from '@guestbook/domain/contract/team';
import { explainedPermissions, isRolePreset, rolePresets } from '@guestbook/domain/roles';
import { Card, Section } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Choices';
import { FormField } from '@/components/ui/FormField';
import { SwitchRow } from '@/components/ui/Row';
import { AssignedProperties } from './AssignedProperties';
import type { OwnProperty } from './useOwnProperties';

export type MemberValues = z.infer<typeof memberFields>;

const OTHER = 'Other';
const roles = [...Object.keys(rolePresets), OTHER].map((role) => ({ value: role, label: role }));

interface Props {
  form: Pick<UseFormReturn<MemberValues>, 'control' | 'setValue' | 'formState'>;
  properties: OwnProperty[];
  /** Once someone has joined, their name is their own. */
  withName: boolean;
}

/** Who someone is on the team, where they work and what they can do. */
export function MemberFields({ form: { control, setValue, formState }, properties, withName }: Props) {
  const values = useWatch({ control }) as MemberValues;
  const [typingRole, setTypingRole] = useState(false);
  const ownRole = typingRole || !isRolePreset(values.role);

  function change(fields: Partial<MemberValues>) {
    for (const [name, value] of Object.entries(fields)) {
      setValue(name as keyof MemberValues, value, { shouldDirty: true, shouldValidate: formState.isSubmitted });
    }
  }

  function chooseRole(role: string) {
    setTypingRole(role === OTHER);
    if (isRolePreset(role)) change({ role, ...rolePresets[role] });
    else if (!ownRole) change({ role: '' });
  }

  return (
    <>
      {withName && (
        <FormField
          control={control}
          name="name"
          label="Their name"
          hint="Optional. Only you see this, until they join under their own name."
          autoCapitalize="words"
          autoComplete="off"
        />
      )}
      <Section title="Role">
        <Chips label="Role" options={roles} value={ownRole ? OTHER : values.role} onChange={chooseRole} />
        {ownRole && (
          <FormField
            control={control}
            name="role"
            label="Name of the role"
            placeholder="Gardener, inspector, co-host"
            autoCapitalize="sentences"
          />
        )}
      </Section>
      <AssignedProperties
        properties={properties}
        value={values.propertyIds}
        onChange={(propertyIds) => change({ propertyIds })}
        error={formState.errors.propertyIds?.message}
      />
      <Section title="What they can do">
        <Card rows>
          {explainedPermissions.map(({ flag, ...words }) => (
            <SwitchRow key={flag} {...words} value={values[flag]} onChange={(on) => change({ [flag]: on })} />
          ))}
        </Card>
      </Section>
    </>
  );
}

/** Leaves out properties that were deleted while the form, or its draft, was open. */
export function withLiveProperties(values: MemberValues, properties: OwnProperty[], assigned: string[] = []) {
  const live = new Set([...properties.map(({ id }) => id), ...assigned]);
  return { ...values, propertyIds: values.propertyIds.filter((id) => live.has(id)) };
}
