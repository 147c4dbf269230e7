import { toBase64 } from './base64';

/** The SHA-256 in base64url, as the server stores it. A page that is not served securely cannot hash. */
export async function hashOfToken(token: string): Promise<string | undefined> {
  if (!('subtle' in crypto)) return undefined;
  const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(token));
  return toBase64(new Uint8Array(digest)).replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}
