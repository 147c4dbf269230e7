import type { NewNews, StaffNews } from '../../src/shared/contract/news';
import type { Seed } from './seed';

const NOTE = '\n\nThis item is made up, for demonstration.';

const ITEMS: (NewNews & { page?: string })[] = [
  {
    topic: 'news',
    title: 'Your bill now explains itself',
    body: 'Open any bill to see what changed since the month before: new charges, ended discounts and usage, connection by connection.',
  },
  {
    topic: 'offers',
    title: 'Twice the data, all of next month',
    body: 'Every mobile plan gets double its allowance next month. There is nothing to activate and nothing to cancel.',
    page: 'offers/double-data',
  },
  {
    topic: 'news',
    title: 'Beware of texts about unpaid bills',
    body: 'Some customers have had texts that ask for card details. We never do that. Pay only in this app, in a shop or by bank transfer.',
    page: 'security',
  },
  {
    topic: 'news',
    title: 'Fibre reaches 40,000 more homes in Leipzig',
    body: 'The digging in Plagwitz and Connewitz is finished. Addresses there can order up to 1 Gbit/s from this week, and keep their number.',
    page: 'fibre',
  },
];

export const seedNews: Seed = async ({ admin, operator }) => {
  const known = new Set((await admin.all<StaffNews>('/news')).map(({ title }) => title));
  for (const { page, body, ...item } of ITEMS.filter(({ title }) => !known.has(title))) {
    const url = page && new URL(page, operator.contacts.website).href;
    await admin.post('/news', { ...item, body: body + NOTE, url });
  }
};
