import type { List, Problem } from '../../src/shared/contract/common';
import { isLoopback } from '../utils/loopback';
import { SetupError } from '../utils/setup-error';

export const DEFAULT_PORT = 8080;

/** The server said no. The message holds its reason and each field's. */
export class AdminRefusal extends SetupError {
  constructor(readonly problem: Problem) {
    const fields = (problem.errors ?? []).filter(({ message }) => message !== problem.detail);
    super([problem.detail, ...fields.map(({ field, message }) => `  ${field}: ${message}`)].join('\n'));
  }
}

/** A client of the admin API. Paths are relative to `/admin/v1`. */
export class AdminClient {
  constructor(
    readonly url: string,
    readonly token: string,
  ) {}

  static fromEnvironment(): AdminClient {
    const { TELECARE_URL: url = `http://127.0.0.1:${DEFAULT_PORT}`, TELECARE_ADMIN_TOKEN: token } =
      process.env;
    if (!token) throw new SetupError('Set TELECARE_ADMIN_TOKEN to an admin token of the server.');
    if (!/^https?:\/\//.test(url) || !URL.canParse(url)) {
      throw new SetupError('TELECARE_URL must be a web address, such as https://care.operator.example');
    }
    if (url.startsWith('http:') && !isLoopback(url)) {
      throw new SetupError(
        'TELECARE_URL must use https, except on this machine: the token would travel in the clear.',
      );
    }
    return new AdminClient(url.replace(/\/+$/, ''), token);
  }

  /** For bodies that are not JSON, in either direction. */
  async fetch(
    path: string,
    init: Omit<RequestInit, 'headers'> & { headers?: Record<string, string> } = {},
  ): Promise<Response> {
    const headers = { authorization: `Bearer ${this.token}`, 'accept-language': 'en', ...init.headers };
    const response = await fetch(`${this.url}/admin/v1${path}`, {
      ...init,
      headers,
      redirect: 'error',
    }).catch((cause: unknown) => {
      const reason = String((cause as Error).cause ?? cause);
      throw new SetupError(
        `No answer from ${this.url} (${reason}). Is it running, and is TELECARE_URL right?`,
        { cause },
      );
    });
    if (response.ok) return response;
    if (response.headers.get('content-type')?.includes('problem+json')) {
      throw new AdminRefusal((await response.json()) as Problem);
    }
    throw new SetupError(`${this.url} answered ${response.status} ${response.statusText}.`);
  }

  async send<T>(method: string, path: string, body?: unknown): Promise<T> {
    const json =
      body === undefined
        ? {}
        : { body: JSON.stringify(body), headers: { 'content-type': 'application/json' } };
    const text = await (await this.fetch(path, { method, ...json })).text();
    return (text ? JSON.parse(text) : undefined) as T;
  }

  get<T>(path: string): Promise<T> {
    return this.send('GET', path);
  }

  post<T>(path: string, body?: unknown): Promise<T> {
    return this.send('POST', path, body);
  }

  put<T>(path: string, body?: unknown): Promise<T> {
    return this.send('PUT', path, body);
  }

  delete<T>(path: string): Promise<T> {
    return this.send('DELETE', path);
  }

  /** Follows `next` to the end of a list. */
  async *pages<T>(path: string): AsyncGenerator<T[]> {
    let cursor: string | undefined;
    do {
      const suffix = cursor ? `${path.includes('?') ? '&' : '?'}cursor=${cursor}` : '';
      const page = await this.get<List<T>>(path + suffix);
      yield page.items;
      cursor = page.next;
    } while (cursor);
  }

  async all<T>(path: string): Promise<T[]> {
    const items: T[] = [];
    for await (const page of this.pages<T>(path)) items.push(...page);
    return items;
  }
}
