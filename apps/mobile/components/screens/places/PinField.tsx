import { useState } from 'react';
import { pinText, readPin, type Pin } from '@guestbook/domain/pins';
import { Field } from '@/components/ui/Field';
import { Column } from '@/components/ui/Stack';
import { hasMap, PinMap } from '@/lib/device/map';

interface Props {
  value: Pin | null;
  onChange(pin: Pin | null): void;
  /** Tells why what is typed is no pin, and `undefined` once it is one. A form must not save in between. */
  onProblem?(problem: string | undefined): void;
  label?: string;
  /** Where the map starts while there is no pin. */
  around?: Pin | null;
}

/** A spot chosen on the map where there is one, and anywhere by coordinates or a pasted map link. */
export function PinField({ value, onChange, onProblem, label = 'Map pin', around }: Props) {
  const [typed, setTyped] = useState<{ text: string; problem?: string }>();
  const [focused, setFocused] = useState(false);
  const [framing, setFraming] = useState(0);

  function type(text: string) {
    const read = readPin(text);
    const problem = 'problem' in read ? read.problem : undefined;
    setTyped({ text, problem });
    onProblem?.(problem);
    if ('pin' in read) onChange(read.pin);
  }

  function leave() {
    setFocused(false);
    if (!typed || typed.problem) return;
    setTyped(undefined);
    setFraming(framing + 1);
  }

  function drop(pin: Pin) {
    setTyped(undefined);
    onProblem?.(undefined);
    onChange(pin);
  }

  const help = `${hasMap() ? 'Tap the map, or paste' : 'Paste'} coordinates or a link from your maps app.`;
  return (
    <Column gap="sm">
      <Field
        label={label}
        exact
        placeholder="39.0968, -120.0324"
        value={typed?.text ?? (value ? pinText(value) : '')}
        onChangeText={type}
        onFocus={() => setFocused(true)}
        onBlur={leave}
        hint={typed ? (typed.problem ?? (value ? `Pinned at ${pinText(value)}` : help)) : help}
        error={focused ? undefined : typed?.problem}
      />
      {hasMap() && (
        <PinMap
          key={`${framing} ${around?.lat}`}
          pins={value ? [{ id: 'pin', ...value }] : []}
          around={around}
          onDrop={drop}
        />
      )}
    </Column>
  );
}
