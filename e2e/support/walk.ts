import { expect, type Page } from '@playwright/test';
import { signInAs } from '../../sandbox/demo/as-customer';
import { DEMO_PASSWORD } from '../../sandbox/demo/people';
import type { Demo } from '../../sandbox/demo-server';
import { DEMO_MAILBOX } from '../../sandbox/stand-ins/mailbox';
import { addBill } from '../../server/testing/test-bills';
import type { Screen } from './every-screen';
import { expectChosen, segment } from './screens';

export const HOUSEHOLD = { username: 'demo', password: DEMO_PASSWORD };

type Ids = Record<string, string>;
const furnished = new Map<string, Promise<Ids>>();

/** Gives the demo household a payment and a report, once a server, and finds an id for each kind of detail screen. */
export function furnish(demo: Demo) {
  if (!furnished.has(demo.url)) furnished.set(demo.url, addAndFind(demo));
  return furnished.get(demo.url)!;
}

async function addAndFind({ url, context }: Demo): Promise<Ids> {
  const call = await signInAs(url, HOUSEHOLD.username, HOUSEHOLD.password);
  const first = async (path, matches = (_item) => true) => (await call('GET', path)).items.find(matches).id;

  const customers = context.db.selectFrom('accounts').select('id');
  const customer = await customers.where('username', '=', HOUSEHOLD.username).executeTakeFirstOrThrow();
  await addBill(context, customer, { period: '2020-01', currency: context.operator.currency });
  const old = await first('/bills?limit=50', ({ period }) => period === '2020-01');
  const payment = await call('POST', `/bills/${old}/payments`);
  const body = new URLSearchParams({ status: 'paid' });
  await fetch(payment.checkoutUrl, { method: 'POST', body, redirect: 'manual' });
  await expect.poll(async () => (await call('GET', `/bills/${old}`)).status).toBe('paid');

  const connection = await first('/connections', ({ kind }) => kind === 'mobile');
  const description = 'Calls drop after a minute or two, at home and in town.';
  const report = await call('POST', '/reports', { kind: 'fault', connectionId: connection, description });

  const internet = await first('/connections', ({ kind }) => kind === 'internet');
  const fault = {
    kind: 'fault',
    connectionId: internet,
    description: 'The router blinks red.',
    tried: ['Check the cables: Done.'],
  };
  const visited = (await call('POST', '/reports', fault)).id;
  const { slots } = await call('GET', `/reports/${visited}/visit`);
  await call('PUT', `/reports/${visited}/visit`, { slotId: slots[0].id });
  await call('POST', `/connections/${internet}/contract-requests`, { action: 'cancel' });

  const { username, password } = DEMO_MAILBOX;
  const { accessToken } = await call('POST', '/mail/session', { username, password });
  const headers = { authorization: `Bearer ${accessToken}` };
  const inbox = await (await fetch(`${url}/v1/mail/messages?folder=inbox`, { headers })).json();

  const channel = await first('/channels');
  const [from, to] = [3, 6].map((hours) => new Date(Date.now() + hours * 3_600_000).toISOString());
  return {
    bill: await first('/bills'),
    payment: payment.id,
    report: report.id,
    internet,
    visited,
    connection,
    service: await first('/services', ({ state }) => state === 'available'),
    shop: await first('/shops'),
    hotspot: await first('/hotspots'),
    channel,
    programme: await first(`/channels/${channel}/programmes?from=${from}&to=${to}`),
    movie: await first('/movies'),
    discussion: await first('/discussions', ({ replyCount }) => replyCount > 1),
    contest: await first('/contests', ({ entered }) => !entered),
    news: await first('/news'),
    person: (await call('GET', '/household')).people[0].id,
    message: inbox.items[0].id,
  };
}

/** Moves within the running app, as a link would, and gives the screen's element. */
export async function visit(page: Page, screen: Screen, ids: Ids) {
  const path = screen.path.replace(/:(\w+)/g, (_, kind) => encodeURIComponent(ids[kind]));
  await page.evaluate((path) => {
    if (location.pathname + location.search === path) return;
    history.pushState(null, '', path);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
  const shown = page.locator(`app-${screen.page}-page:not(.ion-page-invisible) > app-page:visible`);
  await expect(page.locator('app-page:visible').and(shown), `${screen.name} opens`).toHaveCount(1);
  await expect(page.locator('app-page:visible')).toHaveCount(1);
  if (screen.segment !== undefined) await segment(shown).nth(screen.segment).click();
  if (screen.press) await shown.locator(screen.press).click();
  return shown;
}

/** Selects whatever tells a customer to wait. */
export const WAITING = '.skeleton, [aria-busy="true"], .turning';

/** The mailbox has a sign-in of its own, in any language. */
export async function openMailbox(page: Page) {
  const shown = await visit(page, { name: 'mailbox', page: 'mailbox', path: '/more/mail' }, {});
  await shown.locator('input[inputmode="email"]').fill(DEMO_MAILBOX.username);
  await shown.locator('input[type="password"]').fill(DEMO_MAILBOX.password);
  await page.keyboard.press('Enter');
  await expectChosen(segment(shown).first());
}
