import { randomUUID } from 'node:crypto';
import { pipeline } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { from as copyFrom } from 'pg-copy-streams';
import { MINUTE, SECOND } from '../../utils/durations';
import { LONG_WORK } from '../engine';

/** In milliseconds. PostgreSQL enforces these, so they hold even when this process is gone. */
export const SERVER_LIMITS = {
  statement_timeout: 8 * SECOND,
  lock_timeout: 5 * SECOND,
  idle_in_transaction_session_timeout: 10 * SECOND,
};
/** Longer than a statement may run, so no answer is coming. */
const SILENCE_MS = 10 * SECOND;
/** How often a long statement is looked for among those that the database is running. */
const LOOK_EVERY_MS = 5 * SECOND;

const TRANSACTION_START = /^(begin|start transaction)\b/;
const TRANSACTION_LIMITS = Object.entries(SERVER_LIMITS)
  .map(([name, ms]) => `set local ${name} = ${ms}`)
  .join('; ');

/** A pooled connection, from check-out to release. It never waits for ever, as on a database that has failed over. */
export class Connection {
  /** The name under which the database lists this connection during a long transaction. */
  private longName?: string;
  private loss?: Error;

  constructor(
    private readonly client: pg.PoolClient,
    private readonly config: pg.ClientConfig,
  ) {}

  query(text: string, values: unknown[]): Promise<unknown> {
    return this.watch(() => this.client.query(this.withLimits(text), values));
  }

  copy(target: string, rows: string): Promise<void> {
    return this.watch(() => pipeline([rows], this.client.query(copyFrom(`copy ${target} from stdin`))));
  }

  release(): void {
    this.client.release(this.loss);
  }

  private withLimits(text: string): string {
    if (TRANSACTION_START.test(text)) return `${text}; ${TRANSACTION_LIMITS}`;
    if (text !== LONG_WORK) return text;
    this.longName = `telecare ${randomUUID()}`;
    return `${text}; set local idle_in_transaction_session_timeout = ${MINUTE}; set local application_name = '${this.longName}'`;
  }

  private async watch<T>(send: () => Promise<T>): Promise<T> {
    if (this.loss) throw this.loss;
    let timer: NodeJS.Timeout | undefined;
    try {
      return await new Promise<T>((resolve, reject) => {
        const giveUp = (): void =>
          reject(Object.assign(new Error('The database did not answer'), { code: 'ETIMEDOUT' }));
        timer = setTimeout(() => void this.whileRunning(() => !timer).then(giveUp), SILENCE_MS);
        send().then(resolve, reject);
      });
    } catch (error) {
      if (!(error instanceof pg.DatabaseError) || error.code?.startsWith('08'))
        await this.abandon(error as Error);
      throw error;
    } finally {
      clearTimeout(timer);
      timer = undefined;
    }
  }

  /** Waits while the database works on a long statement. It must be missed twice, since an answer may be on its way. */
  private async whileRunning(isAnswered: () => boolean): Promise<void> {
    for (let misses = 0; this.longName && misses < 2 && !isAnswered();) {
      await sleep(LOOK_EVERY_MS, undefined, { ref: false });
      const running = await this.findElsewhere(
        '1',
        `state = 'active' and wait_event_type is distinct from 'Client'`,
      );
      misses = running ? 0 : misses + 1;
    }
  }

  /** The database may not know that we are gone, and would keep a long transaction's locks. */
  private async abandon(loss: Error): Promise<void> {
    this.loss = loss;
    if (this.longName) await this.findElsewhere('pg_terminate_backend(pid)', 'true');
  }

  /** Whether the long transaction is listed. It asks over a new connection, since the pool's may be frozen or taken. */
  private async findElsewhere(action: string, condition: string): Promise<boolean> {
    const client = new pg.Client({ ...this.config, query_timeout: SILENCE_MS }).on('error', () => undefined);
    try {
      await client.connect();
      const { rows } = await client.query(
        `select ${action} from pg_stat_activity where application_name = $1 and ${condition}`,
        [this.longName],
      );
      return rows.length > 0;
    } catch (error) {
      // A database that has no connection to spare is still at work.
      return error instanceof pg.DatabaseError && error.code === '53300';
    } finally {
      void client.end();
    }
  }
}
