import type { EmergencyContact } from '@guestbook/domain/contract/pages';
import { limits } from '@guestbook/domain/limits';
import { Button, IconButton } from '@/components/ui/Button';
import { Card, Section } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Column, Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/tokens';

interface Props {
  contacts: EmergencyContact[];
  /** By path, as in `emergencyContacts.0.phone`. */
  errors: Record<string, string>;
  onChange(contacts: EmergencyContact[]): void;
}

export function ContactFields({ contacts, errors, onChange }: Props) {
  const text = (index: number, field: keyof EmergencyContact) => ({
    value: contacts[index]?.[field],
    error: errors[`emergencyContacts.${index}.${field}`],
    onChangeText: (typed: string) =>
      onChange(contacts.map((contact, place) => (place === index ? { ...contact, [field]: typed } : contact))),
  });

  return (
    <Section title="Emergency contacts">
      {contacts.length === 0 && <Text tone="secondary">You, a neighbor, the nearest doctor. Guests tap to call.</Text>}
      {contacts.map((_contact, index) => (
        <Card key={index}>
          <Inline gap="xs" style={{ alignItems: 'flex-start' }}>
            <Column gap="sm" grow>
              <Field label="Name" aria-label={`Name ${index + 1}`} autoCapitalize="words" {...text(index, 'name')} />
              <Field label="Phone" aria-label={`Phone ${index + 1}`} exact inputMode="tel" {...text(index, 'phone')} />
            </Column>
            <IconButton
              icon="trash-outline"
              label={`Remove contact ${index + 1}`}
              color={colors.secondary}
              onPress={() => onChange(contacts.filter((_other, place) => place !== index))}
            />
          </Inline>
        </Card>
      ))}
      {contacts.length < limits.emergencyContacts && (
        <Button icon="add" label="Add a contact" onPress={() => onChange([...contacts, { name: '', phone: '' }])} />
      )}
    </Section>
  );
}
