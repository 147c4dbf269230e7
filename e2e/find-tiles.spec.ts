import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { importRecords } from '../server/cli/import-client';
import { packagePath } from '../server/utils/package';
import { test as base, expect } from './support/fixtures';

const TILE = `<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256"><path d="M0 0h256v256H0z" fill="#e8e4d8" stroke="#999"/></svg>`;
const ATTRIBUTION = '© <b>Made-up</b> tiles';
const asked: string[] = [];

const test = base.extend({
  demoOptions: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const tiles = createServer(({ url = '' }, reply) => {
        asked.push(url);
        reply.writeHead(200, { 'content-type': 'image/svg+xml' }).end(TILE);
      });
      await new Promise<void>((resolve) => tiles.listen(0, '127.0.0.1', resolve));
      const tileUrl = `http://127.0.0.1:${(tiles.address() as AddressInfo).port}/{z}/{x}/{y}.svg`;
      const operator = JSON.parse(await readFile(packagePath('operator.json'), 'utf8'));
      const folder = await mkdtemp(join(tmpdir(), 'telecare-tiles-'));
      const operatorFile = join(folder, 'operator.json');
      await writeFile(
        operatorFile,
        JSON.stringify({ ...operator, map: { tileUrl, attribution: ATTRIBUTION, maxZoom: 12 } }),
      );
      await use({ empty: true, operatorFile });
      tiles.close();
      await rm(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],
});

test(
  "the map draws the operator's tiles with their credit, and its own outline once offline",
  { tag: '@everywhere' },
  async ({ demo, device, page, shot }) => {
    await importRecords(demo.admin, 'shops', [
      { name: 'Harbour shop', city: 'Hamburg', lat: '53.55', lng: '10' },
    ]);
    // The map is opened before the list has arrived.
    let release;
    const held = new Promise((resolve) => (release = resolve));
    await page.route('**/v1/shops', (route) => held.then(() => route.continue()), { times: 1 });
    await device.launch('/find');
    await page.getByRole('button', { name: 'Map' }).click();
    release();
    const map = page.getByRole('group', { name: 'Map' });
    await expect(page.getByText(ATTRIBUTION)).toBeVisible();
    await expect(map.getByRole('button', { name: 'Harbour shop' })).toBeVisible();
    await expect(map.getByText('Hamburg')).toBeHidden();
    await expect.poll(() => asked).toContain('/12/2161/1323.svg');
    expect(asked.filter((path) => Number(path.split('/')[1]) > 12)).toEqual([]);
    await shot('find-map-tiles');

    await device.setNetwork('offline');
    for (let step = 0; step < 3; step++) await page.getByRole('button', { name: 'Zoom out' }).click();
    await expect(page.getByText('No street map')).toBeVisible();
    await expect(map.getByText('Hamburg')).toBeVisible();

    await device.setNetwork('online');
    await expect(page.getByText(ATTRIBUTION)).toBeVisible();
  },
);
