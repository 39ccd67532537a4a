export const issueKinds = ['damage', 'maintenance'] as const;
export type IssueKind = (typeof issueKinds)[number];

export const issueKindLabels: Record<IssueKind, string> = { damage: 'Damage', maintenance: 'Maintenance' };

export const issueStatuses = ['open', 'resolved'] as const;
export type IssueStatus = (typeof issueStatuses)[number];
