import { z } from 'zod';
import { Id, Language } from './common';

export const FaqCategory = z.enum(['internet', 'tv', 'mobile', 'telephony']);
export type FaqCategory = z.infer<typeof FaqCategory>;

export const FaqItem = z.object({
  id: Id.describe('Translations of one question may share it'),
  category: FaqCategory,
  question: z.string(),
  answer: z.string().describe('Plain text, with optional numbered steps, bullets and [label](address) links'),
  language: Language.optional().describe('Absent when the item is shown in every language'),
});
export type FaqItem = z.infer<typeof FaqItem>;
