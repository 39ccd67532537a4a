import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Issue } from '@guestbook/domain/contract/issues';
import { ApiError } from '@/lib/api/errors';
import { issuesApi, type IssueFilter } from '@/lib/api/issues';
import { useFromWorkspace, useIssueWork, useOpenIssues } from './workspace';

export type ListedIssue = Issue & { unsent?: boolean };

export const useServerIssues = (filter: IssueFilter) =>
  useInfiniteQuery({
    queryKey: ['issues', filter],
    queryFn: ({ pageParam }) => issuesApi.list(filter, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    meta: { topics: ['issue'], propertyId: filter.propertyId },
  });

export const urgentFirst = (a: Issue, b: Issue) =>
  Number(b.urgent) - Number(a.urgent) || b.createdAt.localeCompare(a.createdAt);

/** Open issues come from this device first, so they show at once and offline; the server adds any that it does not keep. */
export function useIssueList({ status, kind, propertyId }: IssueFilter) {
  const fetched = useServerIssues({ status, kind, propertyId });
  const saved = useOpenIssues().data;
  const complete = useFromWorkspace(({ copy }) => !copy.isBehind());
  const local = status === 'open' ? saved : undefined;
  const data = useMemo<ListedIssue[] | undefined>(() => {
    if (!local) return fetched.data;
    const kept = local.filter(
      (issue) => (!kind || issue.kind === kind) && (!propertyId || issue.propertyId === propertyId),
    );
    if (kept.length === 0 && !complete && fetched.isPending) return undefined;
    return [...new Map([...(fetched.data ?? []), ...kept].map((issue) => [issue.id, issue])).values()].sort(
      urgentFirst,
    );
  }, [local, complete, fetched.data, fetched.isPending, kind, propertyId]);
  return { ...fetched, data, error: local ? null : fetched.error };
}

/** The server does not know a report that is still on this device, so its refusal counts only when there is no copy. */
export function useIssue(id: string) {
  const { data, error, refetch } = useQuery({
    queryKey: ['issue', id],
    queryFn: () => issuesApi.read(id),
    meta: { topics: ['issue'] },
  });
  const refused = error instanceof ApiError && !error.passing;
  const issue = useIssueWork(id, refused ? undefined : data);
  return { data: issue, error: issue ? null : error, refetch };
}

export const useSettleIssue = (id: string, step: 'resolve' | 'reopen') =>
  useMutation({ mutationFn: (note: string) => issuesApi[step](id, note) });
