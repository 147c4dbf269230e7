import { readFileSync } from 'node:fs';
import { expect, test } from './support/fixtures';
import { segment } from './support/screens';

// What 1.0.0 left on an Android phone, for a made-up customer. It must open whole in every later release.
const stored = JSON.parse(readFileSync('e2e/fixtures/1.0.0/phone.json', 'utf8'));

test('what 1.0.0 stored on a phone opens whole, with no network', async ({ phone, page }) => {
  for (const part of ['preferences', 'secureStorage']) {
    for (const [key, value] of Object.entries(stored[part])) phone[part].values.set(key, value);
  }
  for (const [file, data] of Object.entries<string>(stored.files)) {
    const [directory, ...path] = file.split('/');
    phone.filesystem.methods.writeFile({
      directory,
      path: path.join('/'),
      data,
      encoding: 'utf8',
      recursive: true,
    });
  }
  phone.localNotifications.exactAlarms.allowed = true;
  await phone.setNetwork('offline');
  await phone.launch('/account', { now: new Date(stored.storedAt) });
  const field = (name) => page.getByRole('textbox', { name, exact: true });

  await expect(page.getByRole('link', { name: /October 2026/ })).toContainText('61.18');
  await expect
    .poll(() => phone.calls('LocalNotifications.schedule'))
    .toMatchObject([{ notifications: [{ title: 'Kept film' }] }]);

  await phone.restart('/tv');
  await segment(page, 'Favourites').click();
  await expect(page.getByRole('link', { name: /Kept TV/ })).toBeVisible();

  await phone.restart('/more/settings');
  await expect(page.getByRole('switch', { name: /Offers/ })).toBeChecked();
  await expect(page.getByRole('textbox', { name: /username/i })).toHaveValue('kept@fibre');

  await phone.restart('/more/news');
  await expect(page.getByRole('link', { name: 'Kept news' })).not.toContainText('Unread');

  await phone.restart('/help/forum/new');
  await expect(field('Message')).toHaveValue('Made-up words, not yet posted.');

  await phone.restart('/help/status/reports');
  await expect(page.getByText('A made-up fault, not yet sent.')).toBeVisible();

  await phone.restart(stored.mailDraftPath);
  await expect(field('Message')).toHaveValue('Made-up mail, not yet sent.');
  await expect(page.getByText('kept.txt').first()).toBeVisible();
});
