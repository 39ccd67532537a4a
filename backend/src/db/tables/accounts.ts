export interface AccountTables {
  users: { id: string; email: string; displayName: string; passwordHash: string; createdAt: string };
  sessions: { id: string; userId: string; tokenHash: string; lastUsedAt: string };
  passwordResets: { id: string; userId: string; tokenHash: string; expiresAt: string };
  wrongTries: { id: string; bucket: string; at: string };
}
