import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { afterEach, describe, expect, test } from 'vitest';
import { undoImport } from '../cli/import-client';
import { useTestServer } from '../testing/test-server';
import { DAY, HOUR } from '../utils/durations';

const server = useTestServer();
afterEach(() => server.clock.reset());

const unique = () => `w${randomUUID().replaceAll('-', '').slice(0, 10)}`;
const get = async (path, token = undefined) => (await server.call('GET', `/v1${path}`, { token })).body;
const ids = (list) => list.items.map((item) => item.id);
const search = (q, rest = '', token = undefined) =>
  get(`/forum/search?q=${encodeURIComponent(q)}${rest}`, token);

async function walk(path, between = async () => {}) {
  const seen = [];
  for (let page = await get(path); ; page = await get(`${path}&cursor=${page.next}`)) {
    seen.push(...ids(page));
    if (!page.next) return seen;
    await between();
  }
}

async function addMember() {
  const customer = await server.addCustomer([]);
  const send = (method, path, body = undefined, headers = undefined) =>
    server.call(method, `/v1${path}`, { token: customer.token, body, headers });
  const nickname = unique();
  await send('PUT', '/forum/profile', { nickname, acceptsTerms: true });
  const draft = { category: 'general', title: 'A fair question', body: 'With enough text.' };
  const ask = (fields = {}, headers = undefined) =>
    send('POST', '/discussions', { ...draft, ...fields }, headers);
  const reply = (id, body = 'A reply', headers = undefined) =>
    send('POST', `/discussions/${id}/posts`, { body }, headers);
  return {
    ...customer,
    nickname,
    send,
    ask,
    reply,
    start: async (fields = {}) => (await ask(fields)).body.id,
  };
}

describe('joining', () => {
  test('a post needs a sign-in, a nickname and accepted terms', async () => {
    const body = { category: 'tv', title: 'No picture', body: 'The screen stays black.' };
    expect((await server.call('POST', '/v1/discussions', { body })).status).toBe(401);
    const { token, username, name } = await server.addCustomer([]);
    const post = () => server.call('POST', '/v1/discussions', { token, body });
    const join = (nickname, acceptsTerms = true) =>
      server.call('PUT', '/v1/forum/profile', { token, body: { nickname, acceptsTerms } });
    expect((await post()).body.code).toBe('profile-required');
    expect((await join('Zoë Quick', false)).body.code).toBe('terms-not-accepted');
    for (const nickname of [username, 'Auroria Team', 'The Moderator', '!!!', 'two\nlines']) {
      expect((await join(nickname)).body.code).toBe('nickname-not-allowed');
    }
    expect((await join('Zoë Quick')).body).toEqual({ nickname: 'Zoë Quick' });

    const { status, body: discussion } = await post();
    expect([status, discussion.authorName]).toEqual([201, 'Zoë Quick']);
    const shown = JSON.stringify([
      await get('/discussions'),
      await get(`/discussions/${discussion.id}/posts`),
    ]);
    expect(shown).not.toContain(username);
    expect(shown).not.toContain(name);
    const other = await addMember();
    const taken = await other.send('PUT', '/forum/profile', { nickname: 'zoe_quick', acceptsTerms: true });
    expect(taken.body.errors).toMatchObject([{ field: 'nickname', code: 'nickname-taken' }]);
  });
});

describe('writing', () => {
  test('lengths count trimmed characters, an emoji as one', async () => {
    const member = await addMember();
    const faults = async (fields) => (await member.ask(fields)).body.errors?.map((error) => error.field);
    expect(await faults({ title: '  abc   ' })).toEqual(['title']);
    expect(await faults({ title: '📶'.repeat(4), body: '📶'.repeat(9) })).toEqual(['title', 'body']);
    expect(await faults({ title: '📶'.repeat(121), body: '📶'.repeat(5001) })).toEqual(['title', 'body']);
    expect(await faults({ title: '📶'.repeat(120), body: '📶'.repeat(5000) })).toBeUndefined();
    expect(await faults({ category: 'cooking' })).toEqual(['category']);
  });

  test('half an emoji becomes the replacement character', async () => {
    const { token } = await addMember();
    const body = { category: 'tv', title: 'Cut short \ud83d', body: 'Whole 😀 and half \ude00' };
    const reply = await server.call('POST', '/v1/discussions', { token, body });
    expect([reply.status, reply.body.title]).toEqual([201, 'Cut short \ufffd']);
  });

  test('markup and SQL stay text', async () => {
    const member = await addMember();
    const text = `<script>alert(1)</script> [x](javascript:alert(1)) '); drop table posts; -- \\ & | ! :*`;
    const id = await member.start({ title: text, body: text });
    expect((await get(`/discussions/${id}`)).title).toBe(text);
    expect((await get(`/discussions/${id}/posts`)).items[0].body).toBe(text);
    expect((await search(text)).items.map((hit) => hit.discussion.id)).toEqual([id]);
    expect(await search("' & !")).toEqual({ items: [] });
  });

  test('a retried post appears once, even if the server died before it replied', async () => {
    const member = await addMember();
    const key = { 'idempotency-key': randomUUID() };
    const tries = await Promise.all([member.ask({}, key), member.ask({}, key)]);
    const { id } = tries[0].body;
    await member.reply(id, 'Once only', key);
    await server.context.db.deleteFrom('idempotentWrites').execute();
    expect((await member.ask({}, key)).body.id).toBe(id);
    await member.reply(id, 'Once only', key);
    expect((await get('/discussions?mine=true', member.token)).items).toMatchObject([{ id, replyCount: 1 }]);
  });

  test('the word filter names the word and its field', async () => {
    const member = await addMember();
    const { body } = await member.ask({ body: 'So ein SCHEIẞDRECK hier.' });
    expect(body.errors).toMatchObject([{ field: 'body', code: 'blocked-word' }]);
    expect((await member.ask({ body: 'Reception in Scunthorpe is poor.' })).status).toBe(201);
  });

  test('the eleventh discussion in an hour waits', async () => {
    const member = await addMember();
    for (let count = 0; count < 10; count++) await member.start();
    const refused = await member.ask();
    expect([refused.status, refused.body.code]).toEqual([429, 'posting-limit']);
    server.clock.advance(HOUR);
    expect((await member.ask()).status).toBe(201);
  });

  test('only authors edit, delete and mark the solution', async () => {
    const [asker, helper] = [await addMember(), await addMember()];
    const [before, after] = [unique(), unique()];
    const id = await asker.start({ title: `About ${before}` });
    const [opening] = ids(await get(`/discussions/${id}/posts`));
    const answer = (await helper.reply(id)).body.id;
    const foreign = (await helper.reply(await helper.start())).body.id;
    const solve = (member, postId) => member.send('PUT', `/discussions/${id}/solution`, { postId });

    expect((await asker.send('PUT', `/posts/${answer}`, { body: 'Not mine' })).status).toBe(403);
    expect((await asker.send('DELETE', `/posts/${answer}`)).status).toBe(403);
    expect((await solve(helper, answer)).status).toBe(403);
    expect((await solve(asker, foreign)).status).toBe(404);
    expect((await solve(asker, answer)).body).toMatchObject({ solved: true, solution: { id: answer } });

    expect((await asker.send('PUT', `/posts/${opening}`, { body: 'Short' })).status).toBe(422);
    const edited = await asker.send('PUT', `/posts/${opening}`, {
      title: `About ${after}`,
      body: 'Now with more detail.',
    });
    expect(edited.body.editedAt).toBeDefined();
    expect([ids(await search(before)), ids(await search(after))]).toEqual([[], [opening]]);

    await asker.send('DELETE', `/posts/${opening}`);
    expect(await get(`/discussions/${id}`)).toMatchObject({
      authorName: '',
      title: 'Deleted question',
      withdrawn: true,
      replyCount: 1,
      solved: true,
    });
    await helper.send('DELETE', `/posts/${answer}`);
    expect((await get(`/discussions/${id}`)).code).toBe('not-found');
  });

  test('deleting a customer removes their posts and mends the counts, and undo puts all back', async () => {
    const [leaver, stayer] = [await addMember(), await addMember()];
    const [alone, answered, others] = [await leaver.start(), await leaver.start(), await stayer.start()];
    for (const id of [alone, answered, others, others]) await leaver.reply(id);
    await stayer.reply(answered);
    const threads = () =>
      Promise.all(
        [alone, answered, others].flatMap((id) => [
          get(`/discussions/${id}`),
          get(`/discussions/${id}/posts`),
        ]),
      );
    const before = await threads();
    await server.admin.delete(`/records/customers/${leaver.username}`);
    expect((await get(`/discussions/${alone}`)).code).toBe('not-found');
    expect(await get(`/discussions/${answered}`)).toMatchObject({
      authorName: '',
      title: 'Deleted question',
      replyCount: 1,
    });
    expect(await get(`/discussions/${others}`)).toMatchObject({ authorName: stayer.nickname, replyCount: 0 });

    await undoImport(server.admin, (await server.admin.get('/imports?limit=1')).items[0].id);
    expect(await threads()).toEqual(before);
  });
});

describe('paging', () => {
  test('a thread neither repeats nor skips a post, and counts simultaneous replies', async () => {
    const members = [await addMember(), await addMember(), await addMember(), await addMember()];
    const id = await members[0].start();
    const burst = () => Promise.all(members.flatMap((member) => [member.reply(id), member.reply(id)]));
    await burst();
    const arriving = burst().then(burst);
    let pages = 0;
    const seen = await walk(
      `/discussions/${id}/posts?limit=2`,
      async () => void (++pages === 4 && (await arriving)),
    );
    expect(seen).toEqual(ids(await get(`/discussions/${id}/posts`)));
    expect(seen).toHaveLength(25);
    expect((await get(`/discussions/${id}`)).replyCount).toBe(24);
  });

  test('the list neither repeats nor skips a discussion that gets a reply meanwhile', async () => {
    const member = await addMember();
    const started = [];
    for (let count = 0; count < 7; count++) started.unshift(await member.start({ category: 'telephony' }));
    const seen = await walk('/discussions?category=telephony&limit=2', async () => {
      for (const index of [0, 3, 6]) await member.reply(started[index]);
      await member.start({ category: 'telephony' });
    });
    expect(seen).toEqual(started);
  });

  test('"mine" lists what the customer started or answered, and needs a sign-in', async () => {
    const [one, other] = [await addMember(), await addMember()];
    const [own, answered] = [await one.start(), await other.start(), await other.start()];
    await one.reply(answered);
    expect(ids(await get('/discussions?mine=true', one.token))).toEqual([answered, own]);
    expect((await server.call('GET', '/v1/discussions?mine=true')).status).toBe(401);
  });
});

describe('search', () => {
  test('ignores case, accents, hyphens and endings, and needs every word', async () => {
    const member = await addMember();
    const id = await member.start({
      category: 'internet',
      title: 'Wi-Fi repeaters',
      body: 'Ständige Störungen bei 5G im Café.',
    });
    for (const q of ['wifi REPEATER', 'wi-fi', 'storung cafe', 'the repeater', '5g', 'Stoerung', 'wlan']) {
      expect((await search(q)).items, q).toMatchObject([
        { discussion: { id }, excerpt: 'Ständige Störungen bei 5G im Café.' },
      ]);
    }
    expect((await search('repeater satellite')).items).toEqual([]);
    expect((await search('repeater', '&category=tv')).items).toEqual([]);
    expect(ids(await get('/forum/similar?q=Which repeater for my wifi at home'))).toEqual([id]);
  });

  test('pages through matches that lie far apart, newest first', async () => {
    const member = await addMember();
    const word = unique();
    const id = await member.start();
    const posted = [];
    for (const gap of [1, 255, 1, 4000, 300, 70_000, 1, 3_000_000, 600, 1]) {
      await sql`select setval('posts_id_seq', nextval('posts_id_seq') + ${gap}::bigint - 1)`.execute(
        server.context.db,
      );
      posted.unshift((await member.reply(id, `About ${word}`)).body.id);
    }
    expect(ids(await search(word))).toEqual(posted);
    expect(await walk(`/forum/search?q=${word}&limit=3`)).toEqual(posted);
  });
});

describe('moderation', () => {
  test('a reported post is queued once, and when hidden leaves lists, search and counts', async () => {
    const [asker, spammer] = [await addMember(), await addMember()];
    const word = unique();
    const id = await asker.start();
    const quiet = await get(`/discussions/${id}`);
    const spam = (await spammer.reply(id, `Buy ${word}`)).body.id;
    await asker.send('PUT', `/discussions/${id}/solution`, { postId: spam });
    const report = () => asker.send('POST', `/posts/${spam}/reports`, { reason: 'spam' });
    await Promise.all([report(), report()]);
    await spammer.send('PUT', `/posts/${spam}`, { body: `Harmless ${word}` });

    const queue = JSON.parse((await server.telecare(['forum', 'queue', '--json'])).stdout);
    expect(queue).toMatchObject([
      { reportedBody: `Buy ${word}`, post: { id: spam, body: `Harmless ${word}` } },
    ]);
    expect((await server.telecare(['forum', 'hide', spam])).code).toBe(0);
    await server.admin.put(`/forum/posts/${spam}/hidden`);

    expect(await get(`/discussions/${id}`)).toEqual(quiet);
    expect(ids(await get(`/discussions/${id}/posts`))).not.toContain(spam);
    expect((await search(word)).items).toEqual([]);
    expect((await get(`/posts/${spam}`)).code).toBe('not-found');
    expect(await server.admin.all('/forum/reports')).toEqual([]);
    expect(await server.admin.all('/forum/posts?hidden=true')).toMatchObject([{ id: spam }]);

    await server.admin.delete(`/forum/posts/${spam}/hidden`);
    expect(await get(`/discussions/${id}`)).toMatchObject({
      replyCount: 1,
      solved: true,
      solution: { id: spam },
    });
    expect(ids(await search(word))).toEqual([spam]);
  });

  test('a report outlives the post that its author deletes, until a moderator has seen it', async () => {
    const [author, reader] = [await addMember(), await addMember()];
    const id = await author.start({ title: 'A threat', body: 'I know where you live.' });
    const [post] = (await get(`/discussions/${id}/posts`)).items;
    await reader.send('POST', `/posts/${post.id}/reports`, { reason: 'abuse' });
    await author.send('DELETE', `/posts/${post.id}`);
    expect(await server.admin.all('/forum/reports')).toMatchObject([
      {
        post: {
          deleted: true,
          title: 'A threat',
          body: post.body,
          authorId: post.authorId,
          authorName: author.nickname,
        },
      },
    ]);
    await server.admin.put(`/forum/posts/${post.id}/hidden`);
    const kept = server.context.db
      .selectFrom('forumComplaints')
      .selectAll()
      .where('postId', '=', Number(post.id));
    expect(await kept.execute()).toEqual([]);
  });

  test("the asker hears of others' replies, and an author that their posts were hidden", async () => {
    const [asker, helper, pest] = [await addMember(), await addMember(), await addMember()];
    const id = await asker.start({ title: 'Who knows?' });
    const pests = [(await pest.reply(await pest.start())).body];
    await asker.send('PUT', `/forum/blocks/${pests[0].authorId}`);
    await Promise.all([asker.reply(id), pest.reply(id)]);
    const answer = (await helper.reply(id, 'Nobody does.')).body.id;
    await server.admin.post(`/forum/discussions/${id}/posts`, { body: 'We do.' });
    const told = async (member) =>
      (await member.send('GET', '/notifications')).body.items.filter(({ path }) => path.startsWith('/help'));
    expect(await told(asker)).toMatchObject([
      { kind: 'forum-reply' },
      { body: 'Someone replied to your discussion “Who knows?”.', path: `/help/forum/${id}?reply=${answer}` },
    ]);

    for (let time = 0; time < 2; time++) await server.admin.put(`/forum/posts/${answer}/hidden`);
    expect(await told(helper)).toMatchObject([
      { kind: 'post-hidden', body: expect.stringContaining('“Nobody does.”') },
    ]);
    await server.admin.put(`/forum/members/${pests[0].authorId}/ban`, { reason: 'Spam', hidePosts: true });
    expect(await told(pest)).toMatchObject([{ body: expect.stringContaining('3 of your posts') }]);
  });

  test('a detail is removed from a post, its title and the search', async () => {
    const [asker, helper] = [await addMember(), await addMember()];
    const secret = unique();
    const id = await asker.start({ title: `Call ${secret}` });
    const reply = (await helper.reply(id, `Is ${secret} yours? ${secret}?`)).body.id;
    await asker.send('POST', `/posts/${reply}/reports`, { reason: 'personal-data', note: secret });
    expect((await server.telecare(['forum', 'redact', reply, 'Elsewhere'])).stderr).toMatch(
      /Copy it exactly/,
    );
    expect(await server.admin.post(`/forum/posts/${reply}/redactions`, { text: secret })).toMatchObject({
      title: 'Call [removed]',
      body: 'Is [removed] yours? [removed]?',
    });
    expect([(await search(secret)).items, await server.admin.all('/forum/reports')]).toEqual([[], []]);
  });

  test('hiding an opening post hides its discussion and the replies', async () => {
    const member = await addMember();
    const word = unique();
    const id = await member.start();
    const reply = (await member.reply(id, `About ${word}`)).body.id;
    const [opening] = ids(await get(`/discussions/${id}/posts`));
    await server.admin.put(`/forum/posts/${opening}/hidden`);
    expect(ids(await get('/discussions'))).not.toContain(id);
    expect((await search(word)).items).toEqual([]);
    for (const path of [`/discussions/${id}/posts`, `/posts/${reply}`])
      expect((await get(path)).code).toBe('not-found');
    expect((await member.reply(id)).status).toBe(404);
    await server.admin.delete(`/forum/posts/${opening}/hidden`);
    expect((await get('/discussions')).items[0]).toMatchObject({ id, replyCount: 1 });
  });

  test('a locked discussion takes only staff replies, which are badged', async () => {
    const member = await addMember();
    const id = await member.start();
    await server.admin.put(`/forum/discussions/${id}/lock`);
    expect((await member.reply(id)).body.code).toBe('discussion-locked');
    await server.telecare(['forum', 'reply', id], 'This is fixed.\n');
    expect((await get(`/discussions/${id}/posts`)).items).toMatchObject([
      { staff: false },
      { staff: true, authorName: 'Auroria', body: 'This is fixed.' },
    ]);
    await server.admin.delete(`/forum/discussions/${id}/lock`);
    expect((await member.reply(id)).status).toBe(201);
  });

  test('a ban stops posting until it runs out, and may hide what was written', async () => {
    const [asker, troll] = [await addMember(), await addMember()];
    const id = await asker.start();
    const own = await troll.start();
    await troll.reply(id);
    const { authorId } = (await troll.reply(id)).body;
    await server.telecare(['forum', 'ban', authorId, '--reason', 'Insults', '--days', '1', '--hide-posts']);
    expect((await troll.reply(id)).body).toMatchObject({
      code: 'banned',
      detail: expect.stringContaining('Insults'),
    });
    expect((await get(`/discussions/${id}`)).replyCount).toBe(0);
    expect((await get(`/discussions/${own}`)).code).toBe('not-found');
    server.clock.advance(DAY);
    expect((await troll.reply(id)).status).toBe(201);
  });

  test('a block hides a member from the one who blocked, and from nobody else', async () => {
    const [reader, bore] = [await addMember(), await addMember()];
    const word = unique();
    const [id, theirs] = [await reader.start(), await bore.start()];
    const post = (await bore.reply(id, `About ${word}`)).body;
    const sightings = async (token) => [
      ids(await get('/discussions', token)).includes(theirs),
      ids(await get(`/discussions/${id}/posts`, token)).includes(post.id),
      ids(await search(word, '', token)).includes(post.id),
    ];
    await reader.send('PUT', `/forum/blocks/${post.authorId}`);
    expect(await sightings(reader.token)).toEqual([false, false, false]);
    expect(await sightings(undefined)).toEqual([true, true, true]);
    expect((await get('/forum/blocks', reader.token)).items).toEqual([
      { id: post.authorId, nickname: bore.nickname },
    ]);
    await reader.send('DELETE', `/forum/blocks/${post.authorId}`);
    expect(await sightings(reader.token)).toEqual([true, true, true]);
  });
});
