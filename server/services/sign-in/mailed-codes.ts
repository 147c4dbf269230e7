import { randomInt } from 'node:crypto';
import { RESET_CODE_DIGITS, RESET_CODE_MINUTES } from '../../../src/shared/limits';
import {
  findCode,
  returnAttempt,
  saveCode,
  spendAttempt,
  withdrawCode,
  type CodeTable,
  type MailedCodeRow,
} from '../../storage/sign-in/mailed-codes.queries';
import { after, MINUTE } from '../../utils/durations';
import { Refusal } from '../../utils/refusal';
import { SIGN_IN_TEXTS } from '../../utils/texts/sign-in.texts';
import type { Context } from '../plumbing/context';
import { sendLetter, type Letter } from '../plumbing/relay';
import { hashSecret, matchesHash } from './password-hash';

const MAX_ATTEMPTS_PER_CODE = 5;

export function wrongMailedCode(): Refusal {
  return new Refusal('invalid', 'wrong-code', SIGN_IN_TEXTS.wrongResetCode, { field: 'code' });
}

/** Saved first, so that it works when it arrives. If it cannot be sent, the earlier code stays good. */
export async function mailCode(
  context: Context,
  table: CodeTable,
  personId: number,
  write: (code: string) => Letter,
): Promise<void> {
  const code = String(randomInt(10 ** RESET_CODE_DIGITS)).padStart(RESET_CODE_DIGITS, '0');
  const letter = write(code);
  const saved = {
    personId,
    email: letter.to,
    codeHash: await hashSecret(code),
    attempts: 0,
    expiresAt: after(context.now(), RESET_CODE_MINUTES * MINUTE),
  };
  const earlier = await findCode(context.db, table, personId);
  await saveCode(context.db, table, saved);
  try {
    await sendLetter(context, letter);
  } catch (error) {
    await withdrawCode(context.db, table, saved, earlier);
    throw error;
  }
}

/** Takes as long for someone who has no code. Only a wrong code costs a try, since the right one may come again. */
export async function checkCode(
  context: Context,
  table: CodeTable,
  personId: number,
  typed: string,
): Promise<MailedCodeRow | undefined> {
  const code = await spendAttempt(context.db, table, personId, context.now(), MAX_ATTEMPTS_PER_CODE);
  if (!(await matchesHash(typed, code?.codeHash)) || !code) return undefined;
  await returnAttempt(context.db, table, code);
  return code;
}
