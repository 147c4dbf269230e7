import { importRecords } from '../server/cli/import-client';
import { expect, expectAccessible, expectNothingCutOff, test } from './support/fixtures';

const GUIDANCE = 'Turn off Wi-Fi and use mobile data to check usage';
const NOW = new Date('2026-11-11T00:00:00+01:00');
let lines = 0;

/** Gives the customer's line these figures, and an address of its own on the mobile network. */
async function putOnNetwork(demo, customer, figures) {
  const { number } = customer.connections[0];
  const address = `127.5.0.${++lines}`;
  await importRecords(demo.admin, 'usage', [
    { number, resetDate: '2026-12-01', measuredAt: NOW, ...figures },
  ]);
  await demo.admin.post('/mobile-sessions', { number, address, expiresAt: '2099-01-01T00:00:00Z' });
  return address;
}

test(
  'Acceptance check 10: Data usage off-network',
  { tag: '@phones' },
  async ({ phone, page, demo, customer, network, shot }) => {
    // As on another phone's hotspot, the server would know this address.
    network.address = await putOnNetwork(demo, customer, { usedMb: 450, allowanceMb: 900 });
    await phone.setNetwork('online', 'wifi');
    await phone.launch('/more', { now: NOW });
    await page.getByRole('link', { name: /Data usage/ }).click();
    await expect(page.getByRole('heading', { name: GUIDANCE })).toBeVisible();
    expect(network.requests).not.toContain('GET /v1/usage');
    await shot('usage-guidance');

    await phone.setNetwork('online', 'cellular');
    await expect(page.getByText('450 / 900 MB used')).toBeVisible();
    await expect(page.getByRole('progressbar', { name: 'Allowance used' })).toHaveAttribute(
      'aria-valuenow',
      '50',
    );
    await expect(page.getByText('Runs out on 21 Nov')).toBeVisible();
    await expect(page.getByText('1 December 2026')).toBeVisible();
    await expect(page.getByText('As of 11 Nov, 00:00')).toBeVisible();
    await shot('usage');

    await phone.setNetwork('online', 'wifi');
    await expect(page.getByRole('heading', { name: GUIDANCE })).toBeVisible();
  },
);

test(
  "in a browser the server's answer decides",
  { tag: '@web' },
  async ({ device, page, demo, customer, network, shot }) => {
    network.address = '127.5.255.1';
    await device.launch('/more/usage', { now: NOW });
    await expect(page.getByRole('heading', { name: GUIDANCE })).toBeVisible();

    network.address = await putOnNetwork(demo, customer, { usedMb: 650, allowanceMb: 500 });
    await page.getByRole('button', { name: 'Check again' }).click();
    await expect(page.getByText('150 MB over')).toBeVisible();
    await expect(page.getByRole('progressbar', { name: 'Allowance used' })).toHaveAttribute(
      'aria-valuenow',
      '100',
    );
    await shot('usage-over');
    await expectAccessible(page);
    await expectNothingCutOff(page);
  },
);

test('a signed-in customer sees their own line on Wi-Fi', async ({ phone, page, demo, customer, shot }) => {
  await putOnNetwork(demo, customer, { usedMb: 161_240 });
  await phone.setNetwork('online', 'wifi');
  await phone.launch('/more/usage', { as: customer, now: NOW });
  const line = page.getByRole('link', { name: /Test mobile plan.*161.240 MB used, unlimited/ });
  const guidance = page.getByRole('heading', { name: GUIDANCE });
  await expect(guidance).toBeVisible();
  expect((await line.boundingBox())!.y).toBeLessThan((await guidance.boundingBox())!.y);
  await shot('usage-own-lines');
  await line.click();
  await expect(page.getByText('Unlimited data')).toBeVisible();
  await expect(page.locator('app-usage-gauge').getByText(/161.240 MB/)).toBeVisible();
  await shot('connection');
  await expectAccessible(page);
  await expectNothingCutOff(page);
});

test('a known line without figures is not told to turn off Wi-Fi', async ({
  phone,
  page,
  demo,
  customer,
  network,
}) => {
  network.address = `127.5.1.${++lines}`;
  const session = { number: customer.connections[0].number, address: network.address };
  await demo.admin.post('/mobile-sessions', { ...session, expiresAt: '2099-01-01T00:00:00Z' });
  await phone.setNetwork('online', 'cellular');
  await phone.launch('/more/usage');
  await expect(page.getByRole('heading', { name: 'We have no data usage for this line yet.' })).toBeVisible();
  await expect(page.getByText(GUIDANCE)).toBeHidden();
});

test('the overview shows data above the bills, also when it is overrun', async ({
  phone,
  page,
  demo,
  customer,
}) => {
  await putOnNetwork(demo, customer, { usedMb: 650, allowanceMb: 500 });
  await phone.launch('/account', { as: customer, now: NOW });
  await page
    .locator('app-data-left')
    .getByRole('link', { name: /150 MB over your allowance.*until 1 Dec/ })
    .click();
  await expect(page.getByText('650 / 500 MB used')).toBeVisible();
});
