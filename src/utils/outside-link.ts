/**
 * Whether a stranger's link may be offered. On a phone `localhost` is the app itself, so a link there
 * would open inside the app's own web view instead of going to the system.
 */
export function leadsOutside(link: string): boolean {
  try {
    const { protocol, hostname } = new URL(link);
    return /^(https?|mailto|tel):$/.test(protocol) && hostname !== 'localhost';
  } catch {
    return false;
  }
}
