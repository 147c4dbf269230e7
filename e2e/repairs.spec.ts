import { addCustomer } from '../server/testing/test-customers';
import { expect, expectAccessible, expectNothingCutOff, test } from './support/fixtures';
import { button, dialog, field } from './support/screens';

test('a customer checks a line, reports it, books and moves an engineer, and then moves and cancels', async ({
  phone,
  page,
  demo,
  shot,
}) => {
  test.slow();
  demo.sandbox.provisioning.delayMs = 0;
  const customer = await addCustomer(demo.context, ['internet']);
  for (const day of [1, 2])
    await demo.admin.put(`/visit-slots/june-${day}`, {
      startsAt: `2099-06-0${day}T06:00:00Z`,
      endsAt: `2099-06-0${day}T10:00:00Z`,
      places: 1,
    });
  const line = `/account/connections/${customer.connections[0].id}`;
  await phone.launch(line, { as: customer });
  await page.getByRole('link', { name: 'Fix my connection' }).click();
  const fix = page.locator('app-fix-page');
  await expect(fix).toContainText('No known outage');
  await page.getByRole('button', { name: /^Test the line/ }).click();
  await expect(fix).toContainText('The signal on the line is weak');
  await page.getByRole('button', { name: /^Restart the router/ }).click();
  await button(dialog(page), 'Confirm').click();
  await expect(fix).toContainText(/Restart the router\s*Done/);
  await page.getByRole('switch', { name: /Check the cables/ }).click();
  await shot('fix');
  await button(fix, 'Report a fault on this connection').click();
  await fix.locator('textarea').fill('The router still blinks red.');
  await fix.locator('ion-button[type=submit]').click();

  await page.getByRole('link', { name: "Engineer's visit" }).click();
  const [report] = await demo.admin.all(`/reports?username=${customer.username}`);
  expect(report.subject.tried.join('\n')).toMatch(
    /No known outage[^]*line is weak[^]*Restart the router[^]*Check the cables: Done/,
  );
  const visit = page.locator('app-visit-page');
  for (const day of [/\b1 Jun/, /\b2 Jun/]) {
    await visit.getByRole('button', { name: day }).click();
    await button(dialog(page), 'Book').click();
    await expect(visit.getByRole('heading', { name: day })).toBeVisible();
  }
  await shot('visit');
  const lastFile = () => {
    const written = phone.calls('Filesystem.writeFile').findLast(({ path }) => path.startsWith('received/'));
    return Buffer.from(written?.data ?? '', 'base64').toString();
  };
  await button(visit, 'Add to calendar').click();
  await expect.poll(lastFile).toMatch(/SEQUENCE:2[^]*DTSTART:20990602T060000Z/);

  await phone.restart(line);
  await page.getByRole('link', { name: 'Move or cancel' }).click();
  await page.getByRole('button', { name: /Move to a new address/ }).click();
  await field(page, 'New street and number').fill('Neuer Weg 2');
  await field(page, 'Postcode').fill('20095');
  await field(page, 'Town').fill('Hamburg');
  await page.getByLabel('Moving day').fill(`${new Date().getFullYear() + 1}-06-01`);
  await shot('move');
  await expectAccessible(page);
  await expectNothingCutOff(page);
  await button(page, 'Request the move').click();
  await page.getByRole('button', { name: /Cancel this contract/ }).click();
  await button(page, 'Cancel the contract now').click();
  await expect(page.locator('app-request-receipt')).toContainText([
    /Cancellation of.*received on.*Takes effect on/,
    /Move of.*Neuer Weg 2, 20095 Hamburg/,
  ]);
  await shot('contract');
  await button(page, 'Save a copy').first().click();
  await expect.poll(lastFile).toMatch(/Cancellation of[^]*received on/);

  await phone.setNetwork('offline');
  await phone.restart(`${line}/fix`);
  await expect(fix).toContainText(/Not checked.*Check the cables/);
});
