import { expect, expectAccessible, expectNothingCutOff, test } from './support/fixtures';

// The other browser tests trust these fixtures and checks.

test(
  'a launch can start signed in and in German',
  { tag: '@everywhere' },
  async ({ device, page, customer }) => {
    await device.launch('/account', { as: customer, language: 'de' });
    await expect(page.getByRole('tab', { name: 'Konto' })).toHaveAttribute('aria-selected', 'true');
    await expect.poll(() => device.network.requests).toContain('GET /v1/session');
  },
);

test('the checks pass a sound screen, and see faults that are put into it', async ({ device, page }) => {
  await device.launch('/more');
  const add = (html) =>
    page
      .locator('ion-content')
      .last()
      .evaluate((it, html) => it.insertAdjacentHTML('afterbegin', html), html);
  await expectNothingCutOff(page);

  await add('<p style="color: #111">Lost in the dark</p>');
  await expect(expectAccessible(page)).rejects.toThrow(/dark theme.*Lost in the dark/s);
  await add('<p style="white-space: nowrap">Far too wide for a narrow phone</p>');
  await expect(expectNothingCutOff(page, { timeout: 2000 })).rejects.toThrow('Far too wide');
});
