import { useState } from 'react';
import type { EmergencyContact } from '@guestbook/domain/contract/pages';
import { limits } from '@guestbook/domain/limits';
import { Button, IconButton } from '@/components/ui/Button';
import { Card, Section } from '@/components/ui/Card';
import { Field, type FieldProps } from '@/components/ui/Field';
import { Column, Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/tokens';

interface Props {
  contacts: EmergencyContact[];
  /** By path, as in `emergencyContacts.0.phone`. */
  errors: Record<string, string>;
  refAt(path: string): FieldProps['ref'];
  onChange(contacts: EmergencyContact[]): void;
}

const untouched: EmergencyContact = { name: '', phone: '' };

export function ContactFields({ contacts, errors, refAt, onChange }: Props) {
  // A new row counts only once something is typed in it, so an empty one never stands in the way of saving.
  const [adding, setAdding] = useState(false);
  const rows = adding ? [...contacts, untouched] : contacts;

  function show(next: EmergencyContact[]) {
    setAdding(next.includes(untouched));
    onChange(next.filter((contact) => contact !== untouched));
  }

  const text = (index: number, field: keyof EmergencyContact) => ({
    ref: refAt(`emergencyContacts.${index}.${field}`),
    value: rows[index]?.[field],
    error: errors[`emergencyContacts.${index}.${field}`],
    onChangeText: (typed: string) =>
      show(rows.map((contact, place) => (place === index ? { ...contact, [field]: typed } : contact))),
  });

  return (
    <Section title="Emergency contacts">
      {rows.length === 0 && <Text tone="secondary">You, a neighbor, the nearest doctor. Guests tap to call.</Text>}
      {rows.map((contact, index) => (
        <Card key={index}>
          <Inline gap="xs" style={{ alignItems: 'flex-start' }}>
            <Column gap="sm" grow>
              <Field
                label="Name"
                aria-label={`Name ${index + 1}`}
                autoCapitalize="words"
                autoFocus={contact === untouched}
                {...text(index, 'name')}
              />
              <Field label="Phone" aria-label={`Phone ${index + 1}`} exact inputMode="tel" {...text(index, 'phone')} />
            </Column>
            <IconButton
              icon="trash-outline"
              label={`Remove contact ${index + 1}`}
              color={colors.secondary}
              onPress={() => show(rows.filter((_other, place) => place !== index))}
            />
          </Inline>
        </Card>
      ))}
      {!adding && contacts.length < limits.emergencyContacts && (
        <Button icon="add" label="Add a contact" onPress={() => setAdding(true)} />
      )}
    </Section>
  );
}
