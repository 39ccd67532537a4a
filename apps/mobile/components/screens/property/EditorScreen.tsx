import { useFocusEffect, useNavigation, type Href } from 'expo-router';
import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { confirm, toast } from '@/components/ui/Overlays';
import { goBack, Screen } from '@/components/ui/Screen';
import { Loaded, Loading } from '@/components/ui/States';
import type { Edits } from '@/lib/hooks/useEdits';

interface Frame {
  title: string;
  back: Href;
}

/** Stands in for an editor until its record has loaded, or when it cannot be. */
export function AwaitingRecord({ query, ...frame }: Frame & { query: { error: Error | null; refetch(): unknown } }) {
  return (
    <Screen {...frame}>
      <Loaded query={{ data: undefined, error: query.error, refetch: query.refetch }}>{() => null}</Loaded>
    </Screen>
  );
}

/** Closes an editor after its save, unless the host left it while that was on its way. */
export function useFinish(back: Href) {
  const navigation = useNavigation();
  const mounted = useRef(true);
  useEffect(() => {
    mounted.current = true;
    return () => void (mounted.current = false);
  }, []);
  return (message: string, leave = () => goBack(back)) => {
    toast(message);
    if (mounted.current && navigation.isFocused()) leave();
  };
}

interface Props extends Frame {
  edits: Pick<Edits<object>, 'ready' | 'edited' | 'failure' | 'discard'>;
  saveLabel?: string;
  saving: boolean;
  onSave(): unknown;
  children: ReactNode;
}

export function EditorScreen({ edits, saveLabel = 'Save', saving, onSave, children, ...frame }: Props) {
  const unsaved = useRef(false);
  useEffect(() => void (unsaved.current = edits.edited && !saving));
  useFocusEffect(useCallback(() => () => void (unsaved.current && toast('Not saved yet. Kept as a draft.')), []));

  async function discard() {
    const detail = 'What you changed since the last save is dropped.';
    if (await confirm({ title: 'Discard your changes?', detail, action: 'Discard changes', danger: true })) {
      edits.discard();
    }
  }

  return (
    <Screen
      {...frame}
      subtitle={edits.edited ? 'Not saved yet' : undefined}
      actions={edits.edited && <Button kind="link" label="Discard" onPress={discard} />}
      footer={
        <>
          {edits.failure && <Notice tone="bad" title={edits.failure} />}
          <Button
            kind="main"
            label={saveLabel}
            busy={saving}
            onPress={() => {
              unsaved.current = false;
              onSave();
            }}
          />
        </>
      }
    >
      {edits.ready ? children : <Loading />}
    </Screen>
  );
}
