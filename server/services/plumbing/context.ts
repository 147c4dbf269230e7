import type { Logger } from 'pino';
import type { Operator } from '../../../src/shared/contract/operator';
import type { Db } from '../../storage/database';
import type { Engine } from '../../storage/engine';
import type { Settings } from './settings';

/** What one running server is made of. Every service function takes it first. */
export interface Context {
  readonly db: Db;
  readonly engine: Engine;
  readonly jobs: JobQueue;
  readonly settings: Settings;
  readonly operator: Operator;
  readonly log: Logger;
  /** The only clock that rules may read, so that tests can move it. */
  readonly now: () => Date;
  /** The address at which customers and providers reach this server, without a final slash. */
  readonly publicUrl: () => string;
  /** The demo is still loading its content. */
  readonly isLoading: () => boolean;
  /** Runs at shutdown, after requests and jobs have ended and before the database closes. */
  readonly onClose: (close: () => unknown) => void;
}

export interface Job<Data extends object = object> {
  readonly name: string;
  /** Runs on this schedule, in the operator's time zone, on one process at a time. */
  readonly cron?: string;
  /** After a throw or a crash. The delay doubles up to `maxDelaySeconds`. */
  readonly retry?: { limit: number; delaySeconds: number; maxDelaySeconds: number };
  /** How long one run may take. Fifteen minutes unless stated. */
  readonly timeoutSeconds?: number;
  /** Somebody waits for it to sign in, so it does not give way when the server is overloaded. */
  readonly isUrgent?: true;
  /** May run more than once for the same data. */
  run(context: Context, data: Data): Promise<void>;
}

export interface JobQueue {
  /** Given a transaction, the job exists only if that commits. */
  enqueue<Data extends object>(db: Db, job: Job<Data>, data: Data, startAfter?: Date): Promise<void>;
}

/** State that a service keeps per server, such as a connection pool, made on first use. */
export function perServer<T extends object>(create: (context: Context) => T): (context: Context) => T {
  const instances = new WeakMap<Context, T>();
  return (context) => {
    let instance = instances.get(context);
    if (!instance) instances.set(context, (instance = create(context)));
    return instance;
  };
}
