import { pipeline } from 'node:stream/promises';
import pg from 'pg';
import { from as copyFrom } from 'pg-copy-streams';
import type { Logger } from 'pino';
import { PARSERS, type Engine } from './engine';

const CONNECT_TIMEOUT_MS = 10_000;
const JOB_POOL_SIZE = 4;

export function openPostgres(connectionString: string, poolSize: number, log: Logger): Engine {
  const types = new pg.TypeOverrides();
  for (const [id, parse] of Object.entries(PARSERS)) types.setTypeParser(Number(id), parse);
  const pool = new pg.Pool({
    connectionString,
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

  return {
    kind: 'postgres',
    pool,
    bossOptions: { connectionString, max: JOB_POOL_SIZE },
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
