import type { Session } from '../../src/shared/contract/session';

export type CustomerCall = <T>(method: string, path: string, body?: unknown) => Promise<T>;

/** All of the demo's own sign-ins come from one device, so that none is announced as a new one. */
export const DEMO_INSTALLATION = 'the-demo-itself-0001';

/** Calls as the app would: with this token, or as a guest. */
export function callAs(url: string, token?: string): CustomerCall {
  const headers = { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) };
  return async <T>(method: string, path: string, body?: unknown): Promise<T> => {
    const response = await fetch(`${url}/v1${path}`, { method, headers, body: JSON.stringify(body) });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    return (text ? JSON.parse(text) : undefined) as T;
  };
}

/** End the session with `DELETE /session`, or it shows among the customer's devices. */
export async function signInAs(url: string, username: string, password: string): Promise<CustomerCall> {
  const body = { username, password, installation: DEMO_INSTALLATION };
  return callAs(url, (await callAs(url)<Session>('POST', '/session', body)).accessToken);
}
