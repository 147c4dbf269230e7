import { importRecords } from '../../server/cli/import-client';
import { after, DAY } from '../../server/utils/durations';
import type { StaffContest } from '../../src/shared/contract/contests';
import { addDays, dayOf } from '../../src/utils/dates';
import { signInAs } from './as-customer';
import { DEMO_CUSTOMERS, DEMO_PASSWORD } from './people';
import type { Seed, SeedTarget } from './seed';

const rules = `This contest is made up, and nothing can really be won.

- Open to customers aged 18 or over. Entering is free.
- One entry an account.
- Winners are drawn at random after the end, and see the result here.
- A prize cannot be exchanged for money.`;

/** Every demo customer enters and there is a prize for each, so whoever signs in sees a win. */
async function runFinishedContest({ admin, url, now }: SeedTarget): Promise<void> {
  const contest = {
    id: 'film-night',
    title: 'Film night draw',
    prize: 'Three pay-per-view films',
    rules,
    winners: DEMO_CUSTOMERS.length,
  };
  await importRecords(admin, 'contests', [{ ...contest, endsAt: after(now, DAY) }]);
  for (const { username } of DEMO_CUSTOMERS) {
    const call = await signInAs(url, username, DEMO_PASSWORD);
    await call('POST', `/contests/${contest.id}/entry`);
    await call('DELETE', '/session');
  }
  await importRecords(admin, 'contests', [{ ...contest, endsAt: now }]);
  await admin.post(`/draws/${contest.id}`);
}

export const seedContests: Seed = async (target) => {
  const existing = await target.admin.all<StaffContest>('/draws');
  if (existing.length === 0) await runFinishedContest(target);
  if (existing.some(({ state }) => state === 'open')) return;
  const id = `fibre-${existing.length + 1}`;
  const endsAt = addDays(dayOf(target.now.getTime(), target.operator.timeZone), 21);
  await importRecords(target.admin, 'contests', [
    { id, title: 'Win a year of fibre', prize: 'Twelve months of Fibre 300', rules, endsAt },
  ]);
};
