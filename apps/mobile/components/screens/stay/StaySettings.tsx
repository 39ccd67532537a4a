import { router } from 'expo-router';
import { useState } from 'react';
import { spacedCode } from '@guestbook/domain/codes';
import { Button } from '@/components/ui/Button';
import { Card, Section } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useGuidebook } from '@/lib/hooks/guidebook';
import { GuestScreen } from '../guest/GuestScreen';
import { PrintRow } from '../guest/PrintRow';
import { SaveStatus } from '../guest/SaveStatus';
import { ClearStaySheet } from './ClearStaySheet';
import { SavedGuidebooks } from './SavedGuidebooks';

export function StaySettings() {
  const { code } = useGuidebook();
  const [clearing, setClearing] = useState(false);
  return (
    <GuestScreen title="Settings" back={`/g/${code}`}>
      <Section title="On this device">
        <SaveStatus />
        <Text tone="secondary">
          Arrival details, and the pages that your host chose, open with no signal. Videos need a connection.
        </Text>
      </Section>
      <Card rows>
        <Row icon="key-outline" title="Guest code" detail={spacedCode(code)} />
        <PrintRow />
        <Row icon="add-circle-outline" title="Open another guidebook" onPress={() => router.push('/code')} />
        <Row icon="person-outline" title="Host or team sign-in" onPress={() => router.push('/sign-in')} />
      </Card>
      <SavedGuidebooks except={code} />
      <Button kind="danger" icon="trash-outline" label="Clear my stay data" onPress={() => setClearing(true)} />
      {clearing && <ClearStaySheet onClose={() => setClearing(false)} />}
    </GuestScreen>
  );
}
