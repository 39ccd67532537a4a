import type { ComponentProps } from 'react';
import { Loaded } from '@/components/ui/Loaded';
import { useGuidebook } from '@/lib/hooks/guidebook';
import { useCatchUp } from '@/lib/hooks/useCatchUp';
import { NeedsConnection } from './Waiting';

/** `Loaded`, for what a guest's device does not save. It shows `offline` at once, and tries again on reconnect. */
export function LoadedOnline<Data>({ offline, ...props }: ComponentProps<typeof Loaded<Data>> & { offline: string }) {
  const { online, refresh } = useGuidebook();
  const { data, refetch } = props.query;
  useCatchUp(props.query);
  if (online || data !== undefined) return <Loaded {...props} />;
  return <NeedsConnection title={offline} onRetry={() => Promise.all([refresh(), refetch()])} />;
}
