import { Refusal } from '../../utils/refusal';

export const WRONG_LOGIN = 'wrong-mail-credentials';

export function wrongLogin(): Refusal {
  return new Refusal('unauthenticated', WRONG_LOGIN, {
    en: 'Wrong username or password',
    de: 'Benutzername oder Passwort ist falsch',
  });
}

export function mailSessionEnded(): Refusal {
  return new Refusal('unauthenticated', 'mail-session-ended', {
    en: 'Please sign in to your mailbox again.',
    de: 'Bitte melden Sie sich erneut bei Ihrem Postfach an.',
  });
}

/** The libraries' errors quote commands, which may hold addresses and search words: only codes are logged. */
export function mailUnavailable(error: unknown): Refusal {
  const { code, originalCode, serverResponseCode, responseCode, responseStatus, message } = error as Partial<
    Record<string, string>
  >;
  const codes = [code, originalCode, responseStatus, serverResponseCode, responseCode].filter(Boolean);
  const text = {
    en: 'The mail server is not available right now. Please try again in a moment.',
    de: 'Der Mailserver ist gerade nicht verfügbar. Bitte versuchen Sie es gleich noch einmal.',
  };
  const cause = new Error(`Mail server: ${codes.join(' ') || String(message)}`);
  return new Refusal('unavailable', 'mail-unavailable', text, { retryAfterSeconds: 10, cause });
}

export function messageGone(): Refusal {
  return new Refusal('not-found', 'not-found', {
    en: 'This message is no longer in the mailbox.',
    de: 'Diese Nachricht ist nicht mehr im Postfach.',
  });
}
