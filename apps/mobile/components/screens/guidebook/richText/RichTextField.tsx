import type { DOMProps } from 'expo/dom';
import { lazy, Suspense, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Labelled } from '@/components/ui/Field';
import { Loading } from '@/components/ui/States';
import { colors, corners, tones } from '@/constants/tokens';
import { WebFieldFrame } from '@/lib/device/keyboard';
import { patientImport } from '@/lib/device/patientImport';

const RichTextEditor = lazy(() => patientImport(() => import('./RichTextEditor')));

/** It sits in a form, so iOS must not pad it for the screen's edges. The bar over its keyboard stays: only that closes it. */
const webView: DOMProps = {
  contentInsetAdjustmentBehavior: 'never',
  automaticallyAdjustContentInsets: false,
  bounces: false,
};

interface Props {
  label: string;
  /** Shown while the text is empty. */
  prompt: string;
  html: string;
  error?: string;
  onChange(html: string): void;
}

export function RichTextField({ label, prompt, html, error, onChange }: Props) {
  // The editor owns its text. It starts again only when `html` is not what it last wrote: a discard, or a newer save.
  const [held, setHeld] = useState({ html, starts: 0 });
  if (held.html !== html) setHeld({ html, starts: held.starts + 1 });

  const [focused, setFocused] = useState(false);

  async function changed(written: string) {
    setHeld(({ starts }) => ({ html: written, starts }));
    onChange(written);
  }

  return (
    <Labelled label={label} error={error}>
      <WebFieldFrame focused={focused} style={[styles.frame, error ? styles.wrong : null]}>
        <Suspense fallback={<Loading />}>
          <RichTextEditor
            key={held.starts}
            label={label}
            prompt={prompt}
            html={html}
            onChange={changed}
            onFocusChange={async (now) => setFocused(now)}
            dom={webView}
          />
        </Suspense>
      </WebFieldFrame>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 300,
    overflow: 'hidden',
    borderRadius: corners.control,
    borderWidth: 1,
    borderColor: colors.control,
    backgroundColor: colors.card,
  },
  wrong: { borderColor: tones.bad.text },
});
