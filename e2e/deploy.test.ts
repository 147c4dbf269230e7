import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { request } from 'node:https';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { findProgram } from '../scripts/test/programs';
import { importRecords } from '../server/cli/import-client';
import { POSTGRES_BIN, startCluster, unprivileged } from '../server/testing/cluster';
import { freePort } from '../server/testing/free-port';
import { startTestServer } from '../server/testing/test-server';
import { startServe } from './faults/serve';
import { billsOf, startSmallOperator } from './faults/small-operator';

// The programs that an operator puts before and behind the server, each the real one.

function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'telecare-deploy-'));
  chmodSync(folder, 0o755);
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

/** Gives all that the program has written, once it listens. */
async function startProgram(name: string, args: string[], port: number, user = {}) {
  const child = spawn(findProgram(name), args, user);
  const exited = once(child, 'exit');
  onTestFinished(async () => void (child.kill(), await exited));
  const output: string[] = [];
  child.stderr.on('data', (chunk) => output.push(String(chunk)));
  await expect
    .poll(() => {
      const socket = connect(port, '127.0.0.1');
      if (child.exitCode !== null) return output.join('');
      return once(socket, 'connect').then(() => (socket.destroy(), 'listening'));
    })
    .toBeTruthy();
  expect(child.exitCode, output.join('')).toBeNull();
  return output;
}

test.skipIf(!findProgram('nginx'))(
  'the example nginx tells lines apart, logs no key, and is honest in an outage',
  async () => {
    const GATEWAY = '127.0.0.9';
    const server = await startTestServer({
      settings: {
        TELECARE_TRUSTED_PROXIES: '127.0.0.1',
        TELECARE_GATEWAY_ADDRESSES: GATEWAY,
        TELECARE_GATEWAY_HEADER: 'X-MSISDN',
      },
    });
    let closing: Promise<void> | undefined;
    const stopServer = () => (closing ??= server.close());
    onTestFinished(stopServer);
    const folder = scratchFolder();
    const [port, plainPort, sourcePort] = [await freePort(), await freePort(), await freePort()];
    const certify =
      '-x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -subj /CN=care.operator.example';
    execFileSync('openssl', `req ${certify} -keyout key.pem -out fullchain.pem`.split(' '), {
      cwd: folder,
      stdio: 'pipe',
    });
    const site = readFileSync('deploy/nginx.conf', 'utf8')
      .replace(/listen \[::\].*/g, '')
      .replace('listen 80', `listen 127.0.0.1:${plainPort}`)
      .replace('listen 443', `listen 127.0.0.1:${port}`)
      .replace('127.0.0.1:8080', new URL(server.url).host)
      .replace(/\/etc\/ssl\/telecare|\/var\/log\/nginx/g, folder);
    const temporary = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
      (use) => `${use}_temp_path ${folder}/${use};`,
    );
    const main = `daemon off; pid ${folder}/pid; error_log stderr info; events {} http { ${temporary.join(' ')}\n${site} }`;
    writeFileSync(join(folder, 'nginx.conf'), main);
    const errorLog = await startProgram('nginx', ['-e', 'stderr', '-c', join(folder, 'nginx.conf')], port);

    async function ask(path: string, options = {}) {
      const tls = { ca: readFileSync(join(folder, 'fullchain.pem')), servername: 'care.operator.example' };
      const sent = request({ host: '127.0.0.1', port, path, agent: false, ...tls, ...options }).end();
      const [reply] = await once(sent, 'response');
      return {
        status: reply.statusCode,
        headers: reply.headers,
        body: JSON.parse((await text(reply)).replace(/^(<[^]*)?$/, '{}')),
      };
    }

    const [first, second] = ['+491713920011', '+491713920022'];
    const figures = { allowanceMb: 5000, resetDate: '2099-02-01' };
    await importRecords(server.admin, 'usage', [
      { number: first, usedMb: 1, ...figures },
      { number: second, usedMb: 2, ...figures },
    ]);
    const shared = { address: '127.0.0.5', expiresAt: '2099-01-01T00:00:00Z' };
    await server.admin.post('/mobile-sessions', {
      ...shared,
      number: first,
      portFrom: sourcePort,
      portTo: sourcePort,
    });
    await server.admin.post('/mobile-sessions', { ...shared, number: second, portFrom: 1, portTo: 1023 });
    const usedMb = async (options) => (await ask('/v1/usage', options)).body.usedMb;
    const claims = { 'x-forwarded-for': shared.address, 'x-forwarded-source-port': '80', 'x-msisdn': second };
    expect(await usedMb({ localAddress: shared.address, localPort: sourcePort, headers: claims })).toBe(1);
    expect(await usedMb({ localAddress: '127.0.0.6', headers: claims })).toBeUndefined();
    expect(await usedMb({ localAddress: GATEWAY, headers: { 'x-msisdn': second } })).toBe(2);
    for (const path of ['/admin/v1/checks', '/admin/v1/sign-in', '/staff', '/staff/customers'])
      expect((await ask(path, { localAddress: '127.0.0.6' })).status, path).toBe(403);
    expect(server.logs.join()).not.toContain('TELECARE_TRUSTED_PROXIES');

    const headers = { origin: 'capacitor://localhost' };
    const readable = { 'access-control-allow-origin': headers.origin };
    const upload = { method: 'POST', headers: { ...headers, 'content-length': 30e6 } };
    expect(await ask('/v1/reports', upload)).toMatchObject({
      status: 413,
      headers: readable,
      body: { code: 'too-large' },
    });
    await stopServer();
    expect(await ask('/v1/bills/1/pdf?key=the-secret', { headers })).toMatchObject({
      status: 502,
      headers: { ...readable, 'content-type': 'application/problem+json' },
      body: { code: 'busy' },
    });
    const asks = {
      'access-control-request-method': 'DELETE',
      'access-control-request-headers': 'authorization',
    };
    expect(await ask('/v1/session', { method: 'OPTIONS', headers: { ...headers, ...asks } })).toMatchObject({
      status: 204,
      headers: {
        ...readable,
        'access-control-allow-methods': 'DELETE',
        'access-control-allow-headers': 'authorization',
      },
    });
    const stranger = await ask('/v1/faqs', { headers: { origin: 'https://elsewhere.example' } });
    expect(stranger.headers).not.toHaveProperty('access-control-allow-origin');
    const accessLog = readFileSync(join(folder, 'telecare.log'), 'utf8');
    expect(accessLog).toContain('GET 502');
    expect(accessLog + errorLog.join('')).not.toContain('the-secret');
  },
);

test.skipIf(!POSTGRES_BIN || !findProgram('pgbouncer'))(
  'processes start under load through PgBouncer in transaction mode',
  async () => {
    const cluster = await startCluster();
    onTestFinished(cluster.close);
    const port = await freePort();
    const file = join(scratchFolder(), 'pgbouncer.ini');
    writeFileSync(
      file,
      `[databases]\npostgres = host=${cluster.folder} user=postgres\n[pgbouncer]\nlisten_addr = 127.0.0.1\nlisten_port = ${port}\n` +
        'unix_socket_dir =\nauth_type = any\npool_mode = transaction\ndefault_pool_size = 6\nserver_round_robin = 1\n',
    );
    await startProgram('pgbouncer', [file], port, unprivileged());
    const settings = { DATABASE_URL: `postgres://postgres@127.0.0.1:${port}/postgres` };
    const site = await startSmallOperator(20, { settings });
    onTestFinished(site.close);

    let isStarting = true;
    const statuses = new Set();
    const load = Array.from({ length: 4 }, async () => {
      while (isStarting) statuses.add((await site.get('/v1/payments')).status);
    });
    const others = await Promise.all([startServe({ settings }), startServe({ settings })]).finally(
      () => (isStarting = false),
    );
    for (const { kill } of others) onTestFinished(kill);
    await Promise.all(load);
    expect([...statuses]).toEqual([200]);
    expect(await importRecords(others[0].admin, 'bills', billsOf(20, '2026-02'))).toMatchObject({
      added: 20,
    });
    expect((await others[1].admin.fetch('/backups', { method: 'POST' })).status).toBe(200);
    expect((await site.pay()).status).toBe(200);

    const direct = new pg.Client(cluster.url);
    await direct.connect();
    const leaked = `select from pg_locks join pg_stat_activity using (pid) where locktype = 'advisory' and state = 'idle'`;
    expect((await direct.query(leaked).finally(() => direct.end())).rows).toEqual([]);
  },
);
