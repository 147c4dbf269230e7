import { createHash, randomBytes } from 'node:crypto';

/** The prefix tells a reader, and a secret scanner, what kind of token this is. */
export function newToken(prefix: string): string {
  return `${prefix}_${randomBytes(32).toString('base64url')}`;
}

/** Tokens are random and long, so a fast hash is enough to make a copy of the database useless. */
export function sha256(value: string | Buffer): string {
  return createHash('sha256').update(value).digest('base64url');
}
