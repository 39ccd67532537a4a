import { OperatorError } from '../core/errors';

interface SystemError extends NodeJS.ErrnoException {
  address?: string;
  port?: number;
  hostname?: string;
}

/** One line for a failure that the operator can fix, or nothing when it is a fault of ours. */
export function explain(error: unknown): string | undefined {
  if (error instanceof OperatorError) return error.message;
  const { code = '', syscall, path, port, address, hostname, message } = error as SystemError;
  if (code === 'EADDRINUSE') return `Port ${port} is in use. Stop what is using it, or set PORT to another.`;
  if (syscall === 'listen' && code === 'EACCES')
    return `This user may not listen on port ${port}. Set PORT above 1023.`;
  if (syscall === 'listen' || syscall === 'getaddrinfo')
    return `HOST ${address ?? hostname} is not an address of this machine.`;
  if (code === 'ENOSPC' || code === 'SQLITE_FULL') return 'The disk is full.';
  if (code.startsWith('SQLITE_')) return `Can't use the database in DATA_DIR: ${message}.`;
  return path && `Can't use ${path}: ${/^\w+: ([^,]+)/.exec(message)?.[1] ?? code}.`;
}
