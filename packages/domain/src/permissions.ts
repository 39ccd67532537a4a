export const permissionFlags = [
  'canRunTurnovers',
  'canReportIssues',
  'canViewMessages',
  'canViewAccess',
  'canManageTurnovers',
] as const;
export type PermissionFlag = (typeof permissionFlags)[number];
export type Permissions = Record<PermissionFlag, boolean>;

/** How one person stands to one property that they can see. */
export interface Access extends Permissions {
  isOwner: boolean;
}

export const permissionsFrom = (has: (flag: PermissionFlag) => boolean) =>
  Object.fromEntries(permissionFlags.map((flag) => [flag, has(flag)])) as Permissions;

export const ownerAccess: Access = { isOwner: true, ...permissionsFrom(() => true) };

const memberRules = {
  /** The property, its turnovers and its issues. */
  view: () => true,
  /** The guidebook, guest code, places, analytics and deletion. */
  own: () => false,
  runTurnovers: (can) => can.canRunTurnovers,
  manageTurnovers: (can) => can.canManageTurnovers,
  writeTurnoverNotes: (can) => can.canRunTurnovers || can.canManageTurnovers,
  reportIssues: (can) => can.canReportIssues,
  writeIssueNotes: (can) => can.canReportIssues || can.canManageTurnovers,
  viewMessages: (can) => can.canViewMessages,
  viewAccess: (can) => can.canViewAccess,
} satisfies Record<string, (can: Permissions) => boolean>;

export type Action = keyof typeof memberRules;

/** The one rule for who may do what. The server enforces it; the app uses it to show only what works. */
export const may = (access: Access, action: Action): boolean => access.isOwner || memberRules[action](access);
