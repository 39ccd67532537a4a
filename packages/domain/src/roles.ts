import { permissionsFrom, type PermissionFlag, type Permissions } from './permissions';

const granting = (...flags: PermissionFlag[]) => permissionsFrom((flag) => flags.includes(flag));

/** A preset only sets the switches. What a member may do never depends on the role's name. */
export const rolePresets = {
  Cleaner: granting('canRunTurnovers', 'canReportIssues', 'canViewAccess'),
  Maintenance: granting('canReportIssues', 'canViewAccess'),
  Manager: permissionsFrom(() => true),
} satisfies Record<string, Permissions>;
type RolePreset = keyof typeof rolePresets;

export const isRolePreset = (role: string): role is RolePreset => Object.hasOwn(rolePresets, role);

/** In the order that they are offered. */
const permissionWords: Record<PermissionFlag, { title: string; detail: string }> = {
  canRunTurnovers: { title: 'Run turnovers', detail: 'Start a cleaning, tick its list, add photos and submit it.' },
  canViewAccess: { title: 'See how to get in', detail: 'The door code, parking and WiFi.' },
  canReportIssues: { title: 'Report issues', detail: 'Damage and maintenance, with photos and notes.' },
  canViewMessages: { title: 'Message guests', detail: "Read and answer guests' messages, and read their checkouts." },
  canManageTurnovers: {
    title: 'Manage turnovers',
    detail: 'Assign and reset turnovers, edit checklists and resolve issues.',
  },
};

export const explainedPermissions = Object.entries(permissionWords).map(([flag, words]) => ({
  flag: flag as PermissionFlag,
  ...words,
}));
