import ipaddr from 'ipaddr.js';

/** Whether a URL names this machine: the only place to which secrets may travel without TLS. */
export function isLoopback(url: string): boolean {
  const host = new URL(url).hostname.replace(/^\[|\]$/g, '');
  return host === 'localhost' || (ipaddr.isValid(host) && ipaddr.process(host).range() === 'loopback');
}
