const MB = 1024 * 1024;

/** Every limit the product enforces. Text limits count characters, not UTF-16 units. */
export const limits = {
  jsonBytes: MB,
  batchOperations: 200,
  pageBodyBytes: 200 * 1024,
  nameChars: 80,
  lineChars: 300,
  textChars: 5000,
  passwordMinChars: 8,
  /** bcrypt ignores everything after this. */
  passwordBytes: 72,

  imageBytes: 25 * MB,
  imagePixels: 100_000_000,
  storedImageBytes: 2 * MB,
  storedImageEdge: 2560,
  videoBytes: 200 * MB,
  videoSeconds: 600,

  imagesPerPage: 10,
  videosPerPage: 3,
  photosPerTurnover: 300,
  photosPerIssue: 30,
  photosPerStay: 50,
  photosPerMessage: 4,
  plansPerStay: 20,
  itemsPerPlan: 100,

  pagesPerProperty: 200,
  placesPerProperty: 500,
  checklistItems: 500,
  /** With those that only past turnovers show. */
  referencePhotos: 2000,
  notesPerThread: 500,
  emergencyContacts: 5,
  propertiesPerAccount: 1000,
  membersPerAccount: 500,

  wrongCodes: 20,
  wrongPasswords: 10,
  resetRequests: 10,
  wrongTryMinutes: 10,
  resetLinkMinutes: 60,

  sessionDays: 90,
  idempotencyKeyDays: 90,
  invitationDays: 7,
  requestSeconds: 15,
} as const;

export const megabytes = (bytes: number) => `${Math.round(bytes / MB)} MB`;

export const countChars = (text: string) => Array.from(text).length;
