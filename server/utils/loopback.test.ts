import { expect, test } from 'vitest';
import { isLoopback } from './loopback';

test.for([
  ['postgres://me@LOCALHOST/care', true],
  ['http://127.0.0.2:8080', true],
  ['http://[::1]', true],
  ['http://localhost.example', false],
  ['postgres://me@db/care', false],
])('%s is this machine: %s', ([url, local]) => {
  expect(isLoopback(url)).toBe(local);
});
