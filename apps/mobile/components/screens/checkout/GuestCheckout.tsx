import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { momentLabel } from '@guestbook/domain/times';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Card';
import { toastError } from '@/components/ui/Overlays';
import { Empty } from '@/components/ui/States';
import { Thumbnails } from '@/components/ui/Thumbnails';
import { useGuidebook, useStay } from '@/lib/hooks/guidebook';
import { useOutbox, useOutboxPhotos } from '@/lib/hooks/outbox';
import { GuestScreen } from '../guest/GuestScreen';
import { RefusedPhotos } from '../messages/RefusedPhotos';
import { CheckoutForm } from './CheckoutForm';

function Outcome({
  checkoutId = '',
  footer,
  children,
}: {
  checkoutId?: string;
  footer?: ReactNode;
  children: ReactNode;
}) {
  const photos = useOutboxPhotos(useStay(), checkoutId).filter(({ status }) => status);
  return (
    <GuestScreen title="Checkout" footer={footer}>
      {children}
      {photos.length > 0 && (
        <Section title="Photos still to send">
          <Thumbnails photos={photos} />
          <RefusedPhotos photos={photos} />
        </Section>
      )}
    </GuestScreen>
  );
}

export function GuestCheckout() {
  const { guidebook, refresh } = useGuidebook();
  const { entries, retry, discard } = useOutbox(useStay());
  const entry = entries.find((one) => one.route === 'POST /guest/checkout');
  const photo = entries
    .filter((one) => one.route === 'POST /media/expected')
    .find(({ body }) => body.ownerType === 'checkout');

  // The queue lets go of a delivered checkout before the guidebook has heard of it.
  const [deliveredAt, setDeliveredAt] = useState<string>();
  if (entry?.state === 'delivered' && !deliveredAt) setDeliveredAt(entry.at);
  const catchUp = useEffectEvent(() => void refresh());
  useEffect(() => catchUp(), [deliveredAt]);

  const checkedOutAt = guidebook.checkedOutAt ?? deliveredAt;
  if (entry?.state === 'refused') {
    return (
      <Outcome
        checkoutId={entry.body.id}
        footer={
          <Button
            label={checkedOutAt ? 'Dismiss' : 'Back to the form'}
            onPress={() => discard(entry.id).catch(toastError)}
          />
        }
      >
        <Empty
          icon="alert-circle-outline"
          title="Your checkout was not sent"
          detail={entry.reason}
          action={{ label: 'Try again', onPress: () => retry(entry.id).catch(toastError) }}
        />
      </Outcome>
    );
  }
  if (checkedOutAt) {
    return (
      <Outcome checkoutId={photo?.body.ownerId}>
        <Empty
          icon="checkmark-circle-outline"
          title="You are checked out"
          detail={`Sent to your host ${momentLabel(checkedOutAt)}. Thank you for staying.`}
        />
      </Outcome>
    );
  }
  if (!entry) return <CheckoutForm />;
  return (
    <Outcome checkoutId={entry.body.id}>
      <Empty
        icon="cloud-upload-outline"
        title="Waiting to send"
        detail="Your checkout is saved on this device. It goes to the host when this guidebook is open with signal."
      />
    </Outcome>
  );
}
