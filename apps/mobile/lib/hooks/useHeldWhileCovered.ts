import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

/** `value`, but while another screen covers this one, the value that it had before. */
export function useHeldWhileCovered<Value>(value: Value): Value {
  const [covered, setCovered] = useState(false);
  const [held, setHeld] = useState(value);
  useFocusEffect(
    useCallback(() => {
      setCovered(false);
      return () => setCovered(true);
    }, []),
  );
  if (!covered && held !== value) setHeld(value);
  return covered ? held : value;
}
