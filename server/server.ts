import type { DestinationStream } from 'pino';
import type { Operator } from '../src/shared/contract/operator';
import { ROUTES } from './routes';
import type { Api, Routes } from './routes/http/api';
import { createApi } from './routes/http/create-api';
import type { Context } from './services/plumbing/context';
import { JOBS } from './services/jobs';
import { openJobRunner } from './services/plumbing/job-runner';
import { createLogger } from './services/plumbing/logger';
import type { Settings } from './services/plumbing/settings';
import { openDatabase } from './storage/database';
import { SECOND } from './utils/durations';
import { SetupError } from './utils/setup-error';

/** How long a request may go on after shutdown begins. */
const DRAIN_MS = 15 * SECOND;

export interface ServerOptions {
  settings: Settings;
  operator: Operator;
  port: number;
  /** The embedded database's folder. Without it and without DATABASE_URL, data lives in memory. */
  databaseFolder?: string | undefined;
  /** While this is true, `/readyz` says no. */
  isLoading?: () => boolean;
  clock?: (() => Date) | undefined;
  /** Routes that only the demo has. */
  extraRoutes?: readonly Routes[];
  logDestination?: DestinationStream | undefined;
}

export interface RunningServer {
  readonly url: string;
  readonly context: Context;
  readonly api: Api;
  readonly close: () => Promise<void>;
}

async function listen(api: Api, host: string, port: number): Promise<string> {
  try {
    return await api.listen({ host, port });
  } catch (cause) {
    if ((cause as NodeJS.ErrnoException).syscall !== 'listen') throw cause;
    throw new SetupError(`Cannot listen on port ${port}; choose another with --port. ${String(cause)}`, {
      cause,
    });
  }
}

async function drain(api: Api): Promise<void> {
  const deadline = setTimeout(() => api.server.closeAllConnections(), DRAIN_MS);
  // A connection that falls idle only after closing began would otherwise be kept alive.
  const sweep = setInterval(() => api.server.closeIdleConnections(), 50);
  await api.close();
  clearTimeout(deadline);
  clearInterval(sweep);
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { settings, operator } = options;
  const log = createLogger(settings.TELECARE_LOG_LEVEL, options.logDestination);
  const closers: (() => unknown)[] = [];
  const serviceClosers: (() => unknown)[] = [];
  let closing: Promise<void> | undefined;
  async function closeAll(): Promise<void> {
    for (const close of closers.toReversed()) await close();
  }

  try {
    const where = {
      url: settings.DATABASE_URL,
      poolSize: settings.DATABASE_POOL_SIZE,
      folder: options.databaseFolder,
    };
    const { db, engine } = await openDatabase(where, log);
    closers.push(() => db.destroy());
    closers.push(() => Promise.allSettled(serviceClosers.map((close) => close())));
    const jobs = await openJobRunner(engine, JOBS, log);
    closers.push(() => jobs.stop());

    let url = '';
    const context: Context = {
      db,
      engine,
      jobs,
      settings,
      operator,
      log,
      now: options.clock ?? (() => new Date()),
      publicUrl: () => settings.TELECARE_PUBLIC_URL ?? url,
      isLoading: options.isLoading ?? (() => false),
      onClose: (close) => serviceClosers.push(close),
    };
    const api = await createApi(context, [...ROUTES, ...(options.extraRoutes ?? [])]);
    closers.push(() => drain(api));
    url = await listen(api, settings.TELECARE_HOST, options.port);
    await jobs.work(context);
    return { url, context, api, close: () => (closing ??= closeAll()) };
  } catch (error) {
    await closeAll();
    throw error;
  }
}
