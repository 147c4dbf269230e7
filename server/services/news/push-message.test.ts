import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toPushMessage } from './push-message';

test('a short item goes whole, and without a url when it has none', () => {
  const message = toPushMessage({ id: '7', topic: 'news', title: 'Hello', body: 'World' });
  expect(message).toMatchObject({ topic: 'news', notification: { title: 'Hello', body: 'World' } });
  expect(message.data).toEqual({ id: '7', title: 'Hello', body: 'World' });
});

test("any item fits FCM's limit for topics, cut between characters", () => {
  const unit = fc.constantFrom('a', ' ', 'Ω', '"', '\n', '\u0001', '語', '👩‍👩‍👧');
  const long = (maxLength) => fc.string({ unit, minLength: 1, maxLength, size: 'max' });
  fc.assert(
    fc.property(long(200), long(3000), fc.nat(1900), (title, body, urlLength) => {
      const url = `https://a.example/${'x'.repeat(urlLength)}`;
      const message = toPushMessage({ id: '123456789012345', topic: 'offers', title, body, url });
      expect(Buffer.byteLength(JSON.stringify(message))).toBeLessThanOrEqual(2048);
      expect(body.startsWith(message.data.body.replace(/…$/, ''))).toBe(true);
      expect(message.data.body.isWellFormed()).toBe(true);
      expect([url, undefined]).toContain(message.data.url);
    }),
    { seed: 7, numRuns: 60 },
  );
});
