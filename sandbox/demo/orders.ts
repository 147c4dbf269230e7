import { importRecords } from '../../server/cli/import-client';
import type { List } from '../../src/shared/contract/common';
import type { Order } from '../../src/shared/contract/orders';
import { toDecimal } from '../../src/utils/money';
import { FAILING_SERVICE } from '../stand-ins/provisioning';
import type { Seed } from './seed';

// Prices are in minor units, so that they suit any operator's currency.
const CATALOGUE: [code: string, kind: string, name: string, price: number, description: string][] = [
  [
    'DATA-5GB',
    'mobile',
    'Extra 5 GB',
    499,
    'Five more gigabytes every month, at full speed. They are used once your plan’s own allowance is gone.',
  ],
  [
    'ROAM-WORLD',
    'mobile',
    'World roaming',
    999,
    '2 GB and 100 minutes a month in 60 countries outside the EU.',
  ],
  [
    'MULTI-SIM',
    'mobile',
    'Second SIM',
    399,
    'An eSIM for a watch or a tablet, with the same number and the same allowance.',
  ],
  ['VOICEMAIL', 'fixed', 'Voicemail', 0, 'Takes up to 30 messages when you are out or the line is busy.'],
  ['CALLS-EUROPE', 'fixed', 'Europe calls', 395, 'Unlimited calls to landlines in 30 European countries.'],
  [
    'STATIC-IP',
    'internet',
    'Static IP address',
    490,
    'A public IPv4 address that never changes, for a home server or a VPN.',
  ],
  [
    'SAFE-SURF',
    'internet',
    'Safe browsing',
    199,
    'Blocks known fraud and malware sites for every device in your home.',
  ],
  [
    FAILING_SERVICE,
    'internet',
    'Gigabit upgrade',
    1500,
    'Up to 1,000 Mbit/s down and 500 Mbit/s up. In this demo the order always fails, to show what happens then.',
  ],
  ['TV-SPORTS', 'tv', 'Sports pack', 999, 'Live football, tennis and basketball on the sports channels.'],
  ['TV-CINEMA', 'tv', 'Cinema pack', 799, 'Film channels without advertising, and a premiere every Friday.'],
  ['TV-RECORD', 'tv', 'Cloud recording', 299, 'Record 200 hours and watch them on any screen for a year.'],
];

const PLANS_AND_PACKS = [
  ['PLAN-S', 'plan', 'Mobile S', 1299, 8000, '8 GB a month, with unlimited calls and texts.'],
  ['PLAN-M15', 'plan', 'Mobile M, 15 GB', 1899, 15_000, '15 GB a month, with unlimited calls and texts.'],
  ['PLAN-M20', 'plan', 'Mobile M, 20 GB', 2499, 20_000, '20 GB a month, with unlimited calls and texts.'],
  ['PLAN-XL', 'plan', 'Mobile Unlimited', 3499, undefined, 'Unlimited data, calls and texts.'],
  ['PACK-1GB', 'one-off', '1 GB pack', 299, 1000, 'Lasts until your data is renewed.'],
  ['PACK-5GB', 'one-off', '5 GB pack', 799, 5000, 'Lasts until your data is renewed.'],
] as const;

const SUBSCRIPTIONS = [
  { number: 'TV-204817', code: 'TV-SPORTS' },
  { number: '+493023125101', code: 'VOICEMAIL' },
];

export const seedOrders: Seed = async ({ admin, operator }) => {
  const services = CATALOGUE.map(([code, kind, name, price, description]) => {
    return { code, kind, name, description, monthlyPrice: toDecimal(price, operator.currency) };
  });
  await importRecords(admin, 'services', services);
  await importRecords(
    admin,
    'services',
    PLANS_AND_PACKS.map(([code, type, name, price, allowanceMb, description]) => {
      return {
        code,
        kind: 'mobile',
        type,
        name,
        description,
        allowanceMb,
        monthlyPrice: toDecimal(price, operator.currency),
      };
    }),
  );
  // Once someone has ordered, a restart must not bring back what they ended.
  const { items } = await admin.get<List<Order>>('/orders?limit=1');
  if (items.length === 0) await importRecords(admin, 'subscriptions', SUBSCRIPTIONS);
};
