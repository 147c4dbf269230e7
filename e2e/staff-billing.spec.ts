import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { importFile } from '../server/cli/import-client';
import { callAt } from '../server/testing/call';
import { expect, expectAccessible, expectLoaded, test } from './support/desk';

async function choose(page: Page, list: string, option: string) {
  await page.locator('ion-select', { has: page.getByRole('button', { name: list }) }).click();
  await page.getByRole('radio', { name: option, exact: true }).click();
  await expect(page.locator('ion-popover')).toHaveCount(0);
}

async function confirm(page: Page, button: string, reason: string) {
  await page.locator('staff-dialog').getByRole('textbox').fill(reason);
  await page.locator('staff-dialog').getByRole('button', { name: button }).click();
  await expect(page.locator('ion-modal')).toHaveCount(0);
}

async function downloaded(page: Page, button: string) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: button, exact: true }).click();
  return readFile(await (await download).path(), 'utf8');
}

test(
  "billing staff import another system's file, and then look after the money",
  { tag: '@web' },
  async ({ openDesk, demo, customer }) => {
    test.slow();
    const { username } = customer;
    const { page, shot, member } = await openDesk('billing', { path: 'imports' });
    const button = (name: string) => page.getByRole('button', { name, exact: true });
    const tab = (name: string) => page.locator('ion-segment-button', { hasText: name }).click();
    const section = (name: string) => page.getByRole('link', { name, exact: true }).click();
    const bill = `=1+${username}`;
    const file = [
      'Beleg-Kennung;Teilnehmer-Kennung;period;dueDate;description;amount;Sachbearb.',
      `${bill};${username};2026-11;20.11.2026;Glasfaser 300;39,99;KM`,
      `${bill};${username};2026-11;20.11.2026;<b>Router</b>;4,00;KM`,
      'X-2;nobody-we-know;2026-11;20.11.2026;Glasfaser 100;29,99;KM',
    ].join('\n');
    const bills = async () => (await member.api.get(`/customers/${username}/bills`)).items;

    await test.step('drops a file, matches its columns, and saves that for the command', async () => {
      await expectLoaded(page);
      const dataTransfer = await page.evaluateHandle((text) => {
        const transfer = new DataTransfer();
        transfer.items.add(new File([text], 'Faktura November.csv'));
        return transfer;
      }, file);
      await page.getByText('Drop a file here').dispatchEvent('drop', { dataTransfer });
      await choose(page, 'Content', 'Bills');
      await expect(page.getByRole('cell', { name: '<b>Router</b>' })).toBeVisible();
      await expect(page.getByText('bill is missing')).toBeVisible();
      await choose(page, 'Read Beleg-Kennung as', 'bill');
      await choose(page, 'Read Teilnehmer-Kennung as', 'username');
      await choose(page, 'Read Sachbearb. as', 'Ignore');
      await expect(page.getByText('6 of 7 matched')).toBeVisible();
      await button('Save as a preset').click();
      await confirm(page, 'Save', username);
      const options = { preset: username, dryRun: true, skipInvalid: true };
      expect(await importFile(demo.admin, 'bills', file, options)).toMatchObject({
        added: 1,
        rejectedCount: 1,
      });
    });

    await test.step('reads the dry run, and publishes without the rejected row', async () => {
      await button('Dry run').click();
      await expect(page.getByRole('row', { name: /4 Rejected.*nobody-we-know/ })).toBeVisible();
      await expect(button('Publish')).toBeDisabled();
      expect(await downloaded(page, 'Download as CSV')).toMatch(/\n4,rejected,.*nobody-we-know/);
      await page.getByText('Skip rejected rows').click();
      await button('Dry run').click();
      await expect(page.getByText('The file would be taken.')).toBeVisible();
      await shot('imports-dry-run');
      await page.getByText('Formats, fixed values and meanings').click();
      await expectAccessible(page);
      expect(await bills()).toEqual([]);
      await button('Publish').click();
      await expect(page.getByText('The file is published.')).toBeVisible();
      await shot('imports-published');
      expect(await bills()).toMatchObject([{ number: bill, amount: '43.99' }]);
    });

    await test.step('undoes it, and publishes it again from the preset', async () => {
      const row = page.getByRole('row', { name: member.name });
      await row.getByRole('button', { name: 'Undo' }).click();
      await confirm(page, 'Undo', 'The wrong month');
      await expect(row).toContainText('Undone');
      expect(await bills()).toEqual([]);

      await page.reload();
      const buffer = Buffer.from(file.replace(/\nX-2.*/, ''));
      await page
        .locator('input[type=file]')
        .setInputFiles({ name: 'bills.csv', mimeType: 'text/csv', buffer });
      await choose(page, 'Preset', username);
      await expect(page.getByText('6 of 7 matched')).toBeVisible();
      await button('Dry run').click();
      await button('Publish').click();
      await expect(page.getByText('The file is published.')).toBeVisible();
    });

    await test.step('follows a long dry run, with a value for a column that the file lacks', async () => {
      const rows = Array.from(
        { length: 10_000 },
        (_, index) => `T-${index},${index < 1200 ? 'nobody' : username},1.00`,
      );
      const buffer = Buffer.from(['reference,username,amount', ...rows].join('\n'));
      await page
        .locator('input[type=file]')
        .setInputFiles({ name: 'payments.csv', mimeType: 'text/csv', buffer });
      await expect(page.getByText('date is missing')).toBeVisible();
      await page.getByText('Formats, fixed values and meanings').click();
      await page.getByRole('textbox', { name: 'Values for rows that lack one' }).fill('date=2026-11-02');
      await page.keyboard.press('Tab');
      await expect(page.getByText('date is missing')).toBeHidden();
      await shot('imports-formats');
      await button('Dry run').click();
      await expect(page.getByText('The first 1,000 of 1,200 rejected rows')).toBeVisible({ timeout: 60_000 });
      await page.getByText('Skip rejected rows').click();
      await page.route('**/imports/payments?*', (route) =>
        route.fulfill({
          contentType: 'application/x-ndjson',
          body: '{"progress":{"step":"reading","read":0.5}}\n',
        }),
      );
      await button('Dry run').click();
      await expect(page.getByText('The file did not get through.')).toBeVisible();
      await expect(button('Publish')).toBeDisabled();
    });

    const [{ id: billId }] = await bills();
    const { body: payment } = await callAt(demo.url, 'POST', `/v1/bills/${billId}/payments`, {
      token: customer.token,
      body: {},
    });
    await demo.sandbox.mollie.setStatus(payment.providerPaymentId, 'paid');

    await test.step('finds a chargeback whose webhook was lost, and follows Mollie', async () => {
      demo.sandbox.mollie.webhooks.fate = 'drop';
      await demo.sandbox.mollie
        .chargeBack(payment.providerPaymentId)
        .finally(() => demo.sandbox.mollie.heal());
      await section('Money and orders');
      await tab('Reconciliation');
      await button('Compare with Mollie').click();
      const finding = page.getByRole('row', { name: payment.providerPaymentId });
      await expect(finding).toContainText('Differs');
      await shot('reconciliation-findings');
      await expectAccessible(page);
      await button('Follow Mollie').click();
      await confirm(page, 'Follow Mollie', 'Month end');
      await expect(finding).toContainText('Fixed');
      expect(await bills()).toMatchObject([{ owed: '43.99' }]);
    });

    await test.step('exports payments, in which a formula stays text', async () => {
      await tab('Exports');
      const csv = await downloaded(page, 'Download');
      expect(csv).toContain(`${payment.providerPaymentId},'${bill},`);
      expect(csv).toContain(',EUR,-43.99,');
    });

    await test.step("dismisses the demo's bill for review", async () => {
      await tab('Bills for review');
      const review = page.getByRole('row', { name: 'r.zielinski' });
      await review.getByRole('button', { name: 'Dismiss' }).click();
      await confirm(page, 'Dismiss', 'The credit pays the next bill');
      await expect(review).toHaveCount(0);
    });

    await test.step('fails an order that provisioning never answered', async () => {
      const { provisioning } = demo.sandbox;
      const { decide } = provisioning;
      provisioning.decide = () => undefined;
      const call = async (method: string, path: string, body?: object) =>
        (await callAt(demo.url, method, path, { token: customer.token, body })).body;
      const service = (await call('GET', '/v1/services')).items.find(({ name }) => name === 'Second SIM');
      await call('POST', `/v1/services/${service.id}/activation`, { monthlyPrice: service.monthlyPrice });
      await expect
        .poll(() => [...provisioning.orders.values()].some((order) => order.username === username))
        .toBe(true);
      provisioning.decide = decide;

      await tab('Stuck orders');
      await choose(page, 'Waiting for at least', 'Any time');
      const order = page.getByRole('row', { name: username });
      await expect(order).toContainText('Add Second SIM');
      await shot('stuck-order');
      await order.getByRole('button', { name: 'Mark failed' }).click();
      await confirm(page, 'Mark failed', 'We have run out of eSIMs.');
      await expect(order).toHaveCount(0);
      expect(JSON.stringify(await call('GET', `/v1/services/${service.id}`))).toContain(
        'We have run out of eSIMs.',
      );
      await expect(page.getByText('Undelivered events')).toHaveCount(0);
    });

    await test.step('sees the money in the overview, and nothing of the other roles', async () => {
      await section('Overview');
      await expect(page.getByRole('heading', { level: 2 })).toHaveText([
        'Accounts in use',
        'Money collected',
      ]);
      await expect(page.getByRole('table', { name: 'Money collected' })).toContainText('Collected €64.99');
    });
  },
);

test(
  'an admin sends an event again that the back office refused',
  { tag: '@web' },
  async ({ openDesk, demo, customer }) => {
    const { backOffice } = demo.sandbox;
    backOffice.refuse = () => 503;
    try {
      const body = { kind: 'other', topic: 'A question', description: 'May I keep my number?' };
      await callAt(demo.url, 'POST', '/v1/reports', { token: customer.token, body });
      const lastError = async () =>
        (await demo.admin.all('/events?undelivered=true')).find(
          ({ data }) => data.username === customer.username,
        )?.lastError;
      await expect.poll(lastError).toContain('503');
      const { page, shot } = await openDesk('admin', { path: 'money?tab=events' });
      const event = page.getByRole('row').filter({ hasText: customer.username });
      await expect(event).toContainText('503');
      await shot('undelivered-event');
      await expectAccessible(page);
      await event.getByRole('button', { name: 'Send again' }).click();
      await expect(page.getByText('It is on its way again.')).toBeVisible();
      backOffice.refuse = () => undefined;
      await expect(event).toHaveCount(0, { timeout: 60_000 });
    } finally {
      backOffice.refuse = () => undefined;
    }
  },
);
