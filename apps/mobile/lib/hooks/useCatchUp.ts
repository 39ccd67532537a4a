import { useEffect, useEffectEvent } from 'react';
import { useGuidebook } from './guidebook';

/** Tries a guest's failed query again once the server answers. A WiFi sign-in ends with no event that would. */
export function useCatchUp({ error, refetch }: { error: Error | null; refetch(): unknown }): void {
  const { online } = useGuidebook();
  const catchUp = useEffectEvent(() => error && refetch());
  useEffect(() => void (online && catchUp()), [online]);
}
