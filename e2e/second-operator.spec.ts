import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { extractText } from 'unpdf';
import { addBill } from '../server/testing/test-bills';
import { pdfStreams } from '../server/testing/pdf-streams';
import { expect, expectAccessible, expectNothingCutOff, test } from './support/fixtures';
import { SECOND_OPERATOR_FILE } from './support/second-operator';

const NAME = "Mimosa's Mobil & Netz";
const BRAND = '#fff3a0';
const LOGO = readFileSync(join(SECOND_OPERATOR_FILE, '../logo.svg'), 'utf8');

test.use({ demoOptions: { operatorFile: SECOND_OPERATOR_FILE, empty: true }, locale: 'fr-CH' });

test(
  'one file gives the app, its icons and the PDF another operator',
  { tag: '@web' },
  async ({ device, page, demo, customer, shot }) => {
    const bill = await addBill(demo.context, customer, { amount: 123_450, currency: 'CHF' });
    const get = async (path: string) =>
      Buffer.from(await (await fetch(new URL(path, demo.url))).arrayBuffer());

    // The device speaks neither language, so the operator's first one is used.
    await device.launch('/account', { as: customer });
    await expect(page).toHaveTitle(`Konto · ${NAME}`);
    await expect(page.getByRole('navigation')).toContainText(NAME);
    const logo = await page.getByRole('navigation').locator('img').getAttribute('src');
    expect((await get(logo!)).toString().trim()).toBe(LOGO.trim());
    const pay = page.getByRole('button', { name: /CHF\s1['’]234\.50 bezahlen/ });
    await expect(pay).toHaveCSS('background-color', 'rgb(255, 243, 160)');
    await shot('second-account');
    await expectAccessible(page);
    await expectNothingCutOff(page);

    await page.goto('/more/contact');
    for (const href of ['tel:+41440000000', 'mailto:hilfe@mimosa.example', 'https://video.example/mimosa'])
      await expect(page.locator(`a[href="${href}"]`)).toBeVisible();
    await page.goto('/more/settings');
    await expect(page.getByText(`Ankündigungen von ${NAME}`)).toBeVisible();
    await shot('second-settings');
    await expectAccessible(page);

    const { icons } = JSON.parse((await get('manifest.webmanifest')).toString());
    const touchIcon = await page.locator('link[rel="apple-touch-icon"]').getAttribute('href');
    expect(icons).toContainEqual(expect.objectContaining({ src: touchIcon, sizes: '180x180' }));
    for (const { src, sizes } of icons.filter(({ type }) => type === 'image/png')) {
      const { data, info } = await sharp(await get(src))
        .raw()
        .toBuffer({ resolveWithObject: true });
      expect(`${info.width}x${info.height}`).toBe(sizes);
      expect(data.includes(BRAND.slice(1), 0, 'hex'), `${src} shows the logo`).toBe(true);
    }

    const headers = { authorization: `Bearer ${customer.token}`, 'accept-language': 'de' };
    const { pdfUrl } = await (await fetch(`${demo.url}/v1/bills/${bill.id}`, { headers })).json();
    const file = await get(pdfUrl);
    const { text } = await extractText(new Uint8Array(file), { mergePages: true });
    for (const words of [NAME, 'Mustergasse 2', '+41 44 000 00 00', 'hilfe@mimosa.example', 'Rechnung'])
      expect(text).toContain(words);
    expect(text).toMatch(/CHF\s1['’]234\.50/);
    // The logo is filled with the brand colour, and the panel's rings are drawn in it.
    const drawing = pdfStreams(file).join();
    for (const operator of ['scn', 'SCN'])
      expect(drawing).toMatch(new RegExp(`1 0.9529\\d* 0.6274\\d* ${operator}`));
  },
);
