import { importRecords } from '../server/cli/import-client';
import { addBill } from '../server/testing/test-bills';
import { callAt } from '../server/testing/call';
import { expect, expectAccessible, expectLoaded, test } from './support/desk';
import { expectNothingCutOff } from './support/fixtures';
import { button, field } from './support/screens';

const MARKUP = '<img src=x onerror="document.title=1"><script>document.title=1</script>';

const write = async (demo, { token }, description) =>
  (
    await callAt(demo.url, 'POST', '/v1/reports', {
      token,
      body: { kind: 'other', topic: 'My November bill', description },
    })
  ).body;

test('an agent finds a caller, verifies them, explains a bill, refunds and answers, and their app shows each step', async ({
  openDesk,
  demo,
  customer,
  phone,
  page: app,
  shot,
}) => {
  test.slow();
  await importRecords(demo.admin, 'customers', [{ username: customer.username, name: 'Henriette Großmann' }]);
  const plan = { description: 'Mobile M', amount: 2499 };
  await addBill(demo.context, customer, { period: '2026-10', lines: [plan], paidElsewhere: 2499 });
  const bill = await addBill(demo.context, customer, {
    period: '2026-11',
    lines: [plan, { description: 'Data pass', amount: 500 }],
  });
  const { body: payment } = await callAt(demo.url, 'POST', `/v1/bills/${bill.id}/payments`, {
    token: customer.token,
    body: {},
  });
  await demo.sandbox.mollie.setStatus(payment.providerPaymentId, 'paid');
  const report = await write(demo, customer, `Why is it more this month? ${MARKUP}`);
  await phone.launch('/more/contact', { as: customer });
  const desk = await openDesk('agent', { path: 'conversations' });
  const { page } = desk;

  await test.step('finds them by a misspelt name, with the keyboard alone', async () => {
    await expectLoaded(page);
    await page.keyboard.press('/');
    await page.keyboard.type('grosman henriete');
    await expect(page.getByRole('option', { name: /Henriette Großmann Similar name/ })).toBeVisible();
    await desk.shot('search');
    await expectAccessible(page);
    await page.keyboard.press('Enter');
    await expect(page.getByRole('heading', { name: 'Henriette Großmann' })).toBeVisible();
    await expect(button(page, 'Erase')).toHaveCount(0);
  });

  await test.step('verifies them', async () => {
    await button(page, 'Prompt in their app').click();
    const number = await page.locator('.say strong').innerText();
    await desk.shot('verifying');
    await app.getByRole('link', { name: /Confirm your call/ }).click();
    await field(app, 'Number from our agent').fill(number);
    await shot('verify');
    await expectAccessible(app);
    await expectNothingCutOff(app);
    await button(app, "Yes, it's me").click();
    await expect(app.getByText('Our agent now sees that it is you.')).toBeVisible();
    await shot('verified');
    await expect(page.getByText('Verified', { exact: true })).toBeVisible();
  });

  await test.step('explains the bill in the words that they see', async () => {
    await phone.restart(`/account/bills/${bill.id}`);
    for (const sentence of ['€5.00 more than in October 2026', '“Data pass” is new on this bill.'])
      for (const screen of [app, page]) await expect(screen.getByText(sentence)).toBeVisible();
  });

  await test.step('refunds €5', async () => {
    await page.getByRole('tab', { name: 'Payments in the app' }).click({ force: true });
    await button(page, 'Refund').click();
    await page.getByRole('textbox', { name: 'Amount' }).fill('26');
    await page.getByRole('textbox', { name: 'Reason' }).fill('Data pass bought by mistake');
    await page.keyboard.press('Enter');
    await expect(page.getByText('Your role may refund up to €25.00 of one payment.')).toBeVisible();
    await page.getByRole('textbox', { name: 'Amount' }).fill('5');
    await expect(page.getByText('€5.00 goes back to Henriette Großmann')).toBeVisible();
    await desk.shot('refund');
    await expectAccessible(page);
    await page.keyboard.press('Enter');
    await expect(page.getByRole('list', { name: 'Timeline' })).toContainText('Data pass bought by mistake');
    await desk.shot('refunded');
    await phone.restart(`/account/payments/${payment.id}`);
    await expect(app.getByText('€5.00').first()).toBeVisible();
    await expect(app.getByText('Refunded').first()).toBeVisible();
  });

  await test.step('answers their message', async () => {
    await page.getByRole('link', { name: /My November bill/ }).click();
    await expect(page.getByRole('log')).toContainText(MARKUP);
    await page
      .getByRole('textbox', { name: 'Reply to Henriette Großmann' })
      .fill('The data pass is refunded.');
    await page.keyboard.press('Control+Enter');
    await expect(page.getByRole('log')).toContainText('The data pass is refunded.');
    await expect(page).toHaveTitle(/^Conversations/);
    await phone.restart(`/help/status/reports/${report.id}`);
    await expect(app.getByText('The data pass is refunded.')).toBeVisible();
    await callAt(demo.url, 'POST', `/v1/reports/${report.id}/messages`, {
      token: customer.token,
      body: { body: 'Thank you!' },
    });
    await expect(page.getByRole('log')).toContainText('Thank you!');
  });

  const log = await demo.admin.all(`/audit-log?username=${customer.username}&memberId=${desk.member.id}`);
  expect(log).toContainEqual(
    expect.objectContaining({
      tokenName: desk.member.name,
      path: `/admin/v1/customers/${customer.username}/summary`,
    }),
  );
  const erasure = await callAt(demo.url, 'POST', `/admin/v1/customers/${customer.username}/erasure`, {
    token: desk.member.token,
  });
  expect(erasure.status).toBe(403);

  const editor = await openDesk('editor', { path: `customers/${customer.username}` });
  await expect(editor.page.getByText('your role does not open it')).toBeVisible();
  await expect(editor.member.api.get(`/customers/${customer.username}/summary`)).rejects.toThrow(
    'Your role does not allow this.',
  );
});

test(
  'two agents in one conversation are warned, and share notes and saved replies',
  { tag: '@web' },
  async ({ openDesk, demo, customer }) => {
    const { id } = await write(demo, customer, 'When is my engineer coming?');
    const [one, other] = [
      await openDesk('agent', { path: `conversations/${id}` }),
      await openDesk('agent', { path: `conversations/${id}` }),
    ];
    const { page } = one;
    await button(page, 'Saved replies').click();
    await button(page, 'New saved reply').click();
    await page.getByRole('textbox', { name: 'Title' }).fill('Engineer visit');
    await page.getByRole('textbox', { name: 'Text' }).fill('Hello {name}, which day suits you? {me}');
    await button(page, 'Save').click();
    await expect(page.locator('ion-modal')).toHaveCount(1);
    await page.getByRole('textbox', { name: 'Filter' }).fill('enginer visit');
    await expect(page.getByText('Engineer visit')).toBeVisible();
    await one.shot('saved-replies');
    await page.getByRole('textbox', { name: 'Filter' }).press('Enter');
    const reply = page.getByRole('textbox', { name: /^Reply to/ });
    const filled = `Hello ${customer.name}, which day suits you? ${one.member.name}`;
    await expect(reply).toHaveValue(filled);

    await expect(other.page.getByText(`${one.member.name} is writing an answer to this.`)).toBeVisible();
    await other.page.getByRole('tab', { name: 'Internal note' }).click({ force: true });
    await other.page.getByRole('textbox', { name: /^Note/ }).fill('Tuesday is full.');
    await button(other.page, 'Add the note').click();
    await expect(page.getByRole('log')).toContainText('Tuesday is full.');

    // The draft waits while the agent looks at the customer.
    await page.getByRole('link', { name: customer.name, exact: true }).click();
    await expect(page.getByRole('heading', { name: customer.name })).toBeVisible();
    await page.goBack();
    await expect(reply).toHaveValue(filled);
    await page.locator('input[type=file]').setInputFiles('docs/screens.png');
    await button(page, 'Send').click();
    await expect(reply).toHaveValue('');
    await expect(other.page.getByRole('log').locator('img')).toBeVisible();
    await other.shot('thread');
    await expectAccessible(other.page);
    expect((await demo.admin.get(`/reports/${id}`)).assignee).toBe(one.member.name);
    await button(other.page, 'Take it').click();
    await other.page.getByRole('tab', { name: 'Mine' }).click({ force: true });
    await expect(other.page.getByRole('region', { name: 'Queues' }).getByRole('link')).toHaveCount(1);
    await expect(other.page.getByRole('log')).toBeVisible();
  },
);

test(
  "an admin's actions show their effect, and never overwrite a colleague's change",
  { tag: '@web' },
  async ({ openDesk, demo, customer }) => {
    await addBill(demo.context, customer, { amount: 2000 });
    const { page, shot } = await openDesk('admin', { path: `customers/${customer.username}` });
    const giveReason = async (reason: string) => {
      await page.getByRole('textbox', { name: 'Reason' }).fill(reason);
      await page.keyboard.press('Enter');
    };
    const act = async (action: string) => {
      await button(page, action).click();
      await giveReason(`Asked for: ${action}`);
      await expect(page.getByRole('dialog')).toHaveCount(0);
    };

    await button(page, 'Correct details').click();
    await page.getByRole('textbox', { name: 'Town' }).fill('Lübeck');
    await demo.admin.send('PATCH', `/customers/${customer.username}`, { city: 'Kiel', postcode: '24103' });
    await giveReason('Moved');
    await expect(page.getByText('Someone else changed this')).toBeVisible();
    await expect(page.getByText('Town: Kiel → Lübeck')).toBeVisible();
    await shot('overtaken');
    await button(page, 'Save').click();
    await expect(page.getByText('24103 Lübeck')).toBeVisible();

    await button(page, 'Record a payment').click();
    await page.getByRole('textbox', { name: 'Amount' }).fill('25,00');
    await page.getByRole('textbox', { name: 'Reference' }).fill(`CASH-${customer.id}`);
    await expect(page.getByText('€5.00 becomes credit.')).toBeVisible();
    await shot('record-payment');
    await giveReason('Paid in the shop');
    await expect(page.getByRole('region', { name: 'Due' })).toContainText('Credit €5.00');

    for (const action of ['Send an invitation', 'Suspend', 'End the suspension', 'End sessions'])
      await act(action);
    await expect(page.getByText('Not signed in anywhere.')).toBeVisible();
    const download = page.waitForEvent('download');
    await act('Export');
    expect((await download).suggestedFilename()).toBe(`${customer.username}.json`);
    await expect(page.getByRole('list', { name: 'Timeline' })).toContainText('Asked for: Suspend');

    await act('Erase');
    await expect(page.getByText(`The bills are kept as erased-${customer.id}`)).toBeVisible();
    await expect(page.getByText(customer.name)).toHaveCount(0);
  },
);
