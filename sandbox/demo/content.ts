import { seedCustomers } from './customers';
import { seedHousehold } from './household';
import { seedPlaces } from './places';
import { seedBilling } from './billing';
import { seedDirectDebit } from './direct-debit';
import { seedOrders } from './orders';
import { seedUsage } from './usage';
import { seedTv } from './tv';
import { seedFaqs } from './faqs';
import { seedForum } from './forum';
import { seedContests } from './contests';
import { seedStatus } from './status';
import { seedVisits } from './visits';
import { seedNews } from './news';
import { seedStaff } from './staff';
import { seedMonth } from './month';
import type { Seed, SeedTarget } from './seed';

const SEEDS: readonly Seed[] = [
  seedCustomers,
  seedHousehold,
  seedStaff,
  seedPlaces,
  seedBilling,
  seedDirectDebit,
  seedOrders,
  seedUsage,
  seedTv,
  seedFaqs,
  seedForum,
  seedContests,
  seedStatus,
  seedVisits,
  seedNews,
  seedMonth,
];

export async function loadDemoContent(target: SeedTarget): Promise<void> {
  for (const seed of SEEDS) await seed(target);
}
