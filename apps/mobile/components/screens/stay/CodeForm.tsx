import { router } from 'expo-router';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CODE_LENGTH, codeNotFoundMessage, guestCodeInQr, isCode, normalizeCode } from '@guestbook/domain/codes';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { ScanButton } from '@/components/ui/ScanButton';
import { Screen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { space, typeScale } from '@/constants/tokens';
import { serverUrl } from '@/lib/device/serverUrl';
import { enterCode } from '@/lib/hooks/visits';
import { takeOverFirstPage } from '@/lib/device/firstPage';
import { SavedGuidebooks } from './SavedGuidebooks';
import { StrandedWork } from './StrandedWork';

interface Props {
  initial?: string;
  /** Why `initial` did not open. */
  refusal?: string;
  notice?: ReactNode;
}

function whyNoCode(code: string): string {
  if (!code) return 'Enter the code from your host.';
  return code.length === CODE_LENGTH || /[0O1I]/.test(code)
    ? codeNotFoundMessage(code)
    : `Code not found. A code has ${CODE_LENGTH} letters and digits.`;
}

export function CodeForm({ initial = '', refusal, notice }: Props) {
  useLayoutEffect(() => takeOverFirstPage(), []);
  const [typed, setTyped] = useState(initial);
  const [problem, setProblem] = useState(refusal);
  /** A failure that says nothing about the code. */
  const [trouble, setTrouble] = useState<string>();
  const [busy, setBusy] = useState(false);

  async function open(code: string, via: 'qr' | 'code') {
    if (!isCode(code)) return setProblem(whyNoCode(code));
    if (busy) return;
    setProblem(undefined);
    setTrouble(undefined);
    setBusy(true);
    try {
      await enterCode(code, via);
      router.replace(`/g/${code}`);
    } catch (error) {
      const { message, passing } = error as Error & { passing?: boolean };
      (passing ? setTrouble : setProblem)(message);
    } finally {
      setBusy(false);
    }
  }

  function openScanned(text: string) {
    const code = guestCodeInQr(text, serverUrl());
    if (!code) return "That QR code isn't for one of our guidebooks.";
    setTyped(code);
    void open(code, 'qr');
  }

  const submit = () => open(normalizeCode(typed), 'code');
  return (
    <Screen title="Open your guidebook" back="/">
      {notice}
      <StrandedWork />
      <Column>
        <Field
          label="Guest code"
          hint={`${CODE_LENGTH} letters and digits, from your host or their printed sign. A pasted link works too.`}
          error={problem}
          value={typed}
          onChangeText={(text) => {
            setTyped(text);
            setProblem(undefined);
          }}
          exact
          selectTextOnFocus={refusal !== undefined && typed === initial}
          autoCapitalize="characters"
          autoComplete="off"
          returnKeyType="go"
          onSubmitEditing={submit}
          style={typed.length <= CODE_LENGTH + 3 ? styles.code : styles.link}
        />
        {problem && problem === refusal && (
          <Text tone="secondary">If this link worked before, ask your host for the new code.</Text>
        )}
        {trouble && <Notice tone="attention" icon="alert-circle-outline" title={trouble} />}
        <Button kind="main" label="Open guidebook" busy={busy} onPress={submit} />
        <Text tone="secondary" center>
          or
        </Text>
        <ScanButton onScan={openScanned} />
      </Column>
      <SavedGuidebooks />
      <Column grow style={styles.rest}>
        <Button
          kind="link"
          label="Open a shared plan"
          onPress={() => router.push({ pathname: '/p', params: { code: normalizeCode(typed) || undefined } })}
        />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: 60 },
  code: { minHeight: 60, fontSize: typeScale.title.fontSize, fontWeight: '600', letterSpacing: 4, textAlign: 'center' },
  rest: { justifyContent: 'flex-end', minHeight: 44, paddingTop: space.lg, flexBasis: 'auto', flexShrink: 0 },
});
