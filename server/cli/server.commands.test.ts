import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { afterAll, expect, test } from 'vitest';
import { callAt } from '../testing/call';
import { runTelecare, TELECARE } from '../testing/test-server';

const folder = mkdtempSync(join(tmpdir(), 'telecare-serve-'));
const data = join(folder, 'data');
afterAll(() => rmSync(folder, { recursive: true }));

test('serve names every wrong or missing setting, without repeating a secret', async () => {
  const { code, stderr } = await runTelecare(['serve', '--data', data], {
    TELECARE_ADMIN_TOKEN: 'hunter2',
    TELECARE_WEBHOOK_URL: 'http://hooks.example/in',
  });
  expect(code).toBe(1);
  expect(stderr).toMatch(/TELECARE_ADMIN_TOKEN: must have at least 16/);
  expect(stderr).toMatch(/TELECARE_WEBHOOK_URL: must use https/);
  expect(stderr).toMatch(/TELECARE_WEBHOOK_SECRET: must be set/);
  expect(stderr).not.toContain('hunter2');
});

test('a wrong operator file is refused with the place of the mistake', async () => {
  const file = join(folder, 'operator.json');
  writeFileSync(
    file,
    JSON.stringify({ ...JSON.parse(readFileSync('operator.json', 'utf8')), timeZone: 'Berlin' }),
  );
  const { code, stderr } = await runTelecare(['serve', '--data', data, '--operator', file]);
  expect(code).toBe(1);
  expect(stderr).toMatch(/Expected a time zone[^]*timeZone/);
});

test("a rehearsal serves no made-up content, has every stand-in, and refuses a live installation's settings", async () => {
  const args = ['rehearse', '--port', '0', '--data', join(folder, 'rehearsal')];
  const live = await runTelecare(args, { MOLLIE_API_KEY: 'live_secret' });
  expect([live.code, live.stderr]).toEqual([1, expect.stringContaining('Unset MOLLIE_API_KEY.')]);

  const child = spawn(process.execPath, [...TELECARE, ...args], { env: { PATH: process.env.PATH } });
  const exited = once(child, 'exit');
  let printed = '';
  child.stdout.on('data', (chunk) => (printed += chunk));
  try {
    await expect.poll(() => printed, { timeout: 80_000 }).toMatch(/TELECARE_ADMIN_TOKEN=\S+\n/);
    const [, url, token] = /TELECARE_URL=(\S+) TELECARE_ADMIN_TOKEN=(\S+)/.exec(printed);
    const { items } = (await callAt(url, 'GET', '/admin/v1/checks', { token })).body;
    expect(items).toContainEqual({ name: 'MOLLIE_API_KEY', result: 'ok' });
    expect(items.filter(({ result }) => result === 'failed')).toEqual([]);
    expect((await callAt(url, 'GET', '/admin/v1/records/customers', { token })).body.items).toEqual([]);
  } finally {
    child.kill('SIGTERM');
  }
  expect(await exited).toEqual([0, null]);
  expect((await runTelecare(['serve', ...args.slice(1)])).stderr).toMatch('"telecare rehearse"');
});

test('serve starts empty, stops cleanly on SIGTERM, and keeps the demo out of its folder', async () => {
  const env = { PATH: process.env.PATH, TELECARE_ADMIN_TOKEN: 'a-token-for-this-test' };
  const child = spawn(process.execPath, [...TELECARE, 'serve', '--port', '0', '--data', data], { env });
  const exited = once(child, 'exit');
  const logs: string[] = [];
  createInterface(child.stdout).on('line', (line) => logs.push(JSON.parse(line).msg));
  try {
    await expect.poll(() => logs.join('\n'), { timeout: 80_000 }).toMatch(/ready at http/);
    expect(logs).toContain('MOLLIE_API_KEY is not set: bills cannot be paid');
    const url = logs.join('\n').match(/ready at (\S+)/)[1];
    const body = { username: 'demo', password: 'demo-password' };
    expect((await callAt(url, 'POST', '/v1/session', { body })).status).toBe(401);
  } finally {
    child.kill('SIGTERM');
  }
  expect(await exited).toEqual([0, null]);
  expect((await runTelecare(['demo', '--data', data])).stderr).toMatch('holds the data of "telecare serve"');
});
