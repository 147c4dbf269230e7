import { faqRules } from '../../storage/faqs/faqs-import';
import { fold } from '../../../src/utils/fold';
import { sha256 } from '../../utils/tokens';
import { identifier, integer, oneOf, text } from '../imports/cells';
import type { ImportKind } from '../imports/kind';
import { tableKind } from '../imports/table-kind';

const faqs = tableKind({
  ...faqRules,
  name: 'faqs',
  scope: 'content',
  table: 'faqs',
  noun: ['FAQ', 'FAQs'],
  key: ['id', 'language'],
  content: ['faqs'],
  fields: {
    id: { type: identifier(), optional: true },
    language: {
      type: oneOf({
        en: ['english', 'englisch', 'eng', 'en-GB', 'en-US'],
        de: ['german', 'deutsch', 'deu', 'ger', 'de-DE', 'de-AT', 'de-CH'],
        all: ['alle', 'any'],
      }),
      default: 'all',
      aliases: ['lang', 'locale', 'sprache'],
    },
    category: {
      type: oneOf({
        internet: ['broadband'],
        tv: ['television', 'fernsehen'],
        mobile: ['mobile telephony', 'mobil', 'mobilfunk'],
        telephony: ['fixed', 'fixed telephony', 'landline', 'festnetz', 'telefonie'],
      }),
      aliases: ['area', 'topic', 'kategorie', 'bereich'],
    },
    question: { type: text(300), aliases: ['frage'] },
    answer: { type: text(10_000, { multiline: true }), aliases: ['antwort'] },
    position: { type: integer(), optional: true, aliases: ['order', 'sort order', 'reihenfolge'] },
  },
  refine(row) {
    row.id ??= sha256(`${row.category} ${fold(row.question)}`).slice(0, 16);
    return undefined;
  },
  notices: [{ what: 'answer', columns: ['answer'] }],
});

export const faqsImports: ImportKind[] = [faqs];
