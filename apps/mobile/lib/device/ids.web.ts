import { v4 } from 'uuid';

/** `crypto.randomUUID` is missing on plain-HTTP addresses. */
export const newId = (): string => v4();
