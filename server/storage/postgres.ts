import { pipeline } from 'node:stream/promises';
import pg from 'pg';
import { from as copyFrom } from 'pg-copy-streams';
import type { Logger } from 'pino';
import { isLoopbackHost } from '../utils/loopback';
import { SetupError } from '../utils/setup-error';
import { PARSERS, type Engine } from './engine';

const CONNECT_TIMEOUT_MS = 10_000;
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

/** Other failures to connect are left to the first query. */
async function explainRefusedTls(pool: pg.Pool): Promise<void> {
  try {
    (await pool.connect()).release();
  } catch (cause) {
    const { message } = cause as Error;
    if (!/SSL|certificate/.test(message)) return;
    await pool.end();
    throw new SetupError(
      `No trusted TLS connection to PostgreSQL: ${message}. In DATABASE_URL, name its CA with ?sslrootcert=FILE, or do without TLS by ?sslmode=disable.`,
      { cause },
    );
  }
}

export async function openPostgres(connectionString: string, poolSize: number, log: Logger): Promise<Engine> {
  const connection = connectionTo(connectionString);
  const types = new pg.TypeOverrides();
  for (const [id, parse] of Object.entries(PARSERS)) types.setTypeParser(Number(id), parse);
  const pool = new pg.Pool({
    ...connection,
    types,
    max: poolSize,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    // The system's default is two hours, for which a query to a host that vanished would hold its place.
    keepAliveInitialDelayMillis: CONNECT_TIMEOUT_MS,
    application_name: 'telecare',
  });
  // Without listeners, a database restart would end the process. The next query gets a new connection.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', (err) => log.warn({ err }, 'database connection lost')));
  if (connection.ssl) await explainRefusedTls(pool);

  return {
    kind: 'postgres',
    pool,
    bossOptions: { ...connection, max: JOB_POOL_SIZE },
    async copy(target, rows) {
      const client = await pool.connect();
      try {
        await pipeline([rows], client.query(copyFrom(`copy ${target} from stdin`)));
      } finally {
        client.release();
      }
    },
  };
}
