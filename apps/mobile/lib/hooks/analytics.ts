import { useEffect } from 'react';
import { countPageView } from '@/lib/api/analytics';

/** Counts a guest's view of a page. With no token (a host's preview) or no signal, nothing is counted. */
export function usePageView(pageId: string | undefined, token: string | undefined): void {
  useEffect(() => {
    if (pageId && token) countPageView(pageId, token).catch(() => undefined);
  }, [pageId, token]);
}
