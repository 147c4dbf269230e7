import { expect, it } from 'vitest';
import { asPage, fromPage, pathOfLink, returnPath } from './app-path';

it('takes the path from a link of its own scheme only', () => {
  expect(pathOfLink('Auroria://app/account/bills/A7?x=1', 'auroria')).toBe('/account/bills/A7?x=1');
  expect(pathOfLink('https://app/account', 'auroria')).toBeUndefined();
});

it('returns only to a screen in the tabs', () => {
  expect(returnPath('/help/forum/7?reply=1')).toBe('/help/forum/7?reply=1');
  for (const path of [undefined, '//elsewhere.example', 'https://elsewhere.example', '/sign-in', '/tvx']) {
    expect(returnPath(path)).toBe('/account');
  }
});

it.each([
  ['/tv/channels/DE.001', '/tv/channels/DE.001/-'],
  ['/tv/channels/DE.001?day=1.5#a.b', '/tv/channels/DE.001/-?day=1.5#a.b'],
  ['/tv/channels/DE.001/programmes/7', '/tv/channels/DE.001/programmes/7'],
  ['/sign-in?returnUrl=a.b', '/sign-in?returnUrl=a.b'],
  ['/find/shops/-', '/find/shops/-'],
])('a phone shows %s at %s', (url, page) => {
  expect([asPage(url), fromPage(page), fromPage(url)]).toEqual([page, url, url]);
});
