import type { WelcomeRun } from '../../../src/shared/contract/details';
import { updatePerson, type PersonRow } from '../../storage/people/people.queries';
import {
  countAwaitingWelcome,
  findWelcomeRun,
  saveWelcomeRun,
  selectAwaitingWelcome,
  updateWelcomeRun,
} from '../../storage/people/welcome.queries';
import { after, DAY, MINUTE } from '../../utils/durations';
import { Refusal } from '../../utils/refusal';
import { ACCOUNT_TEXTS } from '../../utils/texts/account.texts';
import type { Context, Job } from '../plumbing/context';
import { requireRelay, sendLetter } from '../plumbing/relay';
import { requirePerson, signInNameOf } from './people';

/** A second run does not write to the same people again sooner. */
const REST_MS = 30 * DAY;

/** The mail holds no secret, so it neither expires nor opens anything in the wrong hands. */
async function welcome(context: Context, person: PersonRow): Promise<void> {
  if (!person.email)
    throw new Refusal('conflict', 'no-email', 'The customer has no e-mail address. Add one first.');
  const { name: operator, languages } = context.operator;
  const language = person.language ?? languages[0];
  const link = `${context.publicUrl()}/sign-in/password?why=first`;
  await sendLetter(context, {
    to: person.email,
    subject: ACCOUNT_TEXTS.welcomeSubject(operator)[language],
    text: ACCOUNT_TEXTS.welcomeMail(operator, signInNameOf(person), link)[language],
  });
  await updatePerson(context.db, person.id, { invitedAt: context.now() });
}

export async function welcomeCustomer(context: Context, username: string): Promise<void> {
  await welcome(context, await requirePerson(context, username));
}

export async function readWelcomeRun(context: Context): Promise<WelcomeRun> {
  const run = await findWelcomeRun(context.db);
  const afterId = run && !run.endedAt ? run.lastPersonId : 0;
  return {
    running: !!run && !run.endedAt,
    perHour: run?.perHour,
    startedAt: run?.startedAt.toISOString(),
    sent: run?.sent ?? 0,
    waiting: await countAwaitingWelcome(context.db, afterId, after(context.now(), -REST_MS)),
  };
}

/** Starts a run, or changes the rate of the one that is running. */
export async function startWelcomeRun(context: Context, perHour: number): Promise<WelcomeRun> {
  await requireRelay(context);
  if (!(await updateWelcomeRun(context.db, { perHour })))
    await saveWelcomeRun(context.db, {
      perHour,
      startedAt: context.now(),
      endedAt: null,
      lastPersonId: 0,
      sent: 0,
    });
  return readWelcomeRun(context);
}

export async function stopWelcomeRun(context: Context): Promise<WelcomeRun> {
  await updateWelcomeRun(context.db, { endedAt: context.now() });
  return readWelcomeRun(context);
}

/** Rates that 60 does not divide still come out even over the hour. */
function shareOfMinute(perHour: number, now: Date): number {
  const minute = Math.floor(now.getTime() / MINUTE) % 60;
  return Math.floor((perHour * (minute + 1)) / 60) - Math.floor((perHour * minute) / 60);
}

/** A minute that was missed is not made up for, so an outage ends without a burst. */
export const sendWelcomes: Job = {
  name: 'send-welcomes',
  cron: '* * * * *',
  async run(context) {
    const run = await findWelcomeRun(context.db);
    if (!run || run.endedAt) return;
    const now = context.now();
    const share = shareOfMinute(run.perHour, now);
    const people = await selectAwaitingWelcome(context.db, run.lastPersonId, after(now, -REST_MS), share);
    let { sent } = run;
    for (const person of people) {
      try {
        await welcome(context, person);
        sent++;
      } catch (error) {
        // One bad address must not hold up the rest. With the relay down, the next minute tries again.
        if (!(error instanceof Refusal && error.code === 'address-refused')) throw error;
      }
      if (!(await updateWelcomeRun(context.db, { lastPersonId: person.id, sent }))) return;
    }
    if (people.length < share) await updateWelcomeRun(context.db, { endedAt: context.now() });
  },
};
