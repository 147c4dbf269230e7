import { z } from 'zod';
import { Id, Language } from './common';

export const ServiceCategory = z.enum(['internet', 'tv', 'mobile', 'telephony']);
const AccountCategory = z.enum(['billing', 'account']);
export const FaqCategory = z.enum([...ServiceCategory.options, ...AccountCategory.options]);
export type FaqCategory = z.infer<typeof FaqCategory>;

const FaqItem = z.object({
  id: Id.describe('Translations of one question may share it'),
  category: FaqCategory,
  question: z.string(),
  answer: z.string().describe('Plain text, with optional numbered steps, bullets and [label](address) links'),
  language: Language.optional().describe('Absent when the item is shown in every language'),
  link: z.string().optional().describe("The app's screen that does the thing, such as /account/bills"),
  linkLabel: z.string().optional(),
});
export type FaqItem = z.infer<typeof FaqItem>;

/** In two lists, since version 1.0.0 of the app reads `items` and knows only the services' categories. */
export const FaqList = z.object({
  items: z.array(FaqItem.extend({ category: ServiceCategory })),
  accountItems: z.array(FaqItem.extend({ category: AccountCategory })),
});
export type FaqList = z.infer<typeof FaqList>;

export const FaqVote = z.object({
  language: Language.optional().describe("The item's own, if it has one"),
  helped: z.boolean(),
});
export type FaqVote = z.infer<typeof FaqVote>;

export const FaqScore = FaqItem.pick({ id: true, language: true, category: true, question: true }).extend({
  helped: z.int(),
  notHelped: z.int(),
});
export type FaqScore = z.infer<typeof FaqScore>;
