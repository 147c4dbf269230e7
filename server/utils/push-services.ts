/** The push services of Chrome and its relatives, Firefox, Safari and Edge. */
const PUSH_HOSTS =
  /^(fcm\.googleapis\.com|jmt17\.google\.com|updates\.push\.services\.mozilla\.com|([a-z0-9-]+\.)+(push\.apple|notify\.windows)\.com)$/;

/** An endpoint comes from a customer's browser, so without this check anyone could make the server call any address. */
export function isKnownPushService(endpoint: string, onlyService?: string): boolean {
  const url = URL.parse(endpoint);
  if (!url || url.username || url.password) return false;
  // With a stand-in, as in the demo, nothing may reach a real service.
  if (onlyService !== undefined) return url.origin === new URL(onlyService).origin;
  return url.protocol === 'https:' && url.port === '' && PUSH_HOSTS.test(url.hostname);
}
