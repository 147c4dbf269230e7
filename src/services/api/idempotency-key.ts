/** `crypto.randomUUID` would do, but it is missing on a plain-HTTP test server. */
export function newIdempotencyKey(): string {
  return crypto.getRandomValues(new Uint32Array(4)).join('-');
}
