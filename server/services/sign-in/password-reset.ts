import { randomInt } from 'node:crypto';
import type { Language } from '../../../src/shared/contract/common';
import type { ResetConfirmation, Session } from '../../../src/shared/contract/session';
import { RESET_CODE_DIGITS } from '../../../src/shared/limits';
import { findPersonByUsername, holdOffSignIns } from '../../storage/people/people.queries';
import {
  deleteResetCode,
  returnResetAttempt,
  saveResetCode,
  spendResetAttempt,
} from '../../storage/sign-in/password-resets.queries';
import { after, HOUR, MINUTE } from '../../utils/durations';
import { notConfigured, Refusal } from '../../utils/refusal';
import { normaliseUsername } from '../../utils/username';
import { SIGN_IN_TEXTS } from '../../utils/texts/sign-in.texts';
import type { Context, Job } from '../plumbing/context';
import { smtpTransport } from '../plumbing/smtp';
import { spend, type Throttle } from '../plumbing/throttle';
import { hashSecret, matchesHash } from './password-hash';
import { requireStrongPassword } from './password-strength';
import { replacePassword } from './passwords';
import { requireUnleakedPassword } from './pwned-passwords';
import { withSecondFactor } from './second-factor';
import { logSecurityEvent } from './security-log';
import { openSession } from './sessions';
import { forgiveSignIns, networkOf } from './sign-in';

const CODE_LIFE_MINUTES = 10;
const MAX_ATTEMPTS_PER_CODE = 5;
const REQUESTS: Throttle = { name: 'reset-request', limit: 5, windowMs: HOUR };
/** Well above what the thousands of customers behind a carrier's address ask for. */
const REQUESTS_PER_ADDRESS: Throttle = { name: 'reset-request-address', limit: 1000, windowMs: HOUR };

/** The job looks the customer up and makes the code, so the reply shows nothing and the queue holds no secret. */
export const sendResetCode: Job<{ username: string; language: Language }> = {
  name: 'send-reset-code',
  retry: { limit: 4, delaySeconds: 10, maxDelaySeconds: 120 },
  async run(context, { username, language }) {
    const { operator, settings } = context;
    const person = await findPersonByUsername(context.db, username);
    if (!person?.email || !settings.SMTP_URL) return;
    const code = String(randomInt(10 ** RESET_CODE_DIGITS)).padStart(RESET_CODE_DIGITS, '0');
    const expiresAt = after(context.now(), CODE_LIFE_MINUTES * MINUTE);
    await saveResetCode(context.db, person.id, await hashSecret(code), expiresAt);
    await smtpTransport(settings.SMTP_URL).sendMail({
      from: { name: operator.name, address: operator.contacts.email },
      to: { name: person.name, address: person.email },
      subject: SIGN_IN_TEXTS.codeSubject(operator.name)[language],
      text: SIGN_IN_TEXTS.codeMail(operator.name, code, CODE_LIFE_MINUTES)[language],
    });
    logSecurityEvent(context, 'reset-code-sent', person.id);
  },
};

export async function requestResetCode(
  context: Context,
  typed: string,
  language: Language,
  address: string,
): Promise<void> {
  if (!context.settings.SMTP_URL) throw notConfigured('SMTP_URL');
  const username = normaliseUsername(typed);
  await spend(context, REQUESTS_PER_ADDRESS, networkOf(address));
  await spend(context, REQUESTS, username);
  await context.jobs.enqueue(context.db, sendResetCode, { username, language });
}

function wrongCode(): Refusal {
  return new Refusal('invalid', 'wrong-code', SIGN_IN_TEXTS.wrongResetCode, { field: 'code' });
}

export async function confirmReset(
  context: Context,
  reset: ResetConfirmation,
  address: string,
): Promise<Session> {
  // Before the code, so that choosing again costs none of its tries.
  await requireStrongPassword(context, reset.newPassword, { username: reset.username, field: 'newPassword' });
  const person = await findPersonByUsername(context.db, reset.username);
  const codeHash = await spendResetAttempt(context.db, person?.id ?? 0, context.now(), MAX_ATTEMPTS_PER_CODE);
  if (!(await matchesHash(reset.code, codeHash)) || !person || !codeHash) {
    logSecurityEvent(context, 'wrong-reset-code', person?.id);
    throw wrongCode();
  }
  // The right code is no guess, and comes again after a leaked password or with the second step.
  await returnResetAttempt(context.db, person.id, codeHash);
  // After the code, so that a stranger cannot make the server call out.
  await requireUnleakedPassword(context, reset.newPassword, 'newPassword');
  const passwordHash = await hashSecret(reset.newPassword);
  await forgiveSignIns(context, person.username, address);
  const session = await withSecondFactor(
    context,
    { personId: person.id, code: reset.oneTimeCode },
    (trx) => holdOffSignIns(trx, person.id),
    async (trx) => {
      if ((await deleteResetCode(trx, person.id)) !== codeHash) throw wrongCode();
      await replacePassword(trx, person.id, passwordHash);
      return openSession(context, trx, person.id, reset);
    },
  );
  logSecurityEvent(context, 'password-reset', person.id);
  return session;
}
