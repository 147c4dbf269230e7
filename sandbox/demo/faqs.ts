import { importRecords } from '../../server/cli/import-client';
import { FAQ_TEXTS } from './faq-texts';
import type { Seed } from './seed';

export const seedFaqs: Seed = async ({ admin }) => {
  const records = Object.entries(FAQ_TEXTS).flatMap(([category, faqs]) =>
    faqs.flatMap((faq, index) =>
      Object.entries(faq).map(([language, [question, answer]]) => ({
        id: `${category}-${index + 1}`,
        language,
        category,
        question,
        answer,
      })),
    ),
  );
  await importRecords(admin, 'faqs', records);
};
