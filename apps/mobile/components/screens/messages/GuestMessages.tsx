import { Fragment } from 'react';
import { plural } from '@guestbook/domain/words';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { confirm, toastError } from '@/components/ui/Overlays';
import { Pill } from '@/components/ui/Pill';
import { Inline } from '@/components/ui/Stack';
import { Empty, Loading } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { newId } from '@/lib/device/ids';
import { useGuestThread } from '@/lib/hooks/guestThread';
import { useGuidebook, useStay } from '@/lib/hooks/guidebook';
import { useOutbox, useOutboxPhotos, type Entry } from '@/lib/hooks/outbox';
import { ContactsCard } from '../guest/arrival/Essentials';
import { GuestScreen } from '../guest/GuestScreen';
import { Bubble, type Said } from './Bubble';
import { Composer, type Written } from './Composer';
import { RefusedPhotos } from './RefusedPhotos';
import { ThreadScroll } from './ThreadScroll';
import { thumbnailsOf } from './thumbnailsOf';

interface Shown {
  message: Said;
  /** Set while only this device has the message. */
  entry?: Entry;
  /** The photos of a saved message, which the device does not hold. */
  unsavedPhotos?: number;
}

function queued(entry: Entry): Shown[] {
  if (entry.route !== 'POST /messages') return [];
  const { id = entry.id, text, category = 'question' } = entry.body;
  const sender = { senderRole: 'guest', senderName: null } as const;
  return [{ entry, message: { id, text, category, ...sender, createdAt: entry.at, readAt: null, media: [] } }];
}

function Refused({ entry }: { entry: Entry }) {
  const { retry, discard } = useOutbox(useStay());
  async function remove() {
    const question = {
      title: 'Delete this message?',
      detail: 'The host has not seen it.',
      action: 'Delete',
      danger: true,
    };
    if (await confirm(question)) await discard(entry.id).catch(toastError);
  }
  return (
    <>
      <Text role="alert" tone="bad">
        {entry.reason}
      </Text>
      <Inline>
        <Button kind="link" label="Try again" onPress={() => retry(entry.id).catch(toastError)} />
        <Button kind="link" label="Delete" onPress={remove} />
      </Inline>
    </>
  );
}

function GuestBubble({ message, entry, unsavedPhotos = 0 }: Shown) {
  const sending = useOutboxPhotos(useStay(), message.id);
  const refused = entry?.state === 'refused';
  return (
    <Bubble
      message={message}
      ours={message.senderRole === 'guest'}
      photos={thumbnailsOf(message.media, sending)}
      status={refused ? 'Not sent' : entry?.state === 'waiting' ? 'Waiting to send' : undefined}
    >
      {unsavedPhotos > sending.length && (
        <Pill icon="images-outline" label={`${plural(unsavedPhotos, 'photo')}, shown when online`} />
      )}
      {refused ? <Refused entry={entry} /> : <RefusedPhotos photos={sending} />}
    </Bubble>
  );
}

export function GuestMessages() {
  const { online, guidebook } = useGuidebook();
  const stay = useStay();
  const { thread, saved } = useGuestThread();
  const outbox = useOutbox(stay);

  const delivered: Shown[] =
    thread.data?.messages.map((message) => ({ message })) ??
    saved.map(({ photoCount, ...message }) => ({ message: { ...message, media: [] }, unsavedPhotos: photoCount }));
  const known = new Set(delivered.map(({ message }) => message.id));
  const waiting = outbox.entries.flatMap(queued).filter(({ message }) => !known.has(message.id));
  const shown = [...delivered, ...waiting];
  const bubble = (one: Shown) => <GuestBubble key={one.message.id} {...one} />;
  const trouble = (thread.isError || !online) && (
    <Fragment key="trouble">
      <Notice
        tone="attention"
        icon="cloud-offline-outline"
        title="Can't reach the host"
        detail="Messages wait here, and go when this guidebook is open with signal."
        action={online ? { label: 'Try again', onPress: () => thread.refetch() } : undefined}
      />
      {!online && <ContactsCard contacts={guidebook.arrival?.emergencyContacts} />}
    </Fragment>
  );

  function send({ text, category, photos }: Written) {
    const id = newId();
    return outbox.add({
      route: 'POST /messages',
      body: { id, text, category },
      label: 'Message',
      text,
      photos: { ownerType: 'message', ownerId: id, picked: photos },
    });
  }

  return (
    <GuestScreen
      title="Messages"
      scroll={false}
      footer={<Composer owner={stay.stayId} name="message" withCategory onSend={send} />}
    >
      <ThreadScroll query={thread} newest={shown.at(-1)?.message.id}>
        {thread.isPending && online && saved.length === 0 && <Loading />}
        {thread.isSuccess && shown.length === 0 && (
          <Empty
            icon="chatbubbles-outline"
            title="Ask your host anything"
            detail="Replies appear here. If something is broken, choose Maintenance and add a photo."
          />
        )}
        {/* What was just written comes last, so that it stays in view above the keyboard. */}
        {[...delivered.map(bubble), trouble, ...waiting.map(bubble)]}
      </ThreadScroll>
    </GuestScreen>
  );
}
