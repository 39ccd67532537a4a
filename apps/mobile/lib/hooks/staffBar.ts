import { may, type Action } from '@guestbook/domain/permissions';
import { useMemberships } from './team';
import { useFromWorkspace } from './workspace';

const useTotal = (field: 'openIssues' | 'unreadMessages') =>
  useFromWorkspace(({ views }) => views.rows()?.reduce((sum, property) => sum + property[field], 0));

const useMaySomewhere = (action: Action) =>
  useFromWorkspace(({ views }) => views.rows()?.some(({ access }) => may(access, action)) ?? false);

/** The bottom bar stays mounted under the turnover board, so it watches a few plain values and no tick renders it. */
export function useStaffBar() {
  const empty = useFromWorkspace(({ views }) => views.rows()?.length === 0);
  const { data: memberships } = useMemberships(empty);
  const newHost = empty && memberships?.items.length === 0 && memberships.formerHostName === undefined;
  return {
    openIssues: useTotal('openIssues'),
    unreadMessages: useTotal('unreadMessages'),
    hasInbox: useMaySomewhere('viewMessages') || newHost,
    hasTeam: useMaySomewhere('own') || newHost,
  };
}
