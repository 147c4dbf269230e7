/** The screen that a link such as `myoperator://app/account/bills/7` names. */
export function pathOfLink(link: string, scheme: string): string | undefined {
  const prefix = `${scheme}://app/`;
  return link.toLowerCase().startsWith(prefix)
    ? `/${link.slice(prefix.length).replace(/^\/+/, '')}`
    : undefined;
}

/** Where to go after a detour. It comes from the address bar, so only one of the app's own screens is taken. */
export function returnPath(requested: string | undefined): string {
  return requested && /^\/(accounts?|find|tv|help|more|join)([/?#]|$)/.test(requested)
    ? requested
    : '/account';
}

/** The tab that a path lies in. Sign in and the welcome lie in none. */
export function tabOf(path: string): string | undefined {
  return /^\/(account|find|tv|help|more)(?=[/?#]|$)/.exec(path)?.[1];
}

/** Capacitor takes a path whose last part has a dot, such as the id `DE.001`, for a file. This adds a part. */
export function asPage(url: string): string {
  return url.replace(/^[^?#]*\.[^/?#]*(?=[?#]|$)/, '$&/-');
}

export function fromPage(url: string): string {
  return url.replace(/^([^?#]*\.[^/?#]*)\/-(?=[?#]|$)/, '$1');
}
