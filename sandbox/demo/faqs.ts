import { importRecords } from '../../server/cli/import-client';
import { ACCOUNT_FAQS } from './account-faq-texts';
import { SERVICE_FAQS } from './faq-texts';
import type { Seed } from './seed';

export const seedFaqs: Seed = async ({ admin }) => {
  const records = Object.entries({ ...SERVICE_FAQS, ...ACCOUNT_FAQS }).flatMap(([category, faqs]) =>
    faqs.flatMap(({ link, ...texts }, index) =>
      Object.entries(texts).map(([language, [question, answer, linkLabel]]) => ({
        id: `${category}-${index + 1}`,
        language,
        category,
        question,
        answer,
        link,
        linkLabel,
      })),
    ),
  );
  await importRecords(admin, 'faqs', records);
};
