import { describe, expect, test } from 'vitest';
import { FaqIndex, faqsIn } from './faq-search';

const faq = (id, question, answer = '', more = {}) =>
  ({ id, category: 'internet', question, answer, ...more }) as never;
const faqs = [
  faq(
    'lights',
    'What do the lights mean?',
    'A red light on the router means no signal. See [the manual](https://example.test/handbook).',
  ),
  faq('reset', 'How do I reset the router?', 'Hold the button.'),
  faq('wifi', 'How do I change my Wi-Fi password?', 'Use 12 characters.'),
  faq('fault', 'Wie melde ich eine Störung?', 'Größere Ausfälle stehen oben.'),
  faq('dect', 'My cordless phone is silent', 'Register the DECT handset again.'),
];
const index = new FaqIndex([['WLAN', 'Wi-Fi']]);
for (const item of faqs) index.add(item);
const found = (query) => index.search(query).map((hit) => hit.item.id);

describe('FAQ search', () => {
  test.each([
    ['ROUTER', ['reset', 'lights']],
    ['storung', ['fault']],
    ['grossere', ['fault']],
    ['pasword', ['wifi']],
    ['ruoter', ['reset', 'lights']],
    ['passw', ['wifi']],
    ['pa', ['wifi']],
    ['wifi', ['wifi']],
    ['wi-fi', ['wifi']],
    ['how can I reset my router', ['reset']],
    ['reset penguin', ['reset']],
    ['Stoerung', ['fault']],
    ['wfii', ['wifi']],
    ['wlan passwort', ['wifi']],
    ['direct debit', []],
    ['13', []],
    ['handbook', []],
    [' ?! ', []],
  ])('%s', (query, ids) => expect(found(query)).toEqual(ids));

  test('names the words that matched, for highlighting', () => {
    expect(index.search('pasword')[0].words).toEqual(['password']);
  });
});

test('a category without a translation falls back to the first language', () => {
  const items = [
    faq('a-en', '', '', { language: 'en' }),
    faq('a-de', '', '', { language: 'de' }),
    faq('b-en', '', '', { language: 'en', category: 'tv' }),
    faq('any', ''),
  ];
  expect(faqsIn(items, 'de', 'en').map((item) => item.id)).toEqual(['a-de', 'b-en', 'any']);
});
