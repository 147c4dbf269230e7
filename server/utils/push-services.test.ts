import { expect, test } from 'vitest';
import { isKnownPushService } from './push-services';

test.each([
  ['https://fcm.googleapis.com/fcm/send/abc', true],
  ['https://updates.push.services.mozilla.com/wpush/v2/abc', true],
  ['https://web.push.apple.com/abc', true],
  ['https://wns2-par02p.notify.windows.com/w/?token=abc', true],
  ['http://fcm.googleapis.com/fcm/send/abc', false],
  ['https://fcm.googleapis.com:8443/abc', false],
  ['https://fcm.googleapis.com.push.example/abc', false],
  ['https://fcm.googleapis.com@push.example/abc', false],
  ['https://notpush.apple.com/abc', false],
  ['not an address', false],
])('%s is a known push service: %s', (endpoint, isKnown) => {
  expect(isKnownPushService(endpoint)).toBe(isKnown);
});

test('a stand-in takes the place of all real services', () => {
  expect(isKnownPushService('https://fcm.googleapis.com/fcm/send/abc', 'https://push.example')).toBe(false);
  expect(isKnownPushService('https://push.example/abc', 'https://push.example')).toBe(true);
});
