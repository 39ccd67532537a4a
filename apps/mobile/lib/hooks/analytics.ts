import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { AnalyticsPeriod } from '@guestbook/domain/contract/analytics';
import { analyticsApi } from '@/lib/api/analytics';

/** Counts a guest's view of a page. With no token (a host's preview) or no signal, nothing is counted. */
export function usePageView(pageId: string | undefined, token: string | undefined): void {
  useEffect(() => {
    if (pageId && token) analyticsApi.pageView(pageId, token).catch(() => undefined);
  }, [pageId, token]);
}

export const useAnalytics = (days: AnalyticsPeriod, propertyId: string | undefined) =>
  useQuery({ queryKey: ['analytics', days, propertyId], queryFn: () => analyticsApi.read(days, propertyId) });
