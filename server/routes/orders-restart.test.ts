import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { importRecords } from '../cli/import-client';
import { startTestServer } from '../testing/test-server';

test('an order whose webhook was not delivered before a restart is made once, and carried out', async () => {
  const dataDir = await mkdtemp(join(tmpdir(), 'telecare-orders-'));
  let server = await startTestServer({ dataDir });
  onTestFinished(async () => {
    await server.close();
    await rm(dataDir, { recursive: true });
  });
  server.sandbox.backOffice.refuse = () => 503;
  const monthlyPrice = '9.00';
  await importRecords(server.admin, 'services', [
    { code: 'DATA', kind: 'mobile', name: 'Data', description: 'Made up', monthlyPrice },
  ]);
  const { token } = await server.addCustomer();
  const [{ id }] = (await server.call('GET', '/v1/services', { token })).body.items;
  const request = { token, body: { monthlyPrice }, headers: { 'idempotency-key': 'one tap' } };
  const activate = async () =>
    (await server.call('POST', `/v1/services/${id}/activation`, request)).body.state;
  expect(await activate()).toBe('pending');

  await server.close();
  server = await startTestServer({ dataDir });
  server.sandbox.provisioning.delayMs = 0;
  await expect.poll(activate, { timeout: 45_000, interval: 250 }).toBe('active');
  expect(await server.admin.all('/orders')).toHaveLength(1);
}, 120_000);
