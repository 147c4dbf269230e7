import { faqRules } from '../../storage/faqs/faqs-import';
import { returnPath } from '../../../src/utils/app-path';
import { fold } from '../../../src/utils/fold';
import { sha256 } from '../../utils/tokens';
import { identifier, integer, oneOf, refined, text } from '../imports/cells';
import type { ImportKind } from '../imports/kind';
import { Invalid } from '../imports/problems';
import { tableKind } from '../imports/table-kind';

const screen = refined(text(), (path) =>
  returnPath(path) === path
    ? path
    : new Invalid(
        'is not a screen of the app. Write a path such as /account/bills, and put web links in the answer',
      ),
);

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
        billing: ['bill', 'bills', 'payments', 'rechnung', 'rechnungen', 'abrechnung', 'zahlung'],
        account: ['my account', 'contract', 'konto', 'kundenkonto', 'vertrag'],
      }),
      aliases: ['area', 'topic', 'subject', 'kategorie', 'bereich'],
    },
    question: { type: text(300), aliases: ['frage'] },
    answer: { type: text(10_000, { multiline: true }), aliases: ['antwort'] },
    link: { type: screen, optional: true, aliases: ['screen', 'app link', 'path'] },
    linkLabel: { type: text(60), optional: true, aliases: ['link text', 'button', 'linktext'] },
    position: { type: integer(), optional: true, aliases: ['order', 'sort order', 'reihenfolge'] },
  },
  refine(row) {
    row.id ??= sha256(`${row.category} ${fold(row.question)}`).slice(0, 16);
    return undefined;
  },
  notices: [{ what: 'answer', columns: ['answer'] }],
});

export const faqsImports: ImportKind[] = [faqs];
