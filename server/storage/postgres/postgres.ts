import type { PostgresPoolClient } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { SECOND } from '../../utils/durations';
import { isLoopbackHost } from '../../utils/loopback';
import { SetupError } from '../../utils/setup-error';
import { PARSERS, type Engine } from '../engine';
import { Connection, SERVER_LIMITS } from './connection';

const CONNECT_TIMEOUT_MS = 8 * SECOND;
/** The queue's own statements are short, and its workers are stuck for as long as one goes unanswered. */
const JOB_QUERY_TIMEOUT_MS = 20 * SECOND;
const JOB_POOL_SIZE = 4;

/** A client works out the host as libpq does, and reads the files that the address names, without connecting. */
function hostOf(connectionString: string): string {
  try {
    return new pg.Client({ connectionString }).host;
  } catch (cause) {
    throw new SetupError(`DATABASE_URL cannot be used: ${(cause as Error).message}`, { cause });
  }
}

/** Verified TLS to any other machine. An `sslmode` in the address, or PGSSLMODE, has the last word. */
function connectionTo(connectionString: string): { connectionString: string; ssl?: true } {
  const host = hostOf(connectionString);
  const isLocal = host.startsWith('/') || isLoopbackHost(host);
  return isLocal || process.env.PGSSLMODE ? { connectionString } : { connectionString, ssl: true };
}

/**
 * PgBouncer refuses a connection that brings settings. Through it, only transactions have limits on the
 * database's side. Other failures to connect are left to the first query.
 */
async function acceptedLimits(config: pg.ClientConfig): Promise<pg.ClientConfig> {
  const client = new pg.Client({ ...config, ...SERVER_LIMITS });
  try {
    await client.connect();
    await client.end();
  } catch (cause) {
    const { message } = cause as Error;
    if (message.includes('unsupported startup parameter')) return {};
    if (config.ssl && /SSL|certificate/.test(message)) {
      throw new SetupError(
        `No trusted TLS connection to PostgreSQL: ${message}. In DATABASE_URL, name its CA with ?sslrootcert=FILE, or do without TLS by ?sslmode=disable.`,
        { cause },
      );
    }
  }
  return SERVER_LIMITS;
}

export async function openPostgres(connectionString: string, poolSize: number, log: Logger): Promise<Engine> {
  const config = {
    ...connectionTo(connectionString),
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    // The system's default is two hours, for which a query to a host that vanished would hold its place.
    keepAliveInitialDelayMillis: CONNECT_TIMEOUT_MS,
  };
  const types = new pg.TypeOverrides();
  for (const [id, parse] of Object.entries(PARSERS)) types.setTypeParser(Number(id), parse);
  const limits = await acceptedLimits(config);
  const pool = new pg.Pool({ ...config, ...limits, types, max: poolSize, application_name: 'telecare' });
  // Without listeners, a database restart would end the process. The next query gets a new connection.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', (err) => log.warn({ err }, 'database connection lost')));
  const connect = async (): Promise<Connection> => new Connection(await pool.connect(), config);
  const bossPool = { ...config, max: JOB_POOL_SIZE, query_timeout: JOB_QUERY_TIMEOUT_MS };

  return {
    kind: 'postgres',
    pool: { connect: connect as () => Promise<Connection & PostgresPoolClient>, end: () => pool.end() },
    bossOptions: bossPool,
    waiting: () => pool.waitingCount,
    async copy(target, rows) {
      const connection = await connect();
      await connection.copy(target, rows).finally(() => connection.release());
    },
  };
}
