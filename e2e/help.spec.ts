import { randomUUID } from 'node:crypto';
import { importRecords } from '../server/cli/import-client';
import { addCustomer } from '../server/testing/test-customers';
import { callAt } from '../server/testing/call';
import { DAY } from '../server/utils/durations';
import { expect, expectAccessible, expectNothingCutOff, test } from './support/fixtures';
import { button, dialog, field, signIn } from './support/screens';

const unique = () => `w${randomUUID().slice(0, 8)}`;
const post = (page, text) => page.getByRole('article').filter({ hasText: text });
const HOSTILE =
  '<script>window.hacked = 1</script> <img src=x onerror="window.hacked = 1"> [tap](javascript:window.hacked=1)';

async function join(demo, customer = undefined) {
  const { token } = customer ?? (await addCustomer(demo.context, []));
  const send = async (method, path, body) =>
    (await callAt(demo.url, method, `/v1${path}`, { token, body })).body;
  const { nickname } = await send('PUT', '/forum/profile', { nickname: unique(), acceptsTerms: true });
  return {
    nickname,
    ask: async (title = 'A question') =>
      (await send('POST', '/discussions', { category: 'general', title, body: 'With enough text.' })).id,
    reply: (id, body) => send('POST', `/discussions/${id}/posts`, { body }),
  };
}

async function review(page, shot, name) {
  await shot(name);
  await expectAccessible(page);
  await expectNothingCutOff(page);
}

async function choose(page, text, option) {
  await post(page, text)
    .getByRole('button', { name: /^Options/ })
    .click();
  await dialog(page).getByRole('button', { name: option }).click();
}

test('FAQs open by category, and search forgives a typo with no network', async ({ phone, page, shot }) => {
  await phone.launch('/help');
  const internet = page.getByRole('link', { name: /^Internet \d+ questions/ });
  await expect(internet).toBeVisible();
  await shot('help');
  await internet.click();
  await page.getByRole('button', { name: /^My internet is down/ }).click();
  await expect(page.locator('ol > li').filter({ hasText: 'Unplug the router' })).toBeVisible();
  await review(page, shot, 'faq-category');

  await phone.setNetwork('offline');
  await phone.restart('/help');
  await page.getByRole('searchbox').fill('wifi pasword');
  const best = page.getByRole('listitem').first();
  await expect(best).toContainText('How do I change my Wi-Fi password?');
  await expect(best.locator('.row-title mark')).toHaveText(['Wi-Fi', 'password']);
  await expect(page.getByText('Last updated')).toBeVisible();
  await review(page, shot, 'faq-search');
  await page.getByRole('searchbox').fill('xylophon');
  await expect(page.getByText('No answer found')).toBeVisible();
});

test('an answer leads to its screen, and staff learn what did not help or was not found', async ({
  phone,
  page,
  demo,
  customer,
  shot,
}) => {
  await phone.launch('/help', { as: customer });
  await expect(page.getByRole('link', { name: /^Billing \d+ questions/ })).toBeVisible();
  const word = `q${randomUUID().replace(/[\d-]/g, 'x')}`;
  await page.getByRole('searchbox').fill(word);
  await expect
    .poll(() => demo.admin.all('/empty-searches'))
    .toContainEqual({ area: 'faqs', query: word, count: 1 });

  await page.getByRole('searchbox').fill('direct debit');
  await expect(page.getByRole('listitem')).toHaveCount(1);
  await button(page, /^Can I pay by direct debit/).click();
  await review(page, shot, 'faq-vote');
  await button(page, 'No').click();
  await expect(page.getByText('Sorry about that')).toBeVisible();
  await expect
    .poll(() => demo.admin.all('/faq-scores'))
    .toContainEqual(expect.objectContaining({ id: 'billing-2', notHelped: 1 }));
  await button(page, 'Open my account').click();
  await expect(page).toHaveURL(/\/account$/);
});

test('a question reworded after a lost reply is posted once, in its new words', async ({
  phone,
  page,
  demo,
  customer,
  pageErrors,
}) => {
  pageErrors.allow(/Failed to load resource/);
  await join(demo, customer);
  const word = unique();
  await phone.launch('/help/forum/new', { as: customer });
  await field(page, 'Title').fill(`Tpyo ${word}`);
  await field(page, 'Message').fill('The first wording.');
  await page.route('**/v1/discussions', async (route) => {
    const request = route.request();
    if (request.method() !== 'POST') return route.fallback();
    const { authorization, 'idempotency-key': key } = request.headers();
    const headers = { authorization, 'idempotency-key': key };
    await callAt(demo.url, 'POST', '/v1/discussions', { headers, body: request.postDataJSON() });
    await route.abort();
  });
  await button(page, 'Post').click();
  await expect(page.getByText('No connection')).toBeVisible();
  await page.unroute('**/v1/discussions');

  await field(page, 'Title').fill(`Typo ${word}`);
  await field(page, 'Message').fill('The second wording.');
  await button(page, 'Post').click();
  await expect(post(page, 'The second wording.')).toBeVisible();
  const { items } = (await callAt(demo.url, 'GET', `/v1/forum/search?q=${word}`)).body;
  expect(items).toMatchObject([{ excerpt: 'The second wording.', discussion: { title: `Typo ${word}` } }]);
});

test('a found post goes when it is hidden, and a note to the moderators outlasts a restart', async ({
  phone,
  page,
  demo,
  customer,
}) => {
  const member = await join(demo);
  const id = await member.ask();
  for (const body of ['First', 'Second']) await member.reply(id, body);
  const found = await member.reply(id, 'Soon hidden');
  await phone.launch(`/help/forum/${id}?post=${found.id}`, { as: customer });
  await expect(page.getByText('Found by your search')).toBeVisible();
  await demo.admin.put(`/forum/posts/${found.id}/hidden`);
  await phone.background();
  await phone.foreground();
  await expect(page.getByText(/Soon hidden|Found by your search/)).toHaveCount(0);

  await choose(page, 'First', 'Report');
  await field(page, 'Details (optional)').fill('It names my street.');
  await expect.poll(() => JSON.stringify([...phone.secureStorage.values])).toContain('my street');
  await phone.restart(`/help/forum/${id}`);
  await choose(page, 'First', 'Report');
  await expect(field(page, 'Details (optional)')).toHaveValue('It names my street.');
});

test('FAQs follow the language, and their markup stays text', async ({ phone, page, demo }) => {
  const word = unique();
  const answer = `${HOSTILE} [Preise](https://example.test/preise)`;
  await importRecords(demo.admin, 'faqs', [
    { category: 'tv', language: 'de', question: `Größe ${word}?`, answer },
  ]);
  await phone.launch('/help', { language: 'de' });
  await page.getByRole('searchbox').fill(`grosse ${word}`);
  await button(page, new RegExp(word)).click();
  const item = page.getByRole('listitem');
  await expect(item).toContainText(HOSTILE);
  await expect(item.getByRole('link')).toHaveAttribute('href', 'https://example.test/preise');
  expect(await page.evaluate('window.hacked')).toBeUndefined();
});

test(
  'Acceptance check 9: Forum validation',
  { tag: '@phones' },
  async ({ phone, page, customer, network, shot }) => {
    await phone.launch('/help/forum', { as: customer });
    await button(page, 'New discussion').click();
    await field(page, 'Message').fill('A message that is long enough.');
    for (const title of ['abc', '  📶📶📶  ']) {
      await field(page, 'Title').fill(title);
      await button(page, 'Post').click();
      await expect(page.getByText('Use at least 5 characters')).toBeVisible();
      await expect(page.getByText('3/120')).toBeVisible();
      await expect(field(page, 'Title')).toBeFocused();
    }
    await shot('forum-invalid');
    expect(network.requests.filter((request) => request.startsWith('POST'))).toEqual([]);
  },
);

test('a nickname that was typed outlasts a restart', async ({ phone, page, customer }) => {
  const nickname = unique();
  await phone.launch('/help/forum/profile', { as: customer });
  await field(page, 'Nickname').fill(nickname);
  await expect.poll(() => [...phone.secureStorage.values.values()].join()).toContain(nickname);
  await phone.restart('/help/forum/profile');
  await expect(field(page, 'Nickname')).toHaveValue(nickname);
});

test('a first discussion gets suggestions, asks for a nickname, and stays text', async ({
  phone,
  page,
  customer,
  shot,
}) => {
  await phone.launch('/help/forum', { as: customer });
  await expect(page.getByRole('link', { name: /Win a year of fibre/ })).toBeVisible();
  await shot('forum');
  await button(page, 'New discussion').click();
  await field(page, 'Title').fill('My wifi drops in the evening');
  await expect(page.getByRole('link', { name: /Wi-Fi drops every evening/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Wi-Fi/ }).first()).toBeVisible();
  await review(page, shot, 'forum-new');

  const title = `<b>${unique()}</b> {{title}}`;
  await field(page, 'Title').fill(title);
  await field(page, 'Message').fill(HOSTILE);
  await button(page, 'Post').click();
  const nickname = unique();
  await field(page, 'Nickname').fill(nickname);
  await button(page, 'Join and post').click();
  await expect(page.getByText('Accept the terms to take part')).toBeVisible();
  await review(page, shot, 'forum-join');
  const terms = page.getByRole('checkbox', { name: 'I accept the forum terms' });
  await terms.click();
  await expect(terms).toBeChecked();
  await button(page, 'Join and post').click();

  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  await expect(post(page, nickname)).toContainText(HOSTILE);
  await expect(post(page, nickname).getByRole('link')).toHaveCount(0);
  expect(await page.evaluate('window.hacked')).toBeUndefined();
  await button(page, 'Back').click();
  await button(page, 'My discussions').click();
  await expect(page.getByRole('list', { name: 'Discussions' }).getByRole('link')).toHaveText([
    /<b>.*0 replies/,
  ]);
});

test('a draft survives a lost connection, a restart and an expired session, and is posted once', async ({
  phone,
  page,
  demo,
  customer,
}) => {
  const id = await (await join(demo, customer)).ask();
  const path = `/help/forum/${id}`;
  await phone.launch(path, { as: customer });
  await button(page, 'Reply').click();
  await phone.setNetwork('offline');
  await field(page, 'Your reply').fill('Words worth keeping');
  await button(page, 'Send').click();
  await expect(page.getByRole('alert').filter({ hasText: 'No connection' })).toBeVisible();
  await phone.restart(path);
  await expect(field(page, 'Your reply')).toHaveValue('Words worth keeping');

  await demo.context.db.deleteFrom('sessions').where('personId', '=', customer.id).execute();
  await phone.setNetwork('online');
  await signIn(page, customer);
  await expect(field(page, 'Your reply')).toHaveValue('Words worth keeping');

  // The server takes the reply, but its answer never arrives.
  await page.route('**/posts', async (route) => {
    const request = route.request();
    if (request.method() !== 'POST') return route.fallback();
    const { authorization, 'idempotency-key': key } = request.headers();
    await callAt(demo.url, 'POST', `/v1/discussions/${id}/posts`, {
      headers: { authorization, 'idempotency-key': key },
      body: request.postDataJSON(),
    });
    return route.abort();
  });
  await button(page, 'Send').click();
  await expect(page.getByRole('alert').filter({ hasText: 'No connection' })).toBeVisible();
  await page.unrouteAll();
  await phone.restart(path);
  await button(page, 'Send').click();
  await expect(button(page, 'Reply')).toBeVisible();
  await expect(post(page, 'Words worth keeping')).toHaveCount(1);
  expect((await callAt(demo.url, 'GET', `/v1/discussions/${id}`)).body.replyCount).toBe(1);
});

test('another customer never sees a draft', async ({ phone, page, demo, customer }) => {
  await phone.launch('/help/forum/new', { as: customer });
  await field(page, 'Title').fill('Private words');
  await field(page, 'Message').fill('Not for the next customer.');
  await demo.context.db.deleteFrom('sessions').where('personId', '=', customer.id).execute();
  await phone.background();
  await phone.foreground();
  await signIn(page, await addCustomer(demo.context));
  await expect(field(page, 'Title')).toHaveValue('');
  await expect(field(page, 'Message')).toHaveValue('');
});

test('a guest finds a post, taps Reply, signs in and is back', async ({
  phone,
  page,
  demo,
  customer,
  shot,
}) => {
  await join(demo, customer);
  await phone.launch('/help/forum');
  await page.getByRole('searchbox').fill('lend repeaters');
  const hit = page.getByRole('link', { name: /Wi-Fi drops every evening/ });
  await expect(hit.locator('mark')).toHaveText(['lend', 'repeater']);
  await shot('forum-search');
  await hit.click();
  await expect(page.getByRole('heading', { name: 'Found by your search' })).toBeVisible();
  await expect(post(page, 'lend you a repeater').first()).toContainText('Staff');
  await shot('discussion');

  await button(page, 'Reply').click();
  await signIn(page, customer);
  await expect(page.getByRole('heading', { name: 'Wi-Fi drops every evening upstairs' })).toBeVisible();
  const word = unique();
  await field(page, 'Your reply').fill(`Thanks, ${word}`);
  await review(page, shot, 'discussion-reply');
  await button(page, 'Send').click();
  await expect(post(page, word)).toBeInViewport();
});

test('an author marks the solution, edits, reports, blocks and deletes', async ({
  phone,
  page,
  demo,
  customer,
  shot,
}) => {
  const [author, helper, spammer] = [await join(demo, customer), await join(demo), await join(demo)];
  const id = await author.ask();
  await helper.reply(id, 'Try a cable');
  const spam = await spammer.reply(id, 'Buy my things');
  await author.reply(id, 'Never mind');
  await phone.launch(`/help/forum/${id}`, { as: customer });

  await choose(page, 'Try a cable', 'Mark as the solution');
  await expect(post(page, 'Try a cable')).toContainText('Solution');
  await choose(page, 'With enough text', 'Edit');
  await field(page, 'Title').fill('A better question');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'A better question' })).toBeVisible();

  await choose(page, 'Buy my things', 'Report');
  await review(page, shot, 'forum-report');
  await button(page, 'Send report').click();
  await expect
    .poll(() => demo.admin.all('/forum/reports'))
    .toContainEqual(expect.objectContaining({ post: expect.objectContaining({ id: spam.id }) }));
  await choose(page, 'Buy my things', 'Block');
  await button(page, 'Block').click();
  await expect(post(page, 'Buy my things')).toHaveCount(0);
  await choose(page, 'Never mind', 'Delete');
  await button(dialog(page, 'Delete this post?'), 'Delete').click();
  await expect(page.getByRole('heading', { name: '2 replies' })).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Forum profile').click();
  await expect(field(page, 'Nickname')).toHaveValue(author.nickname);
  await review(page, shot, 'forum-profile');
  await page.getByRole('button', { name: /^Unblock/ }).click();
  await expect(page.getByText('You have not blocked anyone.')).toBeVisible();
});

test('a guest taps Enter, signs in, enters and later sees the win', async ({
  phone,
  page,
  demo,
  customer,
  shot,
}) => {
  const id = unique();
  const contest = {
    id,
    title: 'A small draw',
    prize: 'A tablet',
    rules: 'One entry each.',
    endsAt: new Date(Date.now() + DAY),
  };
  await importRecords(demo.admin, 'contests', [contest]);
  await phone.launch(`/help/contests/${id}`);
  await expect(page.getByText('Apple and Google are not sponsors')).toBeVisible();
  await shot('contest');
  await button(page, 'Enter').click();
  await signIn(page, customer);
  await button(page, 'Enter').click();
  await expect(page.getByText('You are in.')).toBeVisible();
  await expect(button(page, 'Enter')).toHaveCount(0);

  demo.clock.advance(DAY);
  await demo.admin.post(`/draws/${id}`);
  await button(page, 'Refresh').click();
  await expect(page.getByText('Congratulations')).toBeVisible();
  await review(page, shot, 'contest-won');
  await button(page, 'Record of the draw').click();
  await expect(dialog(page)).toContainText('from 1 ticket.');
  await review(page, shot, 'contest-record');
});

test("the server's clock closes a contest that the phone still shows as open", async ({
  phone,
  page,
  demo,
  customer,
}) => {
  const id = unique();
  const endsAt = new Date(Date.now() + DAY);
  await importRecords(demo.admin, 'contests', [
    { id, title: 'A late draw', prize: 'A pen', rules: 'Be quick.', endsAt },
  ]);
  await phone.launch(`/help/contests/${id}`, { as: customer });
  await expect(button(page, 'Enter')).toBeVisible();
  demo.clock.set(new Date(endsAt.getTime() + 1000));
  await button(page, 'Enter').click();
  await expect(page.getByText('This contest has ended.')).toBeVisible();
  await expect(button(page, 'Enter')).toHaveCount(0);
});
