import { randomBytes } from 'node:crypto';
import pg from 'pg';

/** Set only in the `postgres` test project; elsewhere tests use the embedded database. */
export const onPostgres = process.env.TEST_ENGINE === 'postgres';

async function asAdmin(statement: string) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database of its own on the test PostgreSQL. */
export async function createTestDatabase() {
  const name = `telecare_test_${randomBytes(6).toString('hex')}`;
  await asAdmin(`create database ${name}`);
  const url = new URL(process.env.TEST_DATABASE_URL!);
  url.pathname = name;
  return { url: url.href, drop: () => asAdmin(`drop database ${name} with (force)`) };
}
