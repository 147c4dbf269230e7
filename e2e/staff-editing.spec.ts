import { importRecords } from '../server/cli/import-client';
import { callAt } from '../server/testing/call';
import { addCustomer } from '../server/testing/test-customers';
import { expect, expectAccessible, expectLoaded, test } from './support/desk';

const MARKUP = '<img src=x onerror="document.title=1">';

// A server of their own, since these tests leave content that other tests would count.
test.use({ demoOptions: { empty: true } });

function controlsOf({ page, shot }) {
  const dialog = page.locator('ion-modal').last();
  return {
    dialog,
    box: (name) => dialog.getByLabel(name, { exact: true }).and(page.locator('input, textarea')),
    click: (name, within = page) => within.getByRole('button', { name, exact: true }).click(),
    async check(name) {
      await shot(name);
      await expectAccessible(page);
    },
    async submit(name) {
      await dialog.getByRole('button', { name, exact: true }).click();
      await expect(page.locator('ion-modal')).toHaveCount(0);
    },
  };
}

const asCustomer = (demo, token) => async (method, path, body) =>
  (await callAt(demo.url, method, `/v1${path}`, { token, body })).body;

async function reportFaults(demo, address) {
  const neighbours = [];
  for (let count = 0; count < 5; count++) {
    const { username, token, connections } = await addCustomer(demo.context, ['internet']);
    await importRecords(demo.admin, 'customers', [{ username, name: 'Neighbour', ...address }]);
    const fault = {
      kind: 'fault',
      connectionId: String(connections[0].id),
      description: 'No light on the router',
    };
    neighbours.push(asCustomer(demo, token));
    await neighbours[count]('POST', '/reports', fault);
  }
  return neighbours;
}

test(
  'an agent turns bunched reports into a notice, updates it beside a colleague, and resolves it',
  { tag: '@web' },
  async ({ openDesk, demo }) => {
    test.slow();
    const neighbours = await reportFaults(demo, { postcode: '27498', city: 'Helgoland' });
    const desk = await openDesk('agent', { path: 'outages' });
    const { page } = desk;
    const { box, click, check, submit, dialog } = controlsOf(desk);
    await expect(page.getByText('5 reports')).toBeVisible();
    await expect(page.getByRole('link', { name: /Content|Forum/ })).toHaveCount(0);
    await check('bunch');

    await click('Publish and link');
    await box('Title (English)').fill('Sea cable cut');
    await box('Areas').fill('27498, Helgolant');
    await expect(dialog.getByText('No such connection in: Helgolant')).toBeVisible();
    await expect(dialog.locator('.console-figure')).toHaveText('5');
    await check('notice');
    await submit('Publish');
    await expect(page.getByText('No reports are bunching')).toBeVisible();
    const [{ id }] = (await neighbours[0]('GET', '/status/mine')).items;

    const row = page.getByRole('listitem').filter({ hasText: 'Sea cable' });
    await click('Update', row);
    await box('Details (English)').fill('A ship is on its way.');
    await demo.admin.send('PATCH', `/notices/${id}`, { body: 'Divers are at work.', areas: ['27498'] });
    await click('Update', dialog);
    await expect(dialog.locator('staff-overtaken')).toContainText('Divers are at work.');
    await expect(box('Areas')).toHaveValue('27498');
    expect(await demo.admin.get(`/notices/${id}`)).toMatchObject({ body: 'Divers are at work.' });
    await check('overtaken');
    await submit('Update');
    await expect(row).toContainText('A ship is on its way.');

    await click('Resolve', row);
    await expect(dialog.getByText('answered and closed: 5')).toBeVisible();
    await box('Answer (English)').fill('The cable is mended.');
    await check('resolve');
    await submit('Resolve');
    await expect(row).toContainText('Over');
    expect((await neighbours[4]('GET', '/reports')).items).toMatchObject([
      { state: 'resolved', replies: [{ body: 'The cable is mended.' }] },
    ]);

    await click('Withdraw', row);
    await box('Reason').fill('Only a drill');
    await submit('Withdraw');
    await expect(row).toHaveCount(0);

    await reportFaults(demo, { postcode: '25946', city: 'Wittdün' });
    await demo.admin.put('/notices/storm', { title: 'Storm', services: ['internet'], areas: ['Amrum'] });
    await page.reload();
    await click('Link to a notice');
    await submit('Save');
    expect(await demo.admin.all('/reports?noticeId=storm')).toHaveLength(5);
  },
);

test(
  'an editor keeps every kind of content, and customers get it',
  { tag: '@web' },
  async ({ openDesk, demo }) => {
    test.slow();
    const customer = asCustomer(demo, (await addCustomer(demo.context)).token);
    const desk = await openDesk('editor');
    const { page } = desk;
    const { box, click, check, submit, dialog } = controlsOf(desk);
    const fill = async (fields) => {
      for (const [name, value] of Object.entries(fields)) await box(name).fill(value);
    };
    const open = async (tab) => {
      await page.goto(`content?tab=${tab}`);
      await expectLoaded(page);
    };

    await test.step('schedules news, publishes it early and corrects it', async () => {
      const titles = async () => (await customer('GET', '/news')).items.map(({ title }) => title);
      await click('Write an item');
      await fill({
        Title: 'Fibre for Husom',
        Text: `Two steps:\n1. Order\n2. Plug in ${MARKUP}`,
        'Publish at': '2099-07-01T09:00',
      });
      await expect(dialog.getByRole('listitem')).toHaveText(['Order', `Plug in ${MARKUP}`]);
      await check('news-form');
      await submit('Schedule');
      expect(await demo.admin.all('/news')).toContainEqual(
        expect.objectContaining({ state: 'scheduled', publishAt: '2099-07-01T07:00:00.000Z' }),
      );
      await click('Fibre for Husom');
      await fill({ 'Publish at': '2026-01-01T09:00' });
      await submit('Publish now');
      // The push that follows is a change of its own, which would overtake the next two.
      await expect
        .poll(async () => (await demo.admin.all('/news')).find(({ title }) => /Husom/.test(title))?.pushedAt)
        .toBeTruthy();
      expect(await titles()).toContain('Fibre for Husom');
      await click('Fibre for Husom');
      await fill({ Title: 'Fibre for Husum' });
      await submit('Save');
      expect(await titles()).toContain('Fibre for Husum');
      await click('Withdraw', page.getByRole('row', { name: /Husum/ }));
      await submit('Withdraw');
      expect(await titles()).not.toContain('Fibre for Husum');
    });

    await test.step('writes a question and its translation', async () => {
      await open('faqs');
      await click('Add a question');
      await fill({
        Question: 'Can I move my zither line?',
        Answer: '- Yes, [here](https://example.test)',
        'Screen in the app': '/help',
      });
      await check('faq-form');
      await submit('Save');
      await page.getByRole('searchbox').fill('ZITHER');
      await expect(page.getByRole('row')).toHaveCount(2);
      await click('Add the translation');
      await fill({ Question: 'Kann ich umziehen?', Answer: 'Ja.' });
      await submit('Save');
      await expect(page.getByRole('row', { name: /zither/ })).toContainText('Kann ich umziehen?');
      await click('Kann ich umziehen?');
      await fill({ 'Screen in the app': '' });
      await submit('Save');
      expect(await demo.admin.all('/records/faqs?q=umziehen kann ja.')).toContainEqual(
        expect.objectContaining({ question: 'Kann ich umziehen?', language: 'de', link: null }),
      );
    });

    await test.step('puts a shop on the map, is told of unreadable hours, and removes it', async () => {
      await open('shops');
      await click('Add a shop');
      await fill({ Name: `Quay ${MARKUP}`, Town: 'Husum', 'Opening hours': 'when we like' });
      await dialog.getByRole('region', { name: 'Map' }).click({ position: { x: 200, y: 120 } });
      await expect(box('Latitude')).toHaveValue(/^-?\d+\.\d{5}$/);
      await click('Save', dialog);
      await expect(dialog.locator('ion-textarea').getByText('cannot be read')).toBeVisible();
      await fill({ 'Opening hours': 'Mo-Fr 09:00-18:00', Latitude: '54,4764', Longitude: '9.0514' });
      await check('shop-form');
      await submit('Save');
      await page.getByRole('searchbox').fill('husum quay');
      await expect(page.locator('.pin')).toHaveCount(1);
      await page.locator('.pin').click();
      await fill({ Phone: '04841 123456' });
      await submit('Save');
      expect((await customer('GET', '/shops')).items).toContainEqual(
        expect.objectContaining({ name: `Quay ${MARKUP}`, lat: 54.4764, phone: '04841 123456' }),
      );
      await click(`Quay ${MARKUP}`);
      await click('Remove', dialog);
      await expect(dialog.getByText('It leaves the customers’ app')).toBeVisible();
      await submit('Remove');
      await expect(page.getByText('Nothing matches')).toBeVisible();
    });

    await test.step('cannot add a service over one that exists', async () => {
      const theirs = {
        code: 'DESK1',
        kind: 'tv',
        name: 'Theirs',
        description: 'First',
        monthlyPrice: '1',
        onSale: 'no',
      };
      await importRecords(demo.admin, 'services', [theirs]);
      await open('services');
      await click('Add a service');
      await fill({
        Name: 'Night data',
        Description: 'Free at night',
        Code: 'desk1',
        'Monthly price': '4,99',
      });
      await click('Save', dialog);
      await expect(dialog.getByText('This exists already')).toBeVisible();
      await check('service-form');
      await fill({ Code: 'desk2' });
      await submit('Save');
      await expect(page.getByRole('row', { name: /Night data/ })).toContainText('€4.99');
      expect(await demo.admin.get('/records/services/DESK1')).toMatchObject({ name: 'Theirs' });
      await expect(demo.admin.get('/records/customers?q=argon')).rejects.toThrow(
        'Only content can be searched',
      );
    });

    await test.step('adds a hotspot', async () => {
      await open('hotspots');
      await click('Add a hotspot');
      await fill({
        Name: 'Pier',
        Town: 'Husum',
        Latitude: '54.47',
        Longitude: '9.04',
        'Network name': 'Pier WiFi',
      });
      await submit('Save');
      expect((await customer('GET', '/hotspots')).items).toMatchObject([{ name: 'Pier', ssid: 'Pier WiFi' }]);
    });

    await test.step('adds a film', async () => {
      await open('movies');
      await click('Add a film');
      await fill({ Title: 'The Long Ferry', 'Available from': '2026-01-02', 'Rental price': '3.5' });
      await submit('Save');
      await expect(page.getByRole('row', { name: /The Long Ferry/ })).toContainText('€3.50');
      await click('The Long Ferry');
      await click('Remove', dialog);
      await expect(dialog.getByText('It leaves the customers’ app')).toBeVisible();
      await submit('Remove');
      await expect(page.getByRole('row', { name: /The Long Ferry/ })).toHaveCount(0);
    });

    await test.step('runs a contest to its draw', async () => {
      await open('contests');
      await click('Add a contest');
      await fill({ Title: 'Win a kite', Prize: 'A kite', Rules: 'One entry each.', End: '2099-01-01T12:00' });
      await submit('Save');
      const { id } = (await demo.admin.all('/draws')).find(({ title }) => title === 'Win a kite');
      const { ticket } = await customer('POST', `/contests/${id}/entry`);
      await click('Win a kite');
      await fill({ End: '2026-01-01T12:00' });
      await submit('Save');
      await click('Draw', page.getByRole('row', { name: /Win a kite/ }));
      await expect(dialog.getByText('Winners: 1. Entries: 1.')).toBeVisible();
      await click('Draw', dialog);
      await expect(page.getByRole('row', { name: ticket })).toBeVisible();
      expect((await desk.member.api.post(`/draws/${id}`)).items).toEqual([{ place: 1, ticket }]);
      const entries = await fetch(`${demo.url}/admin/v1/draws/${id}/entries`, {
        headers: { authorization: `Bearer ${desk.member.token}` },
      });
      expect(await entries.text()).toContain(`${ticket},,,,`);
      await check('winners');
      const download = page.waitForEvent('download');
      await click('Download the record of the draw');
      expect((await download).suggestedFilename()).toBe(`draw-${id}.json`);
      const admin = await openDesk('admin', { path: 'content?tab=contests' });
      await admin.page.getByRole('button', { name: 'Winners' }).click();
      await expect(admin.page.getByRole('row', { name: ticket })).toContainText('@example.test');
    });
  },
);

test(
  'a moderator works through the queue, and does not undo a colleague unawares',
  { tag: '@web' },
  async ({ openDesk, demo }) => {
    test.slow();
    const members = [];
    for (const nickname of ['Asker Ada', 'Seller Sam']) {
      members.push(asCustomer(demo, (await addCustomer(demo.context)).token));
      await members.at(-1)('PUT', '/forum/profile', { nickname, acceptsTerms: true });
    }
    const [ada, sam] = members;
    const question = {
      category: 'mobile',
      title: 'No signal on 0171 555123',
      body: 'Since Monday 0171 555123 is dead.',
    };
    const path = `/discussions/${(await ada('POST', '/discussions', question)).id}`;
    const [opening] = (await ada('GET', `${path}/posts`)).items;
    await sam('POST', `/posts/${opening.id}/reports`, { reason: 'personal-data', note: 'Her own number' });
    const replies = [];
    for (const body of [`Buy boosters ${MARKUP}`, 'Have you restarted it?', 'You are all fools']) {
      replies.push(await sam('POST', `${path}/posts`, { body }));
      await ada('POST', `/posts/${replies.at(-1).id}/reports`, { reason: 'spam' });
    }
    const desk = await openDesk('moderator');
    const { page } = desk;
    const { box, click, check, submit, dialog } = controlsOf(desk);
    const post = (text) => page.getByRole('article').filter({ hasText: text });
    await expect(post('Her own number')).toBeVisible();
    await expect(post(MARKUP)).toBeVisible();
    await check('queue');

    await click('Remove a detail', post('Since Monday'));
    await box('The detail').fill('0171 555123');
    await expect(dialog.locator('del')).toHaveCount(2);
    await check('redact');
    await submit('Remove');
    await expect(page.getByRole('heading', { name: 'No signal on [removed]' })).toBeVisible();

    await click('Reply as staff');
    await box('Your reply').fill('A mast is being mended.');
    await submit('Post');
    await click('Hide', post('Buy boosters'));
    await submit('Hide');
    await click('Keep', post('restarted'));
    await expect(post('restarted').getByText('Spam')).toHaveCount(0);

    await expect(desk.member.api.put(`/forum/posts/${replies[2].id}/hidden`)).rejects.toThrow('If-Match');

    // The verdict is held back until a colleague has given theirs.
    await page.route(
      '**/hidden',
      async (route) => {
        await demo.admin.put(`/forum/posts/${replies[2].id}/hidden`);
        await route.fallback();
      },
      { times: 1 },
    );
    await click('Keep', post('fools'));
    await expect(page.getByText('judged or edited meanwhile').first()).toBeVisible();
    expect((await ada('GET', `${path}/posts`)).items.map(({ body }) => body)).toEqual([
      'Since Monday [removed] is dead.',
      'Have you restarted it?',
      'A mast is being mended.',
    ]);

    await click('Ban', post('fools'));
    await box('Reason').fill('Insults');
    await demo.admin.put(`/forum/members/${replies[2].authorId}/ban`, { reason: 'Selling' });
    await click('Ban', dialog);
    await expect(dialog.getByText('Selling (Without end)')).toBeVisible();
    await check('ban');
    await submit('Ban');
    expect((await sam('GET', '/forum/profile')).ban).toEqual({
      reason: 'Insults',
      until: expect.any(String),
    });
    await page.goto('forum?tab=hidden');
    await click('Ban', post('fools'));
    await submit('Lift the ban');
    expect(await sam('GET', '/forum/profile')).toEqual({ nickname: 'Seller Sam' });
  },
);
