import { View } from 'react-native';
import { CheckRow } from '@/components/ui/Row';

interface Props {
  people: { userId: string; name: string; role: string }[];
  usualId?: string | null;
  value: string | null;
  onChange(userId: string | null): void;
}

export function CleanerChoice({ people, usualId, value, onChange }: Props) {
  return (
    <View role="radiogroup" aria-label="Cleaner">
      {[...people, { userId: null, name: 'Nobody yet', role: undefined }].map(({ userId, name, role }) => (
        <CheckRow
          key={userId}
          role="radio"
          title={name}
          detail={userId && userId === usualId ? `${role} · Usually cleans here` : role}
          value={userId === value}
          onChange={() => onChange(userId)}
        />
      ))}
    </View>
  );
}
