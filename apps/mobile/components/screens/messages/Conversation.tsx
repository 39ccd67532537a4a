import { router, useLocalSearchParams } from 'expo-router';
import type { Message } from '@guestbook/domain/contract/messages';
import { Button } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Empty } from '@/components/ui/States';
import { useThread } from '@/lib/hooks/messages';
import { useSendReply } from '@/lib/hooks/replies';
import { useUser } from '@/lib/hooks/session';
import { Bubble } from './Bubble';
import { Composer } from './Composer';
import { stayLabel } from './stayLabel';
import { ThreadScroll } from './ThreadScroll';
import { thumbnailsOf } from './thumbnailsOf';

function StaffBubble({ message }: { message: Message }) {
  const { issueId } = message;
  return (
    <Bubble message={message} ours={message.senderRole !== 'guest'} photos={thumbnailsOf(message.media)}>
      {issueId && (
        <Button icon="construct-outline" label="Open the issue" onPress={() => router.push(`/issues/${issueId}`)} />
      )}
    </Bubble>
  );
}

export function Conversation() {
  const { id: stayId } = useLocalSearchParams<{ id: string }>();
  const user = useUser();
  const thread = useThread({ stayId });
  const reply = useSendReply(stayId);
  const stay = thread.data?.stay;
  const checkoutId = stay?.checkoutId;
  return (
    <Screen
      title={stay?.propertyName ?? 'Conversation'}
      subtitle={stay && stayLabel(stay)}
      back="/inbox"
      scroll={false}
      footer={stay && <Composer owner={user.id} name={`property/${stay.propertyId}/reply/${stayId}`} onSend={reply} />}
    >
      <ThreadScroll query={thread} newest={thread.data?.messages.at(-1)?.id}>
        <Loaded query={thread}>
          {({ messages }) =>
            messages.length === 0 ? (
              <Empty
                icon="chatbubbles-outline"
                title="No messages yet"
                detail="The guest sees what you write when they open the guidebook."
              />
            ) : (
              messages.map((message) => <StaffBubble key={message.id} message={message} />)
            )
          }
        </Loaded>
        {checkoutId && (
          <Notice
            title="This guest has checked out"
            action={{ label: 'See checkout', onPress: () => router.push(`/checkouts/${checkoutId}`) }}
          />
        )}
        {stay?.lockedOut && (
          <Notice
            tone="attention"
            icon="key-outline"
            title="This guest can't read replies"
            detail="The guest code was replaced. They see this conversation again if they enter the new one."
          />
        )}
      </ThreadScroll>
    </Screen>
  );
}
