export interface IdempotencyTables {
  idempotencyKeys: {
    callerId: string;
    key: string;
    fingerprint: string;
    result: string | null;
    userId: string | null;
    stayId: string | null;
    propertyId: string | null;
    createdAt: string;
  };
}
