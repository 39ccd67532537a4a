import { useCallback, useEffect, useState } from 'react';
import { drafts } from '@/lib/offline/drafts';

/** Like `useState`, but what is typed survives a back gesture and a restart. Call `clear` once it is sent. */
export function useDraft<Value>(owner: string, name: string, blank: Value) {
  const id = `${owner}/${name}`;
  const [held, setHeld] = useState<{ id: string; value?: Value }>();

  useEffect(() => {
    void drafts
      .read<Value>(owner, name)
      .catch(() => undefined)
      .then((value) => setHeld((typed) => (typed?.id === id ? typed : { id, value })));
  }, [owner, name, id]);

  const set = useCallback(
    (value: Value | undefined) => {
      setHeld({ id, value });
      // With storage full the words stay on screen; only their copy for a restart is missing.
      (value === undefined ? drafts.remove(owner, name) : drafts.write(owner, name, value)).catch(() => undefined);
    },
    [owner, name, id],
  );

  const loaded = held?.id === id;
  return { value: (loaded ? held.value : undefined) ?? blank, set, clear: () => set(undefined), loaded };
}
