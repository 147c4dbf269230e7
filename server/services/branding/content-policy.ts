import type { Operator } from '../../../src/shared/contract/operator';

/** `https://{s}.tiles.example/{z}/{x}/{y}.png` gives `https://*.tiles.example`. */
function tileSource({ map }: Operator): string {
  return (
    /^https?:\/\/[\w.:*-]+/.exec(map?.tileUrl.replace(/\/\/[^./]*\{s\}[^./]*\./, '//*.') ?? '')?.[0] ?? ''
  );
}

/** The app's Content-Security-Policy. A phone reaches its server at `apiUrl`; a browser at its own origin. */
export function contentPolicy(operator: Operator, apiUrl = ''): string {
  const api = apiUrl && new URL(apiUrl).origin;
  return [
    `default-src 'self'`,
    `script-src 'self'`,
    // Angular and Ionic add their components' styles as they load.
    `style-src 'self' 'unsafe-inline'`,
    // Posters, channel logos and the pictures in an e-mail may be anywhere.
    `img-src 'self' data: blob: https: ${api} ${tileSource(operator)}`,
    `connect-src 'self' ${api}`,
    `object-src 'none'`,
    `base-uri 'self'`,
    `form-action 'self'`,
  ]
    .map((directive) => directive.replace(/ +/g, ' ').trim())
    .join('; ');
}

/** The page's pictures pass through the service worker, where they count as its own connections. */
export function workerPolicy(operator: Operator): string {
  return `frame-ancestors 'none'; default-src 'self' https: ${tileSource(operator)}`.trim();
}

/** The staff app shows what customers wrote only as text, so it needs no frame, and nothing may frame it. */
export function staffPolicy(operator: Operator): string {
  return `${contentPolicy(operator)}; frame-src 'none'; worker-src 'none'; frame-ancestors 'none'`;
}
