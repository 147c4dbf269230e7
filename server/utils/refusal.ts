import type { Language } from '../../src/shared/contract/common';
import { REQUEST_TEXTS } from './texts/request.texts';
import type { Text } from './texts/text';

/** What only staff read may be a plain string. */
export type Message = string | Text;

export function inLanguage(message: Message, language: Language): string {
  return typeof message === 'string' ? message : message[language];
}

export type RefusalKind =
  | 'unauthenticated'
  | 'forbidden'
  | 'not-found'
  | 'too-slow'
  | 'conflict'
  | 'outdated'
  | 'unconditional'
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
  return new Refusal('not-found', 'not-found', REQUEST_TEXTS.notFound);
}

export function found<T>(value: T | undefined | null): T {
  if (value === undefined || value === null) throw notFound();
  return value;
}

export function busy(cause?: unknown): Refusal {
  return new Refusal('unavailable', 'busy', REQUEST_TEXTS.busy, { retryAfterSeconds: 2, cause });
}

/** The operator has not set up the outside service that a feature needs. */
export function notConfigured(setting: string): Refusal {
  return new Refusal('unavailable', 'not-configured', REQUEST_TEXTS.notConfigured, {
    cause: new Error(`${setting} is not set`),
  });
}
