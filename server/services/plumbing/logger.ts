import { pino, type DestinationStream, type Logger } from 'pino';
import { forTerminal } from '../../utils/terminal-text';

const MAX_CAUSES = 4;

/** Only these parts of an error are logged: drivers attach rows, commands and addresses to the rest. */
function describeError(error: unknown, depth = 0): object {
  if (!(error instanceof Error)) return { message: String(error) };
  const { code } = error as NodeJS.ErrnoException;
  const withoutAddresses = (text: string | undefined): string | undefined =>
    text?.replace(/[^\s<>"'/@]{1,64}@[^\s<>"'/]{1,255}/g, '[address]');
  return {
    type: error.constructor.name,
    code,
    message: withoutAddresses(error.message),
    stack: withoutAddresses(error.stack),
    cause:
      error.cause !== undefined && depth < MAX_CAUSES ? describeError(error.cause, depth + 1) : undefined,
  };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  const serializers = {
    err: (error: unknown) => describeError(error),
    // A URL can hold a link's token or a customer's search, so requests are named by their route.
    req: (request: { method: string; routeOptions?: { url?: string } }) => ({
      method: request.method,
      route: request.routeOptions?.url,
    }),
  };
  return pino(
    { level, serializers, timestamp: pino.stdTimeFunctions.isoTime, hooks: { streamWrite: forTerminal } },
    destination,
  );
}
