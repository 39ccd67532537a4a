import { Chips } from '@/components/ui/Choices';
import { Field } from '@/components/ui/Field';
import { Column } from '@/components/ui/Stack';

interface Props {
  label: string;
  /** The rooms that the checklist has already. */
  rooms: string[];
  value: string;
  error?: string;
  onChange(room: string): void;
}

/** A room, typed or tapped. A second tap on its chip clears it. */
export function RoomField({ rooms, onChange, ...field }: Props) {
  return (
    <Column gap="hair">
      <Field {...field} onChangeText={onChange} />
      {rooms.length > 0 && (
        <Chips
          scroll
          label="Rooms"
          options={rooms.map((room) => ({ value: room, label: room }))}
          value={field.value}
          onChange={(room) => onChange(room === field.value ? '' : room)}
        />
      )}
    </Column>
  );
}
