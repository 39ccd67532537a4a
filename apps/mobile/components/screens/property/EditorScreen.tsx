import { useNavigation, type Href } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { toast } from '@/components/ui/Overlays';
import { goBack, Screen } from '@/components/ui/Screen';
import { Loading } from '@/components/ui/States';
import type { Edits } from '@/lib/hooks/useEdits';
import { usePropertyRow } from '@/lib/hooks/workspace';
import { DiscardButton, NOT_SAVED, useDraftReminder } from './Unsaved';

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
  /** Names the property under the title. */
  propertyId?: string;
  saving: boolean;
  onSave(): unknown;
  children: ReactNode;
}

export function EditorScreen({ edits, propertyId, saving, onSave, children, ...frame }: Props) {
  const leaving = useDraftReminder(edits.edited && !saving);
  const property = usePropertyRow(propertyId);
  return (
    <Screen
      {...frame}
      subtitle={edits.edited ? NOT_SAVED : property?.name}
      actions={edits.edited && <DiscardButton onDiscard={edits.discard} />}
      footer={
        <>
          {edits.failure && <Notice tone="bad" title={edits.failure} />}
          <Button
            kind="main"
            label="Save"
            busy={saving}
            onPress={() => {
              leaving();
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
