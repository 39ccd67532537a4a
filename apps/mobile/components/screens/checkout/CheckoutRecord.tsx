import { router, useLocalSearchParams } from 'expo-router';
import type { Checkout } from '@guestbook/domain/contract/checkouts';
import { momentLabel } from '@guestbook/domain/times';
import { Button } from '@/components/ui/Button';
import { Card, Section } from '@/components/ui/Card';
import { Loaded } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Thumbnails } from '@/components/ui/Thumbnails';
import { useCheckout } from '@/lib/hooks/messages';
import { thumbnailsOf } from '../messages/thumbnailsOf';
import { TasksPill } from './TasksPill';

function Submission({ checkout }: { checkout: Checkout }) {
  const { submittedAt, issueId, notes, media, items, checkedItemIds } = checkout;
  return (
    <>
      <Column gap="sm">
        <Text step="title">{`Checked out ${momentLabel(submittedAt)}`}</Text>
        {items.length > 0 && <TasksPill checkout={checkout} />}
        {!notes && media.length === 0 && <Text tone="secondary">The guest left no notes or photos.</Text>}
      </Column>
      {issueId && (
        <Notice
          tone="attention"
          icon="construct-outline"
          title="The guest reported an issue"
          action={{ label: 'Open the issue', onPress: () => router.push(`/issues/${issueId}`) }}
        />
      )}
      {notes ? (
        <Section title="Notes">
          <Card>
            <Text step="reading" selectable>
              {notes}
            </Text>
          </Card>
        </Section>
      ) : null}
      {media.length > 0 && (
        <Section title="Photos">
          <Thumbnails photos={thumbnailsOf(media)} />
        </Section>
      )}
      {items.length > 0 && (
        <Section title="Tasks">
          <Card rows>
            {items.map(({ id, text }) => (
              <Row
                key={id}
                title={text}
                trailing={
                  <Column>
                    {checkedItemIds.includes(id) ? (
                      <Pill tone="good" label="Done" />
                    ) : (
                      <Pill tone="attention" label="Not confirmed" />
                    )}
                  </Column>
                }
              />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}

export function CheckoutRecord() {
  const query = useCheckout(useLocalSearchParams<{ id: string }>().id);
  const stayId = query.data?.stayId;
  return (
    <Screen
      title="Guest checkout"
      subtitle={query.data?.propertyName}
      back="/inbox"
      footer={
        stayId && (
          <Button
            icon="chatbubble-outline"
            label="Message the guest"
            onPress={() => router.navigate(`/conversations/${stayId}`)}
          />
        )
      }
    >
      <Loaded query={query}>{(checkout) => <Submission checkout={checkout} />}</Loaded>
    </Screen>
  );
}
