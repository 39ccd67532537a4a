import { router } from 'expo-router';
import { momentLabel } from '@guestbook/domain/times';
import { Card, Section } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useSavedGuidebooks } from '@/lib/hooks/visits';

/** The guidebooks on this device, to switch to. It draws nothing when there are none. */
export function SavedGuidebooks({ except }: { except?: string }) {
  const others = useSavedGuidebooks()?.filter(({ code }) => code !== except) ?? [];
  if (others.length === 0) return null;
  return (
    <Section title={except ? 'Your other guidebooks' : 'On this device'}>
      <Card rows>
        {others.map(({ code, name, updatedAt }) => (
          <Row
            key={code}
            icon="book-outline"
            title={name}
            detail={updatedAt ? `Last updated ${momentLabel(updatedAt)}` : 'Not fully saved yet'}
            onPress={() => router.replace(`/g/${code}`)}
          />
        ))}
      </Card>
    </Section>
  );
}
