import { importRecords } from '../server/cli/import-client';
import { expect, expectAccessible, expectNothingCutOff, test } from './support/fixtures';
import { dialog, expectChosen, segment } from './support/screens';

// Far from every other test's places. A degree of latitude is 111.2 km.
const HERE = { latitude: -45, longitude: 170 };
const site = (name, city, north, more = {}) => ({
  name,
  city,
  lat: String(HERE.latitude + north),
  lng: '170',
  ...more,
});
const zone = { timeZone: 'Pacific/Auckland' };
// Tuesday 14:00 at the shops.
const now = new Date('2027-01-05T01:00:00Z');

test.beforeEach(async ({ demo }) => {
  await importRecords(demo.admin, 'shops', [
    site('Harbour shop', 'Aachen Süd', 0.5, {
      ...zone,
      hours: 'Mo-Fr 09:00-13:00,15:00-19:00',
      address: 'Quay 1',
    }),
    site('Corner (24) shop', 'Aalen Nord', 0.02, {
      ...zone,
      hours: 'Mo-Sa 09:00-18:00',
      address: 'Größe 2',
      phone: '+64 3 555 0100',
    }),
    site('Market shop', 'Aalen Nord', 0.1, { ...zone, address: 'Square 3' }),
  ]);
  await importRecords(demo.admin, 'hotspots', [
    site('Far pier', 'Aachen Süd', 1, { loginUrl: `${demo.url}/healthz` }),
    site('<b>Near</b> park', 'Aalen Nord', 0.01, { loginUrl: `${demo.url}/healthz` }),
  ]);
});

const rows = (page) => page.locator('app-find-page').getByRole('listitem').getByRole('link');
const choose = (page, name) => segment(page, name).click();

test('Acceptance check 1: Empty install', { tag: '@phones' }, async ({ phone, page, shot }) => {
  await phone.setNetwork('offline');
  await phone.launch('/account');
  await page.getByRole('tab', { name: 'Find' }).click();
  await expect(page.getByRole('heading', { name: 'No connection' })).toBeVisible();
  await expect(rows(page)).toHaveCount(0);
  await shot('find-offline');
  await phone.setNetwork('online');
  await expect(rows(page).first()).toContainText('Harbour shop');
});

test('Acceptance check 2: Distance sort', { tag: '@phones' }, async ({ phone, page, shot }) => {
  phone.location.position = HERE;
  await phone.launch('/find', { now });
  await expect(rows(page).first()).toContainText('Harbour shop');
  await choose(page, 'Distance');
  await expect(rows(page).first()).toHaveText(/Corner \(24\) shop.*Open now\s*Closes at 18:00\s*2\.2 km/);
  await expect(rows(page).nth(1)).toHaveText(/Market shop.*Hours unknown\s*11\.1 km/);
  await expect(rows(page).nth(2)).toHaveText(/Harbour shop.*Closed\s*Opens at 15:00\s*55\.6 km/);
  await shot('find-distance');
  await choose(page, 'Hotspots');
  await expect(rows(page).first()).toHaveText(/<b>Near<\/b> park.*1\.1 km/);
});

test('Acceptance check 3: Location refused', { tag: '@phones' }, async ({ phone, page, shot }) => {
  Object.assign(phone.location.permission, { state: 'denied', answer: 'denied' });
  phone.location.position = HERE;
  await phone.launch('/find');
  await choose(page, 'Hotspots');
  await expect(page.getByText('Location is not allowed, so places are sorted by city.')).toBeVisible();
  await expectChosen(segment(page, 'City'));
  await expect(rows(page).first()).toContainText('Far pier');
  await shot('find-refused');
  expect(phone.calls('Geolocation.requestPermissions')).toHaveLength(0);
  await page.getByRole('button', { name: 'Nearest' }).click();
  await expect.poll(() => phone.calls('Geolocation.requestPermissions')).toHaveLength(1);

  await expect(page.getByRole('button', { name: 'Nearest' })).toHaveAttribute('aria-busy', 'false');
  phone.location.permission.state = 'granted';
  await page.getByRole('button', { name: 'Nearest' }).click();
  await expect(page.getByRole('heading', { name: '<b>Near</b> park' })).toBeVisible();
});

test('location that is off, slow or approximate is each explained', async ({ phone, page }) => {
  Object.assign(phone.location, { position: HERE, enabled: false });
  await phone.launch('/find');
  await expect(page.getByText('Location is switched off')).toBeVisible();
  Object.assign(phone.location, { enabled: true, timesOut: true });
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('took too long')).toBeVisible();
  Object.assign(phone.location, { timesOut: false, coarse: true });
  await choose(page, 'Distance');
  await expect(page.getByText('Your position is approximate')).toBeVisible();
  await expect(rows(page).first()).toContainText('≈ 2.2 km');
});

test('search ignores case and accents, and Open now leaves out closed and unknown', async ({
  phone,
  page,
}) => {
  await phone.launch('/find', { now });
  await page.getByRole('searchbox').fill('GROSSE aalen');
  await expect(rows(page)).toHaveText([/Corner/]);
  await page.getByRole('searchbox').fill('aa');
  await expect(rows(page)).toHaveCount(3);
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Open now' }).click();
  await expect(rows(page)).toHaveText([/Corner/]);
  await page.getByRole('searchbox').fill('nowhere at all');
  await page.getByRole('button', { name: 'Show all' }).click();
  await expect(rows(page).first()).toContainText('Harbour shop');
  await expectNothingCutOff(page);
});

test(
  'a shop has its hours, Call, and the Directions of its platform',
  { tag: '@phones' },
  async ({ phone, page, shot }) => {
    await phone.launch('/find', { now });
    await rows(page).filter({ hasText: 'Corner' }).click();
    await expect(page.getByRole('row', { name: /Tuesday Today/ })).toContainText('09:00–18:00');
    await expect(page.getByRole('row', { name: 'Sunday' })).toContainText('Closed');
    await expect(page.getByText('It is 14:00 there now')).toBeVisible();
    await shot('find-shop');
    await page.getByRole('link', { name: 'Call' }).click();
    await page.getByRole('link', { name: 'Directions' }).click();
    const maps = {
      android: 'geo:-44.98,170?q=-44.98,170(Corner%2024%20shop)',
      ios: 'https://maps.apple.com/?daddr=-44.98,170',
    };
    await expect.poll(() => phone.openedLinks).toEqual(['tel:+6435550100', maps[phone.platform]]);
  },
);

test('behind a portal the saved list stays, and How to connect still opens the login page', async ({
  phone,
  page,
  demo,
  shot,
}) => {
  await phone.launch('/more/settings');
  await page.getByRole('textbox', { name: /username/i }).fill('me@fibre');
  await page.getByRole('tab', { name: 'Find' }).click();
  await choose(page, 'Hotspots');
  await expect(rows(page).first()).toContainText('Far pier');
  await phone.setNetwork('captive');
  for (let start = 0; start < 2; start++) {
    await phone.restart('/find');
    await choose(page, 'Hotspots');
    await expect(page.getByText('Last updated')).toBeVisible();
  }
  await page.getByRole('searchbox').fill('pier');
  await rows(page).first().click();
  await expect(page.getByText('Auroria WiFi')).toBeVisible();
  await shot('find-hotspot');
  await page.getByRole('button', { name: 'How to connect' }).click();
  await expect(dialog(page)).toContainText('me@fibre');
  await shot('find-connect');
  await page.getByRole('button', { name: 'Open login page' }).click();
  await expect.poll(() => phone.browser.url).toBe(`${demo.url}/healthz`);
  await expectAccessible(page);
  await expectNothingCutOff(page);
});

test('a long list is whole offline, and is not written again while it has not changed', async ({
  phone,
  page,
  demo,
}) => {
  const many = Array.from({ length: 300 }, (_, n) => site(`Mast ${n}`, 'Zzyzx', -2 - n / 100, zone));
  await importRecords(demo.admin, 'shops', many);
  const wholeWrites = () =>
    phone.calls('Filesystem.writeFile').filter(({ path }) => /^cache\/places.*shops/.test(path));
  await phone.launch('/find');
  await expect(rows(page).first()).toBeVisible();
  await page.getByRole('button', { name: 'Refresh' }).click();
  await expect(page.getByText('Up to date')).toBeAttached();
  expect(wholeWrites()).toHaveLength(1);
  expect(await rows(page).count()).toBeLessThan(60);

  await phone.setNetwork('offline');
  await phone.restart('/find');
  await page.getByRole('searchbox').fill('mast 299');
  await expect(rows(page)).toHaveText([/Mast 299/]);
  phone.filesystem.corrupt(/cache\/places/);
  await phone.restart('/find');
  await expect(page.getByRole('alert')).toContainText('No connection');
});

test('places that version 1.0.0 saved open offline, and are searched by the new rule', async ({
  phone,
  page,
}) => {
  const items = [
    { ...site('Old pier', 'Köln', 0), id: 'old', lat: 50.9, lng: 7, address: '', text: 'old pier koln ' },
  ];
  const save = (name, value) =>
    phone.filesystem.files.set(
      `LIBRARY_NO_CLOUD/cache/${name}~2Fhotspots.a.json`,
      Buffer.from(JSON.stringify({ version: 1, value })),
    );
  phone.filesystem.folders.add('LIBRARY_NO_CLOUD/cache');
  save('places', { etag: '"old"', locale: 'en-DE', items });
  save('first-places', { fetchedAt: +now, value: { count: 1, items } });
  await phone.setNetwork('offline');
  await phone.launch('/find');
  await choose(page, 'Hotspots');
  await page.getByRole('searchbox').fill('koeln');
  await expect(rows(page)).toHaveText([/Old pier/]);
});

test('a long closure gives the day of reopening, and Open now says that all are closed', async ({
  phone,
  page,
  demo,
  shot,
}) => {
  const year = new Date().getFullYear();
  const closure = { ...zone, hours: `Mo-Su 09:00-18:00; ${year - 1} Jan 01-${year + 1} Jan 31 off` };
  await importRecords(demo.admin, 'shops', [site('Refit shop', 'Zwölfaxing', -1, closure)]);
  await phone.launch('/find');
  await page.getByRole('searchbox').fill('zwoelfaxing');
  await page.getByRole('button', { name: 'Open now' }).click();
  await expect(page.getByText('No shop is open right now')).toBeVisible();
  await page.getByRole('button', { name: 'Show closed shops too' }).click();
  await expect(rows(page)).toHaveText([/Closed\s*Opens \w+ 1 Feb 09:00/]);
  await rows(page).click();
  await expect(page.getByRole('row')).toHaveCount(8);
  await shot('find-shop-closure');
});

test('the map clusters places, shows the customer, and works offline by keyboard', async ({
  phone,
  page,
  shot,
}) => {
  phone.location.position = HERE;
  await phone.launch('/find');
  await page.getByRole('searchbox').fill('aa');
  await expect(rows(page)).toHaveCount(3);
  await phone.setNetwork('offline');
  await page.getByRole('button', { name: 'Map' }).click();
  const map = page.getByRole('group', { name: 'Map' });
  await expect(map.getByText('Aalen Nord')).toBeVisible();
  await expect(map.locator('canvas')).toBeAttached();
  await shot('find-map');
  await page.getByRole('button', { name: 'Zoom out' }).press('Enter');
  await map.getByRole('button', { name: '2 places' }).press('Enter');
  await map.getByRole('button', { name: 'Corner (24) shop' }).press('Enter');
  await expect(map.getByRole('img', { name: 'You are here' })).toBeVisible();
  await expect(map.getByRole('button', { name: 'Corner (24) shop' })).toHaveAttribute('aria-pressed', 'true');
  await expect(page.getByText('No street map')).toBeVisible();
  await expect(map.locator('canvas')).toBeHidden();
  await shot('find-map-close');
  await page.getByRole('link', { name: /Corner/ }).click();
  await expect(page.getByRole('heading', { name: 'Corner (24) shop' })).toBeVisible();
});

test('the map follows the theme and the filters, and keeps its pins clear of the controls', async ({
  phone,
  page,
  shot,
}) => {
  await phone.launch('/find', { now, theme: 'light' });
  await page.getByRole('button', { name: 'Map' }).click();
  const map = page.getByRole('group', { name: 'Map' });
  await expect(page.getByText('Natural Earth')).toBeVisible();
  const brightestLand = () =>
    map.locator('canvas').evaluate((canvas: HTMLCanvasElement) => {
      const { data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
      return data.reduce(
        (most, red, at) => (at % 4 === 0 && data[at + 3] === 255 ? Math.max(most, red) : most),
        0,
      );
    });
  await expect.poll(brightestLand).toBe(255);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect.poll(brightestLand).toBeLessThan(200);

  await page.getByRole('searchbox').fill('berlin');
  await expect(page.getByText('No street map')).toBeVisible();
  const controls = await page.getByRole('button', { name: 'Zoom in' }).boundingBox();
  const rightmostPin = () =>
    map
      .getByRole('button')
      .evaluateAll((pins) => Math.max(...pins.map((pin) => pin.getBoundingClientRect().right)));
  await expect.poll(rightmostPin).toBeLessThan(controls.x);
  await shot('find-map-city');

  await page.getByRole('searchbox').fill('market aalen');
  await map.getByRole('button', { name: 'Market shop' }).click();
  await expect(page.getByRole('link', { name: /Market shop/ })).toBeVisible();
  await page.getByRole('button', { name: 'Open now' }).click();
  await expect(page.getByText('No shop is open right now')).toBeVisible();
  await page.getByRole('button', { name: 'Open now' }).click();
  await expect(map.getByRole('button', { name: 'Market shop' })).toHaveAttribute('aria-pressed', 'false');
  await page.getByRole('searchbox').fill('nowhere at all');
  await expect(page.getByText('Nothing matches')).toBeVisible();
});
