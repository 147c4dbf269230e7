/** Usernames are stored and looked up in this form, because phones capitalise what is typed. */
export function normaliseUsername(username: string): string {
  return username.normalize('NFKC').trim().toLowerCase();
}
