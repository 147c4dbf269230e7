import type { Demo } from '../../sandbox/demo-server';
import { DEMO_CUSTOMERS } from '../../sandbox/demo/people';
import { callAt } from '../../server/testing/call';
import { addCustomer } from '../../server/testing/test-customers';

export interface StaffScreen {
  name: string;
  /** Under `/staff/`, on the demo's content. */
  path: string | ((demo: Demo) => Promise<string>);
}

async function openConversation({ url, context }: Demo) {
  const { token } = await addCustomer(context);
  const body = { kind: 'other', topic: 'Umzug im März', description: 'Kann ich meinen Anschluss mitnehmen?' };
  return `conversations/${(await callAt(url, 'POST', '/v1/reports', { token, body })).body.id}`;
}

/** Every screen of the staff app, and each tab of one. The walk fails if the rail has a section that this lacks. */
export const STAFF_SCREENS: StaffScreen[] = [
  { name: 'customers', path: 'customers' },
  { name: 'customer', path: `customers/${DEMO_CUSTOMERS[0].username}` },
  { name: 'conversations', path: 'conversations' },
  { name: 'conversation', path: openConversation },
  { name: 'outages', path: 'outages' },
  { name: 'news', path: 'content' },
  ...['faqs', 'shops', 'hotspots', 'services', 'movies', 'contests'].map((name) => ({
    name,
    path: `content?tab=${name}`,
  })),
  { name: 'forum', path: 'forum' },
  { name: 'forum-latest', path: 'forum?tab=latest' },
  { name: 'imports', path: 'imports' },
  { name: 'bill-reviews', path: 'money' },
  { name: 'reconciliation', path: 'money?tab=reconciliation' },
  { name: 'stuck-orders', path: 'money?tab=orders' },
  { name: 'undelivered-events', path: 'money?tab=events' },
  { name: 'exports', path: 'money?tab=exports' },
  { name: 'overview', path: 'overview' },
  { name: 'team', path: 'team' },
  { name: 'tokens', path: 'team?tab=tokens' },
  { name: 'audit-log', path: 'team?tab=audit' },
  { name: 'preferences', path: 'preferences' },
  { name: 'nothing-here', path: 'no-such-screen' },
];
