import { Refusal } from '../../utils/refusal';
import { SIGN_IN_TEXTS } from '../../utils/texts/sign-in.texts';
import { MAIL_TEXTS } from '../../utils/texts/mail.texts';

const WRONG_LOGIN = 'wrong-mail-credentials';

export function wrongLogin(): Refusal {
  return new Refusal('unauthenticated', WRONG_LOGIN, SIGN_IN_TEXTS.wrongCredentials);
}

export function mailSessionEnded(): Refusal {
  return new Refusal('unauthenticated', 'mail-session-ended', MAIL_TEXTS.sessionEnded);
}

/** The libraries' errors quote commands, which may hold addresses and search words: only codes are logged. */
export function mailUnavailable(error: unknown): Refusal {
  const { code, originalCode, serverResponseCode, responseCode, responseStatus, message } = error as Partial<
    Record<string, string>
  >;
  const codes = [code, originalCode, responseStatus, serverResponseCode, responseCode].filter(Boolean);
  const text = MAIL_TEXTS.unavailable;
  const cause = new Error(`Mail server: ${codes.join(' ') || String(message)}`);
  return new Refusal('unavailable', 'mail-unavailable', text, { retryAfterSeconds: 10, cause });
}

export function messageGone(): Refusal {
  return new Refusal('not-found', 'not-found', MAIL_TEXTS.messageGone);
}

export function isWrongLogin(error: unknown): boolean {
  return error instanceof Refusal && error.code === WRONG_LOGIN;
}
