import { z } from 'zod';
import type { FieldError, Language } from '../../../src/shared/contract/common';
import { inLanguage, type Message } from '../../utils/refusal';
import { REQUEST_TEXTS } from '../../utils/texts/request.texts';

const MAX_FIELD_ERRORS = 20;
const ZOD_LOCALES = { en: z.locales.en(), de: z.locales.de() };

/** The mistakes that a customer can make get a plain sentence; zod's own wording serves programmers. */
function plainMessage(issue: z.core.$ZodIssue): Message | undefined {
  const required = REQUEST_TEXTS.required;
  if (issue.code === 'invalid_type' && issue.input === undefined) return required;
  if (issue.code === 'too_small' && issue.origin === 'string') {
    if (issue.minimum === 1) return required;
    return REQUEST_TEXTS.tooShort(Number(issue.minimum));
  }
  if (issue.code === 'too_big' && issue.origin === 'string') {
    return REQUEST_TEXTS.tooLong(Number(issue.maximum));
  }
  if (issue.code === 'invalid_format' && issue.format === 'datetime') {
    return 'Give a date, a time with seconds and its offset from UTC, such as 2027-03-01T09:00:00+01:00.';
  }
  return undefined;
}

function messageOf(issue: z.core.$ZodIssue, language: Language): string {
  const plain = plainMessage(issue);
  if (plain) return inLanguage(plain, language);
  if (language === 'en') return issue.message;
  const translated = ZOD_LOCALES[language].localeError(issue as z.core.$ZodRawIssue);
  return typeof translated === 'string' ? translated : (translated?.message ?? issue.message);
}

export function toFieldErrors(error: z.ZodError, language: Language): FieldError[] {
  return error.issues.slice(0, MAX_FIELD_ERRORS).map((issue) => ({
    field: issue.path.join('.'),
    code: issue.code,
    message: messageOf(issue, language),
  }));
}
