import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { toast } from '@/components/ui/Overlays';
import { CheckRow } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useGuidebook } from '@/lib/hooks/guidebook';
import { clearStay } from '@/lib/hooks/visits';

export function ClearStaySheet({ onClose }: { onClose(): void }) {
  const { code, guidebook } = useGuidebook();
  const [onServer, setOnServer] = useState(false);
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string>();

  async function clear() {
    setBusy(true);
    try {
      await clearStay(code, onServer);
      onClose();
      toast('Your stay data is cleared');
      router.replace('/');
    } catch (error) {
      setProblem((error as Error).message);
      setBusy(false);
    }
  }

  const footer = (
    <>
      {problem && <Notice tone="bad" title={problem} detail="Your stay data is still here." />}
      <Button kind="destroy" label="Clear data" busy={busy} onPress={clear} />
      <Button label="Cancel" disabled={busy} onPress={onClose} />
    </>
  );
  return (
    <Sheet title="Clear my stay data" onClose={onClose} footer={footer}>
      <Text step="reading">
        This erases the guidebook for {guidebook.property.name} from this device, with your drafts and anything not yet
        sent. You will need the code to open it again.
      </Text>
      <CheckRow
        title="Also delete my plans, favorites and messages"
        detail="This removes them from the server for good. Issues you reported and your checkout stay with the host, no longer linked to this device."
        value={onServer}
        onChange={setOnServer}
        disabled={busy}
      />
    </Sheet>
  );
}
