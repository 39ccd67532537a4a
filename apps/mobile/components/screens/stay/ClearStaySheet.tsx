import { router } from 'expo-router';
import { useState } from 'react';
import { listed } from '@guestbook/domain/words';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { toast, toastError } from '@/components/ui/Overlays';
import { CheckRow } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Column, Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { clearStays, useUnsentByGuest } from '@/lib/hooks/clearStays';
import { useGuidebook } from '@/lib/hooks/guidebook';
import { useSavedGuidebooks } from '@/lib/hooks/visits';
import { unsentWords } from './unsentWords';

export function ClearStaySheet({ onClose }: { onClose(): void }) {
  const { code, guidebook } = useGuidebook();
  const others = useSavedGuidebooks()?.filter((saved) => saved.code !== code) ?? [];
  const everyOne = [{ code, name: guidebook.property.name }, ...others];
  const unsent = useUnsentByGuest(code);
  const [onServer, setOnServer] = useState(false);
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string>();
  const warning = unsent && unsentWords(unsent);

  async function clear() {
    setBusy(true);
    try {
      const outOfReach = await clearStays(code, onServer);
      onClose();
      const names = listed(everyOne.flatMap((saved) => (outOfReach.includes(saved.code) ? saved.name : [])));
      if (outOfReach.length === 0) toast('Your stay data is cleared');
      else toastError(`This device is cleared. The code for ${names} had changed, so your messages there stay.`);
      router.replace('/');
    } catch (error) {
      setProblem((error as Error).message);
      setBusy(false);
    }
  }

  const footer = (
    <>
      {problem && (
        <Notice
          tone="bad"
          title={problem}
          detail={`Your stay data is still here.${onServer ? ' To clear only this device, untick the box.' : ''}`}
        />
      )}
      <Button
        kind="destroy"
        label={warning ? 'Clear without sending' : 'Clear data'}
        busy={busy}
        disabled={!unsent}
        onPress={clear}
      />
      <Button label="Cancel" disabled={busy} onPress={onClose} />
    </>
  );
  return (
    <Sheet title="Clear my stay data" onClose={onClose} footer={footer}>
      {warning && (
        <Notice
          tone="attention"
          icon="alert-circle-outline"
          title={warning}
          detail="Your host will never get what is unsent. To send it, cancel and open its guidebook with a connection."
        />
      )}
      <Column gap="sm">
        <Text step="reading">This erases your drafts and every guidebook saved on this device:</Text>
        {everyOne.map((saved) => (
          <Inline key={saved.code}>
            <Icon name="book-outline" />
            <Text step="row">{saved.name}</Text>
          </Inline>
        ))}
        <Text tone="secondary">
          A guest code opens a guidebook again, but without your plans, favorites and messages.
        </Text>
      </Column>
      <Card rows>
        <CheckRow
          title="Also delete my plans, favorites and messages"
          detail="This removes them from the server for good. Issues you reported and your checkout stay with the host, no longer linked to this device."
          value={onServer}
          onChange={setOnServer}
          disabled={busy}
        />
      </Card>
    </Sheet>
  );
}
