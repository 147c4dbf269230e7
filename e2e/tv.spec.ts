import { DAY } from '../server/utils/durations';
import { expect, expectAccessible, expectNothingCutOff, test } from './support/fixtures';
import { segment } from './support/screens';

const THREE = ['Meridian One', 'Meridian Two', 'Kanal Nord'];

const show = (page, view: string) => segment(page, view).click();
const favouritesOf = (page) => page.getByRole('list', { name: 'Favourites' }).getByRole('listitem');
const expectOrder = (page, names: string[]) =>
  expect(favouritesOf(page)).toContainText(names.map((name) => new RegExp(name)));
const filesOf = (phone) => [...phone.filesystem.files.keys()].filter((name) => name.includes('tv-'));

async function star(page, ...names: string[]) {
  for (const name of names) {
    const button = page.getByRole('button', { name: `Favourite: ${name}` });
    await button.click();
    await expect(button).toHaveAttribute('aria-pressed', 'true');
  }
}

async function drag(page, from, by: { x: number; y: number }) {
  await from.hover();
  const box = await from.boundingBox();
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  await page.mouse.down();
  await page.mouse.move(x + by.x, y + by.y, { steps: 12 });
  // Ionic reads the pointer once a frame.
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
  await page.mouse.up();
}

test('Acceptance check 6: Favourites order', { tag: '@phones' }, async ({ phone, page }) => {
  await phone.launch('/tv');
  await show(page, 'Favourites');
  await expect(page.getByText('Star channels or movies to add them here')).toBeVisible();
  await show(page, 'Channels');
  await star(page, ...THREE);
  await show(page, 'Favourites');
  await expectOrder(page, THREE);

  const { height } = (await favouritesOf(page).first().boundingBox())!;
  await drag(page, page.locator('ion-reorder').last(), { x: 0, y: -2.2 * height });
  const order = ['Kanal Nord', 'Meridian One', 'Meridian Two'];
  await expectOrder(page, order);
  await expect
    .poll(() => JSON.parse(phone.preferences.values.get('device.favourites')!).value)
    .toMatchObject(order.map((name, favOrder) => ({ name, favOrder })));

  await phone.restart('/tv');
  await show(page, 'Favourites');
  await expectOrder(page, order);
});

test('favourites can be swiped away, brought back, and arranged by keyboard', async ({
  phone,
  page,
  shot,
}) => {
  await phone.launch('/tv');
  await star(page, 'Meridian One', 'Meridian Two');
  await show(page, 'Pay-per-view');
  await star(page, 'Neon Harbour');
  await show(page, 'Favourites');
  await expectOrder(page, ['Meridian One', 'Meridian Two', 'Neon Harbour']);
  await shot('tv-favourites');
  await expectAccessible(page);
  await expectNothingCutOff(page);

  await drag(page, favouritesOf(page).first(), { x: -100, y: 0 });
  await shot('tv-favourites-swiped');
  await favouritesOf(page).first().getByRole('button', { name: 'Remove' }).click();
  await expect(favouritesOf(page)).toHaveCount(2);
  await page.getByRole('button', { name: 'Undo' }).click();
  await expectOrder(page, ['Meridian One', 'Meridian Two', 'Neon Harbour']);

  await page.getByRole('button', { name: 'Edit' }).click();
  const down = page.getByRole('button', { name: 'Move Meridian One down' });
  await down.press('Enter');
  await expectOrder(page, ['Meridian Two', 'Meridian One', 'Neon Harbour']);
  await expect(down).toBeFocused();
  await shot('tv-favourites-edit');
  await expectAccessible(page);
  await expectNothingCutOff(page);
  await page.getByRole('button', { name: 'Remove Meridian Two' }).dblclick({ delay: 100 });
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(favouritesOf(page)).toHaveCount(2);
});

test('the guide leads from a channel to a programme, to sport, movies and search', async ({
  phone,
  page,
  shot,
}) => {
  async function check(name: string, landmark) {
    await expect(landmark.first()).toBeVisible();
    await shot(`tv-${name}`);
  }
  await phone.launch('/tv', { theme: 'dark' });
  await check('channels', page.getByRole('link', { name: /Meridian One On now.* Next/ }));
  await page.getByRole('link', { name: /Meridian One/ }).click();
  await check('schedule', page.getByRole('link', { name: /On now.*min left/i }));
  await page.getByRole('button', { name: 'Tomorrow' }).click();
  await page.getByRole('list', { name: 'Tomorrow' }).getByRole('link').nth(3).click();
  await page.getByRole('button', { name: 'Remind me', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Cancel reminder' })).toBeVisible();
  await check('programme', page.getByText('A made-up programme'));

  await phone.restart('/tv');
  await show(page, 'Sports');
  await check('sports', page.getByRole('link', { name: /Arena/ }));
  await show(page, 'Pay-per-view');
  await check('movies', page.getByText('Available from'));
  await page.getByRole('link', { name: /Neon Harbour/ }).click();
  await check('movie', page.getByRole('heading', { name: 'Neon Harbour' }));

  await phone.restart('/tv/search');
  await page.getByRole('searchbox').fill('HARB');
  await expect(page.getByRole('link', { name: /Neon Harbour/ })).toBeVisible();
  await check('search', page.getByRole('link', { name: /Harbour Police/ }));
  await expectAccessible(page);
  await expectNothingCutOff(page);
});

test("offline, today, tomorrow, sport and a favourite's week can be read, and old files go", async ({
  phone,
  page,
  shot,
}) => {
  await phone.launch('/tv', { now: new Date() });
  await star(page, 'Meridian One');
  await expect.poll(() => phone.preferences.values.has('device.guide-kept-at')).toBe(true);
  await expect.poll(() => filesOf(phone).join()).toContain('meridian-one');
  await phone.setNetwork('offline');
  await phone.restart('/tv');
  await expect(page.getByText('Last updated')).toBeVisible();
  await expect(page.getByRole('link', { name: /Meridian Two On now/ })).toBeVisible();

  const days = page.getByRole('group', { name: 'Day' }).getByRole('button');
  const bell = page.getByRole('button', { name: 'Remind me:' }).first();
  await page.getByRole('link', { name: /Meridian Two/ }).click();
  await days.nth(1).click();
  await expect(bell).toBeVisible();
  await shot('tv-schedule-offline');
  await days.last().click();
  await expect(page.getByRole('heading', { name: 'No connection' })).toBeVisible();

  await phone.restart('/tv/channels/meridian-one.example/schedule');
  await days.last().click();
  await expect(bell).toBeVisible();
  await phone.restart('/tv');
  await show(page, 'Sports');
  await expect(bell).toBeVisible();
  await page.getByRole('link', { name: 'Search' }).click();
  await page.getByRole('searchbox').fill('harbour police');
  await expect(page.getByText('only what is saved on this device')).toBeVisible();
  await expect(page.getByRole('link', { name: /Harbour Police/ }).first()).toBeVisible();

  await phone.restart('/tv');
  await page.getByRole('button', { name: 'Favourite: Meridian One' }).click();
  await expect.poll(() => phone.preferences.values.get('device.favourites')).toContain('[]');
  await phone.advanceClock(3 * DAY);
  await phone.restart('/tv');
  await expect.poll(() => filesOf(phone).filter((name) => /tv-(day|week)/.test(name))).toEqual([]);
});

test('a picture that fails to load gives way to initials in the same space', async ({ phone, page }) => {
  await phone.launch('/tv');
  const picture = page.locator('app-picture').first();
  await expect(picture.locator('img')).toHaveAttribute('loading', 'lazy');
  const box = await picture.boundingBox();
  await picture
    .locator('img')
    .evaluate((image: HTMLImageElement) => (image.src = 'data:image/png;base64,AAAA'));
  await expect(picture.locator('[data-initials="MO"]')).toBeVisible();
  expect(await picture.boundingBox()).toEqual(box);
});

test('stepping to the next channel keeps the day, also after a look at a programme', async ({
  phone,
  page,
}) => {
  await phone.launch('/tv');
  await page.getByRole('link', { name: /Meridian One/ }).click();
  await page.getByRole('button', { name: 'Tomorrow' }).click();
  await page.getByRole('button', { name: 'Next channel: Meridian Two' }).click();
  await expect(page.getByRole('heading', { name: 'Meridian Two' })).toBeVisible();
  await page.getByRole('list', { name: 'Tomorrow' }).getByRole('link').first().click();
  await expect(page.getByRole('link', { name: /Meridian Two See the channel/ })).toBeVisible();

  await phone.pressBack();
  await expect(page.getByRole('heading', { name: 'Meridian Two' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Tomorrow' })).toHaveAttribute('aria-pressed', 'true');
  await phone.pressBack();
  await expect(page.getByRole('list', { name: 'Channels' })).toBeVisible();
});

test('listings that fail to load are not "No listings", and come with a retry', async ({
  phone,
  page,
  pageErrors,
  shot,
}) => {
  pageErrors.allow(/Failed to load resource/);
  await page.route('**/v1/guide/*', (route) => route.abort());
  await phone.launch('/tv');
  await expect(page.getByRole('link', { name: /Meridian One Listings not loaded/ })).toBeVisible();
  await expect(page.getByText('No listings')).toBeHidden();
  await shot('tv-listings-failed');
  await page.unroute('**/v1/guide/*');
  await page.getByRole('alert').getByRole('button').click();
  await expect(page.getByText('Listings not loaded')).toHaveCount(0);
});

test('search finds a channel and a misspelt film, which has a price and a way to watch it', async ({
  phone,
  page,
  shot,
}) => {
  await phone.launch('/tv/search');
  await page.getByRole('searchbox').fill('kanal nord');
  await expect(page.getByRole('link', { name: /^\d+ Kanal Nord On now/ })).toBeVisible();
  await shot('tv-search-channel');
  await page.getByRole('searchbox').fill('wolf witner');
  await page.getByRole('link', { name: /^Wolf Winter.*€3\.99/ }).click();
  await expect(page.getByRole('link', { name: 'Watch' })).toHaveAttribute('href', /^https:\/\/tv\.auroria/);
  await shot('tv-movie-price');
});
