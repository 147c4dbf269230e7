import type { Language } from '../../src/shared/contract/common';

/** What a customer may read exists in every language. What only staff read may be a plain string. */
export type Message = string | Record<Language, string>;

export function inLanguage(message: Message, language: Language): string {
  return typeof message === 'string' ? message : message[language];
}

export type RefusalKind =
  | 'unauthenticated'
  | 'forbidden'
  | 'not-found'
  | 'too-slow'
  | 'conflict'
  | 'too-large'
  | 'invalid'
  | 'too-many'
  | 'unavailable';

export interface RefusalDetails {
  /** The input that is at fault, so that a form shows the message beside it. */
  field?: string;
  retryAfterSeconds?: number;
  /** Further members of the problem document. */
  extra?: Record<string, unknown>;
  cause?: unknown;
}

/** An expected "no" with a stable code. Services throw it; the error handler picks the HTTP status. */
export class Refusal extends Error {
  constructor(
    readonly kind: RefusalKind,
    readonly code: string,
    readonly text: Message,
    readonly details: RefusalDetails = {},
  ) {
    super(inLanguage(text, 'en'), { cause: details.cause });
  }
}

/** Also the answer for another customer's record, so that its existence stays hidden. */
export function notFound(): Refusal {
  return new Refusal('not-found', 'not-found', {
    en: 'We could not find that.',
    de: 'Das konnten wir nicht finden.',
  });
}

export function found<T>(value: T | undefined | null): T {
  if (value === undefined || value === null) throw notFound();
  return value;
}

export function busy(cause?: unknown): Refusal {
  const text = {
    en: 'We are very busy right now. Please try again in a moment.',
    de: 'Wir sind gerade stark ausgelastet. Bitte versuchen Sie es gleich noch einmal.',
  };
  return new Refusal('unavailable', 'busy', text, { retryAfterSeconds: 2, cause });
}

/** The operator has not set up the outside service that a feature needs. */
export function notConfigured(setting: string): Refusal {
  const text = { en: 'This is not available at the moment.', de: 'Das ist zurzeit nicht verfügbar.' };
  return new Refusal('unavailable', 'not-configured', text, { cause: new Error(`${setting} is not set`) });
}
