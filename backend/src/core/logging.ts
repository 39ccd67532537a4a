import type { Writable } from 'node:stream';
import { pino, type Logger } from 'pino';

/** Only an error's kind and place are logged: its other fields can quote a query's values. */
const errorFacts = ({ name, message, stack, code }: NodeJS.ErrnoException) => ({ type: name, code, message, stack });

export const createLog = (level: string, stream?: Writable): Logger =>
  pino(
    { level, base: { pid: process.pid }, serializers: { err: errorFacts } },
    stream ?? pino.destination({ sync: false }),
  );
