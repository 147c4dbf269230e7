import type { Session } from '../../src/shared/contract/session';

export type CustomerCall = <T>(method: string, path: string, body?: unknown) => Promise<T>;

/** Signs in as the app would. End the session with `DELETE /session`, or it shows among the customer's devices. */
export async function signInAs(url: string, username: string, password: string): Promise<CustomerCall> {
  const headers: Record<string, string> = { 'content-type': 'application/json' };
  const call = async <T>(method: string, path: string, body?: unknown): Promise<T> => {
    const response = await fetch(`${url}/v1${path}`, { method, headers, body: JSON.stringify(body) });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    return (text ? JSON.parse(text) : undefined) as T;
  };
  const { accessToken } = await call<Session>('POST', '/session', { username, password });
  headers['authorization'] = `Bearer ${accessToken}`;
  return call;
}
