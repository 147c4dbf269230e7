import { busy, Refusal } from './refusal';

/** Lost and refused connections, timeouts of statements, locks and idle transactions, a full disk, and a standby after a failover. */
const CODES =
  /^(E(CONNREFUSED|CONNRESET|TIMEDOUT|PIPE|NOSPC)|57P0\d|57014|55P03|25P03|25006|53[13]00|08\w{3})$/;
const MESSAGES =
  /^(Connection terminated|timeout (exceeded when trying to connect|expired)|Client has encountered)/;
const DISK_FULL = /^(53100|ENOSPC)$/;

/** As PostgreSQL itself would report it. */
export function diskFull(message: string): Error {
  return Object.assign(new Error(message), { code: '53100' });
}

/**
 * The refusal for a database that is restarting, full, slow or out of reach, which is worth another try,
 * unlike a fault in the code. Only staff are told of the disk.
 */
export function outageOf(error: unknown, { forStaff }: { forStaff: boolean }): Refusal | undefined {
  if (!(error instanceof Error) || error instanceof Refusal) return undefined;
  const { code = '', message, syscall = '' } = error as NodeJS.ErrnoException;
  if (forStaff && DISK_FULL.test(code))
    return new Refusal('unavailable', 'disk-full', message, { cause: error });
  const isOutage = ['connect', 'getaddrinfo'].includes(syscall) || CODES.test(code) || MESSAGES.test(message);
  return isOutage ? busy(error) : undefined;
}
