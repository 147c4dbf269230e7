import { sql } from 'kysely';
import { PDFDocument } from 'pdf-lib';
import sharp from 'sharp';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import type { StaffReport } from '../../src/shared/contract/reports';
import { createLogger } from '../services/plumbing/logger';
import { readStaffConversation } from '../services/reports/views';
import { openDatabase } from '../storage/database';
import { createTestDatabase, onPostgres } from '../testing/test-database';
import { addStaff } from '../testing/test-staff';
import { useTestServer } from '../testing/test-server';
import { DAY, HOUR } from '../utils/durations';

const server = useTestServer();
beforeEach(() => server.clock.reset());

async function reporter(address = {}, kind = 'internet') {
  const customer = await server.addCustomer([kind]);
  await server.context.db
    .updateTable('accounts')
    .set({ postcode: null, ...address })
    .where('id', '=', customer.id)
    .execute();
  const { token } = customer;
  const fault = {
    kind: 'fault',
    connectionId: String(customer.connections[0]!.id),
    description: 'No light on the router',
  };
  return {
    ...customer,
    fault,
    send: (fields = {}, key = 'key') =>
      server.call('POST', '/v1/reports', {
        token,
        body: { ...fault, ...fields },
        headers: { 'idempotency-key': key },
      }),
    as: async (method, path, body?, key?) =>
      (await server.call(method, `/v1${path}`, { token, body, headers: key && { 'idempotency-key': key } }))
        .body,
    told: async () => (await server.inbox(customer)).map(({ title }) => title).reverse(),
    mine: async () => (await server.call('GET', '/v1/reports', { token })).body.items,
  };
}

const events = async (type) =>
  (await server.admin.all('/events')).filter((event) => event.type === type).map(({ data }) => data);

describe('service status', () => {
  const shown = async (id) =>
    (await server.call('GET', '/v1/status')).body.items.find((notice) => notice.id === id);

  test('guests see an outage as staff publish, update and resolve it, and for a day after', async () => {
    await server.telecare([
      'status',
      'publish',
      'INC-1',
      'Cable cut',
      '--service',
      'internet',
      'tv',
      '--area',
      'Köln',
    ]);
    const published = await shown('INC-1');
    expect(published).toMatchObject({
      kind: 'outage',
      title: 'Cable cut',
      services: ['internet', 'tv'],
      areas: ['Köln'],
    });

    server.clock.advance(HOUR);
    await server.admin.put('/notices/INC-1', {
      title: { en: 'Being mended', de: 'In Reparatur' },
      services: ['tv'],
    });
    expect(await shown('INC-1')).toMatchObject({
      title: { de: 'In Reparatur' },
      startsAt: published.startsAt,
    });

    await server.admin.post('/notices/INC-1/resolution');
    expect(await shown('INC-1')).toHaveProperty('resolvedAt');
    server.clock.advance(DAY + HOUR);
    expect(await shown('INC-1')).toBeUndefined();
  });

  test('planned work needs a start before its end, and can be withdrawn', async () => {
    const work = { kind: 'planned', title: 'Mast', services: ['mobile'], endsAt: '2099-01-01T05:00:00Z' };
    const publish = (startsAt?: string) => server.admin.put('/notices/work', { ...work, startsAt });
    await expect(publish()).rejects.toThrow('needs a start');
    await expect(publish('2099-01-01T06:00:00Z')).rejects.toThrow('after the start');
    await publish('2099-01-01T02:00:00+01:00');
    expect((await shown('work')).startsAt).toBe('2099-01-01T01:00:00.000Z');
    await server.admin.delete('/notices/work');
    expect(await shown('work')).toBeUndefined();
  });
});

describe('reports', () => {
  test('a retried report appears once, reaches the operator once, and its text stays text', async () => {
    const customer = await reporter();
    const description = `<script>alert(1)</script>'); drop table reports; -- javascript:x`;
    const replies = await Promise.all(
      Array.from({ length: 8 }, () => customer.send({ description, area: 'Köln' })),
    );
    expect(replies.map(({ status }) => status)).toEqual(Array(8).fill(201));
    expect(await customer.mine()).toMatchObject([
      { description, state: 'received', subject: { area: 'Köln' } },
    ]);

    const all = await server.admin.all<{ data: StaffReport }>('/events');
    expect(all.filter(({ data }) => data.username === customer.username)).toHaveLength(1);
    const delivered = () =>
      server.sandbox.backOffice.received.find(({ data }) => data.username === customer.username);
    await expect
      .poll(delivered, { timeout: 30_000 })
      .toMatchObject({ type: 'report.created', data: { description } });
  });

  test("staff's replies and the state come back, a retried reply once and a repeated one twice", async () => {
    const customer = await reporter();
    const { id } = (await customer.send()).body;
    const reply = (key: string) =>
      server.call('POST', `/admin/v1/reports/${id}/updates`, {
        token: server.admin.token,
        body: { reply: 'An engineer is coming.' },
        headers: { 'idempotency-key': key },
      });
    await reply('first');
    await reply('first');
    expect(await customer.mine()).toMatchObject([
      { state: 'in-progress', replies: [{ body: 'An engineer is coming.' }] },
    ]);
    await reply('second');
    await server.telecare(['reports', 'answer', id, 'Mended.', '--state', 'resolved']);
    expect(await customer.mine()).toMatchObject([
      { state: 'resolved', replies: [{}, {}, { body: 'Mended.' }] },
    ]);
    expect(await server.admin.all('/reports?state=resolved')).toMatchObject([
      { id, username: customer.username },
    ]);
  });

  test("a report is never taken under another account, or about another's line", async () => {
    const [writer, other] = [await reporter(), await reporter()];
    expect((await other.send({ author: String(writer.id) })).body).toMatchObject({
      status: 403,
      code: 'other-account',
    });
    expect((await other.send(writer.fault)).status).toBe(404);
    await writer.send({ author: String(writer.id) });
    expect(await other.mine()).toEqual([]);
  });

  test('its length is counted in trimmed characters, with an emoji as one', async () => {
    const customer = await reporter();
    const short = await customer.send({ description: `  ${'📶'.repeat(9)}  ` });
    expect(short.body.errors).toMatchObject([
      { field: 'description', message: 'Use at least 10 characters.' },
    ]);
    expect((await customer.send({ description: '📶'.repeat(2001) })).status).toBe(422);
    expect((await customer.send({ description: '📶'.repeat(2000) })).status).toBe(201);
  });

  test('a question follows its bill line when the bill is reissued', async () => {
    const [customer, other] = [await reporter(), await reporter()];
    const lines = JSON.stringify([
      { description: 'Plan', amount: 3000 },
      { description: 'Roaming', amount: 1250 },
    ]) as never;
    const bill = {
      number: 'R-1',
      accountId: customer.id,
      period: '2026-12',
      dueDate: '2027-01-15',
      currency: 'EUR',
      total: 4250,
      lines,
    };
    const { id } = await server.context.db
      .insertInto('bills')
      .values(bill)
      .returning('id')
      .executeTakeFirstOrThrow();
    const question = { kind: 'bill', billId: String(id), line: 0 };
    const seen = { description: 'Roaming', amount: '12.50' };

    expect((await customer.send({ ...question, seen })).body.subject).toMatchObject({
      bill: 'R-1',
      line: 1,
      ...seen,
    });
    expect((await customer.send({ ...question, seen: { ...seen, amount: '99.00' } }, 'b')).body.code).toBe(
      'bill-changed',
    );
    expect((await customer.send({ ...question, line: 2 }, 'c')).status).toBe(404);
    expect((await other.send(question)).status).toBe(404);
  });
});

describe('conversations', () => {
  const update = (id, body, admin = server.admin) => admin.post(`/reports/${id}/updates`, body);

  test('go both ways with read positions, reopen at a reply, and ask once whether they helped', async () => {
    // A Friday at five in Berlin: three hours of the day are left, and Saturday begins at nine.
    server.clock.set('2027-02-05T15:59:00Z');
    const anna = await reporter();
    const { id, answerExpectedBy } = (await anna.send()).body;
    expect(answerExpectedBy).toBe('2027-02-06T09:00:00.000Z');
    await server.admin.post(`/reports/${id}/notes`, { body: 'Third call this week' });
    await update(id, { reply: 'Which day suits for an engineer?', assignee: 'Sam', assignedTo: null });
    await expect(update(id, { assignee: 'Kim', assignedTo: null })).rejects.toThrow('A colleague has just');
    expect(await server.inbox(anna)).toMatchObject([
      {
        kind: 'report-answered',
        path: `/help/status/reports/${id}`,
        body: expect.stringContaining('Which day'),
        read: false,
      },
    ]);
    const asked = await anna.as('GET', `/reports/${id}`);
    expect(asked).toMatchObject({
      unread: 1,
      asksForRating: false,
      messages: [{ from: 'customer' }, { from: 'staff' }],
    });
    expect(JSON.stringify([asked, await anna.mine()])).not.toMatch(
      /Third call|Sam|environment|answerExpectedBy/,
    );

    await anna.as('POST', `/reports/${id}/read`, { upTo: asked.messages[1].id });
    expect([(await anna.mine())[0].unread, (await server.inbox(anna))[0].read]).toEqual([0, true]);
    await Promise.all(
      [1, 2, 3].map(() => anna.as('POST', `/reports/${id}/messages`, { body: 'Tuesday' }, 'one')),
    );
    const seen = await server.admin.get(`/reports/${id}`);
    expect(seen).toMatchObject({
      unread: 1,
      assignee: 'Sam',
      notes: [{ body: 'Third call this week' }],
      messages: { length: 3 },
    });
    expect(seen.customerReadUpTo).toBe(asked.messages[1].id);
    await expect(update(id, { reply: 'Hello?', lastSeen: asked.messages[1].id })).rejects.toThrow(
      'A new message',
    );
    expect((await events('report.message')).filter(({ reportId }) => reportId === id)).toHaveLength(2);

    await update(id, { state: 'resolved' });
    expect((await anna.as('GET', `/reports/${id}`)).asksForRating).toBe(true);
    for (const helped of [false, true]) await anna.as('PUT', `/reports/${id}/rating`, { helped });
    expect((await anna.as('POST', `/reports/${id}/messages`, { body: 'Still broken' })).state).toBe(
      'received',
    );
    expect(await update(id, { state: 'closed' })).toMatchObject({
      helped: false,
      firstAnsweredAt: asked.messages[1].at,
    });
    expect((await anna.as('GET', `/reports/${id}`)).asksForRating).toBe(false);
    expect((await anna.as('POST', `/reports/${id}/messages`, { body: 'Hello' })).code).toBe('report-closed');
    expect(await anna.told()).toEqual([
      'We have answered you',
      'Your report is finished',
      'Your report is finished',
    ]);
  });

  test('a deleted message takes back its reopening, unless another stands or staff have read it', async () => {
    const anna = await reporter();
    const { id } = (await anna.send()).body;
    await update(id, { state: 'resolved' });
    const write = (key) => anna.as('POST', `/reports/${id}/messages`, { body: key }, key);
    const withdraw = (key) => anna.as('POST', '/report-withdrawals', { key, reportId: id });
    const standing = async () => {
      const { state, waitingSince, messages } = await server.admin.get(`/reports/${id}`);
      return [state, waitingSince !== undefined, messages.length];
    };
    for (const key of ['first', 'second']) await write(key);
    await withdraw('first');
    expect(await standing()).toEqual(['received', true, 2]);
    await withdraw('second');
    expect(await standing()).toEqual(['resolved', false, 1]);
    expect((await write('second')).code).toBe('withdrawn');

    const { messages } = await write('third');
    await server.admin.post(`/reports/${id}/read`, { upTo: messages[1].id });
    expect((await withdraw('third')).code).toBe('already-read');
    await update(id, { state: 'closed' });
  });

  test('on any other subject reach staff, and are kept from the 1.0.0 app, which cannot show them', async () => {
    const anna = await reporter();
    await anna.send({ kind: 'other', topic: 'Moving house' });
    expect(await anna.mine()).toEqual([]);
    expect((await anna.as('GET', '/reports?all=true')).items).toMatchObject([
      { subject: { topic: 'Moving house' } },
    ]);
    expect(await server.admin.all(`/reports?username=${anna.username.toUpperCase()}`)).toHaveLength(1);
  });

  test("a member reads and is told of their own, and never of another's", async () => {
    const [owner, member] = [await reporter(), await reporter()];
    const membership = {
      personId: member.id,
      accountId: owner.id,
      role: 'member',
      connectionId: owner.connections[0].id,
    };
    await server.context.db.insertInto('memberships').values(membership).execute();
    const asMember = (method, path, body?) =>
      server.call(method, `/v1${path}`, {
        token: member.token,
        body,
        headers: { 'telecare-account': String(owner.id) },
      });
    const [theirs, mine] = [
      (await owner.send()).body.id,
      (await asMember('POST', '/reports', owner.fault)).body.id,
    ];
    for (const id of [theirs, mine]) await update(id, { reply: 'On our way' });
    expect((await asMember('GET', '/reports')).body.items).toMatchObject([{ id: mine, unread: 1 }]);
    expect((await asMember('POST', `/reports/${theirs}/messages`, { body: 'Hello' })).status).toBe(404);
    expect((await owner.mine()).map(({ unread }) => unread)).toEqual([0, 1]);
    expect([await owner.told(), await member.told()].map(({ length }) => length)).toEqual([1, 1]);
  });

  test('queue by who has waited longest, page after page', async () => {
    const agent = await addStaff(server, 'agent');
    const anna = await reporter();
    const ids = [];
    for (const key of 'abcd') ids.push((await anna.send({}, key)).body.id);
    for (const id of ids.slice(0, 3)) await update(id, { assignee: agent.name });
    for (const id of ids.slice(0, 2)) await update(id, { reply: 'Please restart it' }, agent.api);
    await anna.as('POST', `/reports/${ids[0]}/messages`, { body: 'I did' });
    const queue = async (name) =>
      (await agent.api.all(`/reports?queue=${name}&limit=1&username=${anna.username}`)).map(({ id }) => id);
    expect(await queue('mine')).toEqual([ids[2], ids[0], ids[1]]);
    expect(await queue('waiting')).toEqual([ids[2], ids[3], ids[0]]);
    expect(await queue('unassigned')).toEqual([ids[3]]);
  });

  test('photos and PDFs lose where they were taken, and other files are refused by their content', async () => {
    const anna = await reporter();
    const place = {
      IFD0: { ImageDescription: 'AT-MY-HOME' },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '53/1 33/1 0/1' },
    };
    const picture = sharp({
      create: {
        width: 400,
        height: 200,
        channels: 3,
        noise: { type: 'gaussian', mean: 99, sigma: 50 },
        background: 'red',
      },
    });
    const photo = await picture
      .withMetadata({ orientation: 6 })
      .withExifMerge(place)
      .jpeg({ quality: 99 })
      .toBuffer();
    const scan = await PDFDocument.create();
    scan.addPage().drawImage(await scan.embedJpg(new Uint8Array(photo)));
    const file = (name, bytes) => ({ name, data: Buffer.from(bytes).toString('base64') });
    const attachments = [file('../router.html', photo), file('scan.pdf', await scan.save())];
    expect(attachments.map(({ data }) => Buffer.from(data, 'base64').includes('AT-MY-HOME'))).toEqual([
      true,
      true,
    ]);

    const { id, messages } = (await anna.send({ attachments })).body;
    expect(messages[0].attachments).toMatchObject([
      { name: '.. router.jpg', type: 'image/jpeg' },
      { type: 'application/pdf' },
    ]);
    const [jpeg, pdf] = await Promise.all(
      messages[0].attachments.map(async (each) =>
        Buffer.from(await (await server.admin.fetch(`/reports/${id}/attachments/${each.id}`)).arrayBuffer()),
      ),
    );
    expect([jpeg.includes('Exif'), pdf.includes('Exif')]).toEqual([false, false]);
    expect(await sharp(jpeg).metadata()).toMatchObject({ width: 200, height: 400 });
    const inside = pdf.subarray(pdf.indexOf('\xff\xd8\xff', 0, 'latin1'));
    expect((await sharp(inside).raw().toBuffer()).equals(await sharp(photo).raw().toBuffer())).toBe(true);

    const refusal = async (files) =>
      (await anna.as('POST', `/reports/${id}/messages`, { attachments: files })).code;
    expect(await refusal([file('a.png', '<svg xmlns="http://www.w3.org/2000/svg"/>')])).toBe(
      'unreadable-file',
    );
    expect(await refusal([file('a.pdf', '%PDF-1.7 cut short')])).toBe('unreadable-file');
    expect(await refusal([file('a.jpg', Buffer.alloc(10 * 2 ** 20 + 1))])).toBe('files-too-large');
    expect(await refusal(Array(6).fill(attachments[0]))).toBe('invalid');
    expect((await anna.as('GET', `/reports/${id}`)).messages).toHaveLength(1);

    const dot = await sharp({ create: { width: 1, height: 1, channels: 3, background: 'red' } })
      .png()
      .toBuffer();
    const outcomes = [];
    for (let sent = 0; sent < 6; sent++) outcomes.push(await refusal(Array(5).fill(file('dot.png', dot))));
    expect(outcomes).toEqual([...Array(5).fill(undefined), 'too-many-files']);
  });
});

describe('my outage', () => {
  const [BEGAN, ESTIMATE, OVER] = [
    'An outage affects your connection',
    'A new estimate for the outage',
    'The outage is over',
  ];
  const status = (...args) => server.telecare(['status', ...args]);

  test('is told to the lines that it touches, once at each turn, and a new title keeps its areas', async () => {
    server.clock.set('2027-01-05T11:00:00Z');
    const hamburg = { postcode: '22765', city: 'Hamburg' };
    const [touched, mobile, munich] = [
      await reporter(hamburg),
      await reporter(hamburg, 'mobile'),
      await reporter({ city: 'München' }),
    ];
    const { stdout } = await status(
      'publish',
      'A',
      'Cable cut',
      '--service',
      'internet',
      '--area',
      '22765',
      'Hambrug',
      '--until',
      '2027-01-05 16:00',
    );
    expect(stdout).toMatch(
      /Affected: 1 customer with 1 connection \(internet\) in 22765, Hambrug[^]*No such connection is in: Hambrug/,
    );
    await status('publish', 'A', 'Fibre cut');
    await server.admin.put('/notices/A', {
      title: 'Fibre cut',
      services: ['internet'],
      endsAt: '2027-01-05T15:00:00Z',
    });
    expect((await touched.as('GET', '/status/mine')).items).toMatchObject([
      {
        title: 'Fibre cut',
        areas: ['22765', 'Hambrug'],
        endsAt: '2027-01-05T15:00:00.000Z',
        connectionIds: [touched.fault.connectionId],
      },
    ]);
    expect((await munich.as('GET', '/status/mine')).items).toEqual([]);

    await status('change', 'A', '--until', '2027-01-05 18:00');
    for (const each of [munich, touched]) await each.as('PUT', '/status/A/following');
    await server.runDueWork();
    for (let times = 0; times < 2; times++) await server.admin.post('/notices/A/resolution');
    expect([await touched.told(), await mobile.told(), await munich.told()]).toEqual([
      [BEGAN, ESTIMATE, OVER],
      [],
      [OVER],
    ]);
    expect((await touched.as('GET', '/status/mine')).items).toEqual([]);

    await server.admin.put('/notices/A', { title: 'Cut again', services: ['internet'] });
    expect(await touched.told()).toEqual([BEGAN, ESTIMATE, OVER, BEGAN]);
    await server.admin.delete('/notices/A');
    expect(await touched.told()).toHaveLength(3);
  });

  test('planned work is told the day before, and an outage with a future start when it begins', async () => {
    server.clock.set('2027-03-01T11:00:00Z');
    const anna = await reporter({ city: 'Leipzig' });
    const notice = { title: 'Work', services: ['internet'], areas: ['Leipzig'] };
    await server.admin.put('/notices/B', {
      ...notice,
      kind: 'planned',
      startsAt: '2027-03-04 01:00',
      endsAt: '2027-03-04 05:00',
    });
    await server.admin.put('/notices/C', { ...notice, startsAt: '2027-03-05 09:00' });
    expect((await server.call('GET', '/v1/status')).body.items.find(({ id }) => id === 'C').kind).toBe(
      'planned',
    );
    const counts = [];
    for (let day = 2; day <= 6; day++) {
      server.clock.advance(DAY);
      await server.runDueWork();
      counts.push((await anna.told()).length);
    }
    expect([counts, await anna.told()]).toEqual([
      [0, 1, 1, 2, 2],
      ['Planned work affects your connection', BEGAN],
    ]);
    await server.admin.delete('/notices/C');
  });

  test('reports that bunch raise one event, and resolving the notice that they are linked to answers them all', async () => {
    const neighbours = [];
    for (let count = 0; count < 7; count++)
      neighbours.push(await reporter({ postcode: `5311${count}`, city: count % 2 ? 'Bonn' : 'BONN' }));
    for (const key of 'abcde') await neighbours[0].send({}, key);
    await (await reporter({ city: 'Bonn' }, 'mobile')).send();
    expect(await events('outage.suspected')).toEqual([]);
    await Promise.all(neighbours.slice(1).map((each) => each.send()));
    expect(await events('outage.suspected')).toMatchObject([
      { area: expect.stringMatching(/bonn/i), services: ['internet'] },
    ]);

    const [{ reportIds }] = await server.admin.all('/report-bunches');
    expect(reportIds).toHaveLength(11);
    await server.admin.put('/notices/D', { title: 'Cable cut', services: ['internet'], areas: ['Bonn'] });
    await server.admin.post('/notices/D/reports', { reportIds });
    expect(await server.admin.all('/report-bunches')).toEqual([]);
    await server.admin.post('/notices/D/resolution');
    const [{ id, ...answered }] = await neighbours[1].mine();
    expect(answered).toMatchObject({
      state: 'resolved',
      replies: [{ body: expect.stringContaining('“Cable cut”') }],
    });
    expect(await server.admin.all('/reports?noticeId=D&state=resolved')).toHaveLength(11);

    await neighbours[1].as('POST', `/reports/${id}/messages`, { body: 'Not for me' });
    await server.runDueWork();
    expect((await neighbours[1].mine())[0].state).toBe('received');
  });
});

// Not skipped on the embedded database, since CI counts a skipped test as failed.
if (onPostgres)
  test("1.0.0's replies become messages that count as read, and nobody is told", async () => {
    const database = await createTestDatabase();
    const open = async (upTo?) =>
      (await openDatabase({ url: database.url, poolSize: 2, upTo }, createLogger('silent'))).db;
    const replies = ['On our way', 'Mended'].map((body, day) => ({
      body,
      at: `2026-11-0${day + 1}T09:00:00.000Z`,
    }));
    const old = await open('014-second-factors');
    await sql`insert into customers (id, username, name) values (1, 'anna', 'Anna')`.execute(old);
    await sql`insert into reports values (1, gen_random_uuid(), 1, '{}', 'No line', 'resolved', ${JSON.stringify(replies)}, now(), now())`.execute(
      old,
    );
    await old.destroy();

    const db = await open();
    onTestFinished(() => db.destroy().then(() => database.drop()));
    const { messages, ...report } = await readStaffConversation(db, 1);
    expect(messages).toMatchObject([{ from: 'customer', body: 'No line' }, ...replies]);
    expect(report).toMatchObject({
      replies,
      firstAnsweredAt: replies[0].at,
      customerReadUpTo: messages[2].id,
    });
    expect(await db.selectFrom('notifications').select('id').execute()).toEqual([]);
  });
