import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { confirm, toast } from '@/components/ui/Overlays';
import { Pill } from '@/components/ui/Pill';

export const NOT_SAVED = 'Not saved yet';

/** Marks the row or tile that leads to a draft. */
export const DraftMark = () => (
  <View>
    <Pill tone="attention" label="Not saved" />
  </View>
);

/** Says so when a screen is left with changes. Call what it returns just before leaving after a save. */
export function useDraftReminder(edited: boolean) {
  const unsaved = useRef(false);
  useEffect(() => void (unsaved.current = edited));
  useFocusEffect(useCallback(() => () => void (unsaved.current && toast(`${NOT_SAVED}. Kept as a draft.`)), []));
  return () => void (unsaved.current = false);
}

export function DiscardButton({ onDiscard, kind = 'link' }: { onDiscard(): void; kind?: 'link' | 'outline' }) {
  async function discard() {
    const detail = 'What you changed since the last save is dropped.';
    if (await confirm({ title: 'Discard your changes?', detail, action: 'Discard changes', danger: true })) onDiscard();
  }
  return <Button kind={kind} label="Discard" onPress={discard} />;
}
