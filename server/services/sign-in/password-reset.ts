import type { Language } from '../../../src/shared/contract/common';
import type { ResetConfirmation, Session } from '../../../src/shared/contract/session';
import { RESET_CODE_MINUTES } from '../../../src/shared/limits';
import { findPersonByUsername, holdOffSignIns, type PersonRow } from '../../storage/people/people.queries';
import { deleteCode } from '../../storage/sign-in/mailed-codes.queries';
import { HOUR } from '../../utils/durations';
import { SIGN_IN_TEXTS } from '../../utils/texts/sign-in.texts';
import { signInNameOf } from '../people/people';
import type { Context, Job } from '../plumbing/context';
import { requireRelay } from '../plumbing/relay';
import { spend, type Throttle } from '../plumbing/throttle';
import { alertPerson } from './alerts';
import { checkCode, mailCode, wrongMailedCode } from './mailed-codes';
import { isNewInstallation, openSession, repeatWithNewPassword, type Attempt } from './open-session';
import { hashSecret } from './password-hash';
import { requireStrongPassword } from './password-strength';
import { replacePassword } from './passwords';
import { requireUnleakedPassword } from './pwned-passwords';
import { withSecondFactor } from './second-factor';
import { logSecurityEvent } from './security-log';
import { passwordChanged } from './security.notifications';
import { forgiveSignIns, networkOf } from './sign-in';
import { findNamed, type Named } from './sign-in-names';

const REQUESTS: Throttle = { name: 'reset-request', limit: 5, windowMs: HOUR };
/** Well above what the thousands of customers behind a carrier's address ask for. */
const REQUESTS_PER_ADDRESS: Throttle = { name: 'reset-request-address', limit: 1000, windowMs: HOUR };

type Reset = ResetConfirmation & Attempt;

/** The job makes the code, so the reply takes as long for any name, and the queue holds no secret. */
export const sendResetCode: Job<{ username: string; language: Language }> = {
  name: 'send-reset-code',
  isUrgent: true,
  retry: { limit: 4, delaySeconds: 10, maxDelaySeconds: 120 },
  async run(context, { username, language }) {
    const person = await findPersonByUsername(context.db, username);
    const to = person?.email;
    if (!to) return;
    const operator = context.operator.name;
    await mailCode(context, 'passwordResets', person.id, (code) => ({
      to,
      subject: SIGN_IN_TEXTS.codeSubject(operator)[language],
      text: SIGN_IN_TEXTS.codeMail(operator, code, RESET_CODE_MINUTES, signInNameOf(person))[language],
    }));
    logSecurityEvent(context, 'reset-code-sent', person.id);
  },
};

/** Each person whom the name fits gets a code of their own, which says whose it is. */
export async function requestResetCode(
  context: Context,
  typed: string,
  language: Language,
  address: string,
): Promise<void> {
  await spend(context, REQUESTS_PER_ADDRESS, networkOf(address));
  await requireRelay(context);
  const { subjects } = await findNamed(context, typed);
  for (const username of subjects) await spend(context, REQUESTS, username);
  for (const username of subjects)
    await context.jobs.enqueue(context.db, sendResetCode, { username, language });
}

/** A code opens the account only while it still has the address that the code went to. */
async function ownerOfCode(
  context: Context,
  { people }: Named,
  typed: string,
): Promise<{ person: PersonRow; codeHash: string }> {
  for (const person of people.length > 0 ? people : [undefined]) {
    const code = await checkCode(context, 'passwordResets', person?.id ?? 0, typed);
    if (code && code.email === person?.email) return { person, codeHash: code.codeHash };
  }
  logSecurityEvent(context, 'wrong-reset-code', people[0]?.id);
  throw wrongMailedCode();
}

export async function confirmReset(context: Context, reset: Reset, address: string): Promise<Session> {
  const field = 'newPassword';
  // Before the code, so that choosing again costs none of its tries.
  await requireStrongPassword(context, reset.newPassword, { username: reset.username, field });
  const named = await findNamed(context, reset.username);
  for (const person of named.people) {
    const repeated = await repeatWithNewPassword(context, person, reset);
    if (repeated) return repeated;
  }

  const { person, codeHash } = await ownerOfCode(context, named, reset.code);
  // After the code, so that a stranger can neither learn the username nor make the server call out.
  if (person !== named.exact) await requireStrongPassword(context, reset.newPassword, { ...person, field });
  await requireUnleakedPassword(context, reset.newPassword, field);
  const passwordHash = await hashSecret(reset.newPassword);
  await forgiveSignIns(context, person.username, address);
  const session = await withSecondFactor(
    context,
    { personId: person.id, code: reset.oneTimeCode },
    (trx) => holdOffSignIns(trx, person.id),
    async (trx) => {
      if (!(await deleteCode(trx, 'passwordResets', person.id, codeHash))) throw wrongMailedCode();
      await isNewInstallation(context, trx, person.id, reset);
      if (person.passwordHash)
        await alertPerson(context, trx, person.id, passwordChanged, { byStaff: false });
      await replacePassword(trx, person.id, passwordHash);
      return openSession(context, trx, person.id, reset);
    },
  );
  logSecurityEvent(context, 'password-reset', person.id);
  return session;
}
