import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { isCode, codeNotFoundMessage, normalizeCode } from '@guestbook/domain/codes';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Screen } from '@/components/ui/Screen';

export function PlanCodeEntry() {
  const [typed, setTyped] = useState(useLocalSearchParams<{ code?: string }>().code ?? '');
  const [problem, setProblem] = useState<string>();
  function open() {
    const code = normalizeCode(typed);
    setProblem(
      isCode(code) ? undefined : code ? codeNotFoundMessage(code) : 'Enter the code that was shared with you.',
    );
    if (isCode(code)) router.push(`/p/${code}`);
  }
  return (
    <Screen title="Open a shared plan" back="/">
      <Field
        label="Plan code"
        hint="Type the 8 characters, or paste the link."
        exact
        autoCapitalize="characters"
        value={typed}
        error={problem}
        onChangeText={(text) => {
          setTyped(text);
          setProblem(undefined);
        }}
        onSubmitEditing={open}
      />
      <Button kind="main" label="Open plan" onPress={open} />
    </Screen>
  );
}
