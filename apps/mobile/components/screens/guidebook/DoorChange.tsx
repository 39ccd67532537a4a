import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { CheckRow } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { devicesLine } from '../property/ShareProperty';

interface Props {
  devices: number;
  onChoose(newGuests: boolean): void;
  onClose(): void;
}

/** Neither answer is preselected: one lets past guests in, the other locks current guests out. */
export function DoorChange({ devices, onChoose, onClose }: Props) {
  const [newGuests, setNewGuests] = useState<boolean>();
  return (
    <Sheet
      title="Who is this change for?"
      onClose={onClose}
      footer={
        <Button
          kind="main"
          label={newGuests ? 'Save with a new guest code' : 'Save the change'}
          disabled={newGuests === undefined}
          onPress={() => onChoose(newGuests === true)}
        />
      }
    >
      <Text step="reading">{devicesLine(devices)}.</Text>
      <View role="radiogroup" aria-label="Who the change is for">
        <CheckRow
          role="radio"
          title="A correction"
          detail="Everyone with the current guest code can see the new door access, past guests too."
          value={newGuests === false}
          onChange={() => setNewGuests(false)}
        />
        <CheckRow
          role="radio"
          title="New guests"
          detail="You get a new guest code and the old one stops working. Printed signs need replacing."
          value={newGuests === true}
          onChange={() => setNewGuests(true)}
        />
      </View>
    </Sheet>
  );
}
