export interface HousekeepingTables {
  /** When each sweep last began, so that one process of several runs it. */
  sweeps: { name: string; at: string };
}
