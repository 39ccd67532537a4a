import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { CheckoutSummary } from '@guestbook/domain/contract/checkouts';
import type { Thread } from '@guestbook/domain/contract/messages';
import { momentLabel } from '@guestbook/domain/times';
import { SubTabs } from '@/components/ui/Choices';
import { ListLine } from '@/components/ui/ListLine';
import { Loaded } from '@/components/ui/Loaded';
import { Pill } from '@/components/ui/Pill';
import { Screen } from '@/components/ui/Screen';
import { Column, Inline } from '@/components/ui/Stack';
import { Empty } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { UnderHeader } from '@/components/ui/UnderHeader';
import { useCheckouts, useInbox } from '@/lib/hooks/messages';
import { TasksPill } from '../checkout/TasksPill';
import { MoreRows } from '../turnover/MoreRows';
import { CategoryPill } from './Bubble';
import { stayLabel } from './stayLabel';

interface RowProps {
  title: string;
  at: string;
  words: string;
  unread?: boolean;
  onPress(): void;
  children: ReactNode;
}

function InboxRow({ title, at, words, unread, onPress, children }: RowProps) {
  return (
    <ListLine onPress={onPress}>
      <Column grow gap="xs">
        <Inline style={styles.top}>
          <Text step="row" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <Text step="caption" tone="secondary" style={styles.time}>
            {momentLabel(at)}
          </Text>
        </Inline>
        {words ? (
          <Text tone={unread ? undefined : 'secondary'} numberOfLines={2}>
            {words}
          </Text>
        ) : null}
        <Inline wrap>{children}</Inline>
      </Column>
    </ListLine>
  );
}

function ThreadRow({ thread }: { thread: Thread }) {
  const { stayId, propertyName, last, unread } = thread;
  const fromGuest = last.senderRole === 'guest';
  return (
    <InboxRow
      title={propertyName}
      at={last.createdAt}
      words={fromGuest ? last.text : `Replied: ${last.text}`}
      unread={unread > 0}
      onPress={() => router.push(`/conversations/${stayId}`)}
    >
      {unread > 0 && <Pill tone="active" label={`${unread} unread`} />}
      {fromGuest && <CategoryPill category={last.category} />}
      <Text step="caption" tone="secondary">
        {stayLabel(thread)}
      </Text>
    </InboxRow>
  );
}

function CheckoutRow({ checkout }: { checkout: CheckoutSummary }) {
  const { id, propertyName, submittedAt, notes, issueId } = checkout;
  return (
    <InboxRow title={propertyName} at={submittedAt} words={notes} onPress={() => router.push(`/checkouts/${id}`)}>
      <TasksPill checkout={checkout} />
      {issueId && <Pill tone="bad" label="Issue reported" />}
    </InboxRow>
  );
}

function Threads() {
  const query = useInbox();
  return (
    <Loaded query={query}>
      {(threads) =>
        threads.length === 0 ? (
          <Empty
            icon="chatbubbles-outline"
            title="No messages yet"
            detail="When a guest writes from their guidebook, it appears here."
          />
        ) : (
          <FlatList
            data={threads}
            keyExtractor={({ stayId }) => stayId}
            renderItem={({ item }) => <ThreadRow thread={item} />}
            ListFooterComponent={<MoreRows query={query} />}
          />
        )
      }
    </Loaded>
  );
}

function Checkouts() {
  const query = useCheckouts();
  return (
    <Loaded query={query}>
      {(checkouts) =>
        checkouts.length === 0 ? (
          <Empty
            icon="exit-outline"
            title="No checkouts yet"
            detail="When a guest checks out, their tasks, notes and photos appear here."
          />
        ) : (
          <FlatList
            data={checkouts}
            renderItem={({ item }) => <CheckoutRow checkout={item} />}
            ListFooterComponent={<MoreRows query={query} />}
          />
        )
      }
    </Loaded>
  );
}

const tabs = [
  { value: 'messages', label: 'Messages' },
  { value: 'checkouts', label: 'Checkouts' },
];

export function Inbox() {
  const [tab, setTab] = useState('messages');
  return (
    <Screen
      title="Inbox"
      scroll={false}
      strip={<SubTabs label="From guests" options={tabs} value={tab} onChange={setTab} />}
    >
      <UnderHeader>{tab === 'messages' ? <Threads /> : <Checkouts />}</UnderHeader>
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'baseline' },
  title: { flex: 1, minWidth: 0 },
  time: { flexShrink: 0 },
});
