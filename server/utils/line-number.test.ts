import { expect, test } from 'vitest';
import { canonicalLineNumber, displayLineNumber } from './line-number';

test.each([
  ['+49 171 3920011', 'DE', '+491713920011'],
  ['+49 (0)171 392-0011', 'DE', '+491713920011'],
  ['0171/3920011', 'DE', '+491713920011'],
  ['0049 171 3920011', 'DE', '+491713920011'],
  ['491713920011', 'DE', '+491713920011'],
  ['1713920011', 'DE', '+491713920011'],
  ['(030) 23125111', 'DE', '+493023125111'],
  ['22 123456', 'CY', '+35722123456'],
  ['(202) 555-0142', 'US', '+12025550142'],
  ['3023125111', 'DE', '3023125111'],
  [' net-100231 ', 'DE', 'NET-100231'],
])('%s in %s is %s', (written, country, canonical) => {
  expect(canonicalLineNumber(written, country)).toBe(canonical);
  expect(canonicalLineNumber(canonical, country)).toBe(canonical);
});

test.each([
  ['+491713920011', '+49 171 3920011'],
  ['+35722123456', '+357 22 123456'],
  ['+999123', '+999123'],
  ['204817', '204817'],
  ['NET-204817', 'NET-204817'],
])('%s is shown as %s', (number, shown) => {
  expect(displayLineNumber(number)).toBe(shown);
});
