import { expect, test } from 'vitest';
import { fromPushData, mergeInbox, shareText } from './news';

const item = (id, at, body = 'whole') => ({ id, title: id, body, receivedAt: new Date(at).toISOString() });

test('each item is in the inbox once, and the archive has the last word', () => {
  const pushes = [item('new', 300), item('new', 290), item('both', 250, 'excerpt'), item('withdrawn', 150)];
  expect(mergeInbox([item('both', 100)], pushes, 200)).toEqual([item('new', 300), item('both', 100)]);
});

test('the shared text is the title and the URL, or else the text', () => {
  expect(shareText({ title: 'Offer', url: 'https://a.example' })).toBe('Offer\nhttps://a.example');
  expect(shareText({ title: 'Offer', body: 'Twice the data' })).toBe('Offer\n\nTwice the data');
});

test('a push gives only web links, and a foreign one gives nothing', () => {
  expect(fromPushData({ id: '1', title: 'T', url: 'javascript:alert(1)' }, 0)).toMatchObject({
    body: '',
    url: undefined,
  });
  expect([undefined, {}, { id: 1, title: 'T' }].map((data) => fromPushData(data, 0))).toEqual([
    undefined,
    undefined,
    undefined,
  ]);
});
