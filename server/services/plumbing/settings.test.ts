import { expect, test } from 'vitest';
import { readSettings } from './settings';

test('a listings feed on another machine needs https, unless the operator says otherwise', () => {
  const plain = { TELECARE_LISTINGS_URL: 'http://guide.example/epg.xml' };
  expect(() => readSettings(plain)).toThrow('must use https, unless TELECARE_LISTINGS_ALLOW_HTTP is true');
  expect(() => readSettings({ TELECARE_LISTINGS_URL: 'guide' })).toThrow('must be a web address');
  for (const settings of [
    { ...plain, TELECARE_LISTINGS_ALLOW_HTTP: 'true' },
    { TELECARE_LISTINGS_URL: 'https://guide.example/epg.xml' },
    { TELECARE_LISTINGS_URL: 'http://127.0.0.1/epg.xml' },
  ])
    expect(readSettings(settings).TELECARE_LISTINGS_URL).toBe(settings.TELECARE_LISTINGS_URL);
});
