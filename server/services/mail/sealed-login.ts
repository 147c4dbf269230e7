import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';
import type { Credentials } from '../../../src/shared/contract/session';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

// The database holds the token's SHA-256, from which this key cannot be worked out.
function keyOf(token: string): Buffer {
  return Buffer.from(hkdfSync('sha256', token, '', 'telecare mailbox login', 32));
}

export function sealLogin(token: string, login: Credentials): string {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, keyOf(token), nonce);
  // JSON may end in spaces, and the padding hides the password's length.
  const json = JSON.stringify(login);
  const sealed = [cipher.update(json.padEnd(Math.ceil(json.length / 256) * 256)), cipher.final()];
  return Buffer.concat([nonce, ...sealed, cipher.getAuthTag()]).toString('base64');
}

export function unsealLogin(token: string, sealedLogin: string): Credentials {
  const bytes = Buffer.from(sealedLogin, 'base64');
  const decipher = createDecipheriv(CIPHER, keyOf(token), bytes.subarray(0, NONCE_BYTES));
  decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
  const json = Buffer.concat([decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)), decipher.final()]);
  return JSON.parse(json.toString()) as Credentials;
}
