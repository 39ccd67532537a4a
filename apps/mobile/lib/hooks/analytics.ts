import { useEffect } from 'react';
import { send } from '@/lib/api/client';

export const deviceTimeZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Counts a guest's view of a page. With no token (a host's preview) or no signal, nothing is counted. */
export function usePageView(pageId: string | undefined, token: string | undefined): void {
  useEffect(() => {
    if (!pageId || !token) return;
    const body = { type: 'page_view', pageId, timeZone: deviceTimeZone() } as const;
    // The server counts it once a day by itself, so it needs no idempotency key.
    send({ method: 'POST', url: '/events', data: body }, { token }).catch(() => undefined);
  }, [pageId, token]);
}
