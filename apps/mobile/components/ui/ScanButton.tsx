import { useState, type ComponentType } from 'react';
import { Button } from './Button';
import { Notice } from './Notice';
import type { ScannerProps } from './Scanner';
import { Sheet } from './Sheet';

interface Props {
  /** Return words to turn this QR code down and go on scanning. */
  onScan(text: string): string | undefined | void;
}

const troubles = {
  denied: {
    title: 'The camera is turned off for Guestbook',
    detail: 'Type the code instead, or allow the camera in your settings.',
  },
  missing: {
    title: "The camera can't be used here",
    detail: "Type the code instead, or scan it with your phone's camera app.",
  },
};

/** Opens the camera in a sheet. If it cannot be used, a note takes the button's place. */
export function ScanButton({ onScan }: Props) {
  const [open, setOpen] = useState<{ Scanner: ComponentType<ScannerProps> } | 'loading'>();
  const [trouble, setTrouble] = useState<keyof typeof troubles>();
  const [refusal, setRefusal] = useState<string>();

  async function start() {
    setOpen('loading');
    setTrouble(undefined);
    setRefusal(undefined);
    try {
      const { Scanner, askForCamera } = await import('./Scanner');
      const answer = await askForCamera();
      if (answer === 'granted') setOpen({ Scanner });
      else giveUp(answer);
    } catch {
      giveUp('missing');
    }
  }

  function giveUp(why: keyof typeof troubles) {
    setOpen(undefined);
    setTrouble(why);
  }

  function read(text: string) {
    const words = onScan(text);
    if (words) setRefusal(words);
    else setOpen(undefined);
    return !words;
  }

  const again = trouble === 'denied' ? { label: 'Try again', onPress: start } : undefined;
  if (trouble) return <Notice tone="plain" icon="camera-outline" {...troubles[trouble]} action={again} />;
  return (
    <>
      <Button icon="qr-code-outline" label="Scan the QR code" busy={open === 'loading'} onPress={start} />
      {typeof open === 'object' && (
        <Sheet title="Point at the QR code" onClose={() => setOpen(undefined)}>
          <open.Scanner onRead={read} onFailure={() => giveUp('missing')} />
          {refusal && <Notice tone="bad" icon="alert-circle-outline" title={refusal} />}
        </Sheet>
      )}
    </>
  );
}
