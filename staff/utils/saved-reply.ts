/** In one pass, so that a customer named "{me}" stays that. */
export function fillSavedReply(body: string, names: Record<'name' | 'me', string>): string {
  return body.replace(/\{(name|me)\}/g, (_, key: keyof typeof names) => names[key]);
}
