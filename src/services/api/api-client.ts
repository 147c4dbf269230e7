import { inject, Injectable, untracked } from '@angular/core';
import { BRAND } from '../../shared/brand';
import type { Problem } from '../../shared/contract/common';
import { ACCOUNT_HEADER } from '../../shared/limits';
import { RequestError } from '../../shared/failure';
import { Translator } from '../../shared/i18n/translator';
import { exchange, type Reply } from './exchange';
import { newIdempotencyKey } from './idempotency-key';

const READ_TIMEOUT_MS = 10_000;
const WRITE_TIMEOUT_MS = 20_000;

export interface RequestOptions {
  /** Whether to send the account token (`required` by default), or another token to send instead. */
  auth?: 'none' | 'optional' | 'required' | { bearer: string };
  /** Leaves the choice of account to the server, for a request that must work after a removal. */
  inAnyAccount?: true;
  query?: Record<string, string | number | boolean | undefined>;
  /** For a write that may be retried after a restart: keep the key with the draft. */
  idempotencyKey?: string;
  /** How long the server may stay silent. */
  timeoutMs?: number;
}

/** The refusals that are about the session itself, and not about one request. */
const SESSION_REFUSALS = [
  'session-ended',
  'not-a-member',
  'role-forbids',
  'account-suspended',
  'account-closed',
];

interface Account {
  token: string;
  /** Which of the person's accounts requests are about. */
  id: string;
  onRefused: (problem: Problem) => void;
}

/** Calls `/v1`. Every method rejects with a `RequestError`. */
@Injectable({ providedIn: 'root' })
export class ApiClient {
  private readonly origin = inject(BRAND).apiUrl.replace(/\/$/, '');
  private readonly language = inject(Translator).language;
  private account: Account | undefined;
  private unanswered: { request: string; key: string } | undefined;

  /** For the session store. Replies to requests made before this call are discarded. */
  setAccount(account: Account | undefined): void {
    this.account = account;
    this.unanswered = undefined;
  }

  /** Makes an address from the server, such as a logo's `/v1/…`, work on a phone too. */
  resolve(address: string): string {
    return address.startsWith('/') ? this.origin + address : address;
  }

  get<T>(path: string, options?: RequestOptions): Promise<T> {
    return this.send('GET', path, undefined, options);
  }

  /** For a public list so long that parsing it again would be felt. No body means no change. */
  getIfChanged<T>(path: string, etag: string | undefined): Promise<Reply<T | undefined>> {
    return this.request('GET', path, undefined, { auth: 'none', etag });
  }

  async getFile(path: string, options?: RequestOptions): Promise<Blob> {
    return (await this.request<Blob>('GET', path, undefined, options, 'file')).body;
  }

  /** Repeating a customer's POST that got no answer reuses its key, so it takes effect once. */
  async post<T = void>(path: string, body?: unknown, options: RequestOptions = {}): Promise<T> {
    if (options.idempotencyKey ?? options.auth === 'none') return this.send('POST', path, body, options);
    const request = JSON.stringify([path, body]);
    const attempt =
      this.unanswered?.request === request ? this.unanswered : { request, key: newIdempotencyKey() };
    this.unanswered = attempt;
    let answered = true;
    try {
      return await this.send<T>('POST', path, body, { ...options, idempotencyKey: attempt.key });
    } catch (error) {
      const { kind, problem } = (error as RequestError).failure;
      answered = kind === 'refused' && problem?.code !== 'in-progress';
      throw error;
    } finally {
      if (answered && this.unanswered === attempt) this.unanswered = undefined;
    }
  }

  put<T = void>(path: string, body?: unknown, options?: RequestOptions): Promise<T> {
    return this.send('PUT', path, body, options);
  }

  patch<T = void>(path: string, body: unknown, options?: RequestOptions): Promise<T> {
    return this.send('PATCH', path, body, options);
  }

  delete<T = void>(path: string, options?: RequestOptions & { body?: unknown }): Promise<T> {
    return this.send('DELETE', path, options?.body, options);
  }

  private async send<T>(method: string, path: string, body: unknown, options?: RequestOptions): Promise<T> {
    return (await this.request<T>(method, path, body, options)).body;
  }

  private async request<T>(
    method: string,
    path: string,
    body: unknown,
    {
      auth = 'required',
      inAnyAccount,
      query = {},
      idempotencyKey,
      timeoutMs,
      etag,
    }: RequestOptions & { etag?: string } = {},
    expected: 'json' | 'file' = 'json',
  ): Promise<Reply<T>> {
    const { account } = this;
    if (auth === 'required' && !account) throw new RequestError({ kind: 'signed-out' });
    const asAccount = auth === 'required' || auth === 'optional' ? account : undefined;
    const token = typeof auth === 'object' ? auth.bearer : asAccount?.token;

    const headers = new Headers({ 'Accept-Language': untracked(this.language) });
    if (token) headers.set('Authorization', `Bearer ${token}`);
    if (asAccount && !inAnyAccount) headers.set(ACCOUNT_HEADER, asAccount.id);
    if (body !== undefined) headers.set('Content-Type', 'application/json');
    if (etag) headers.set('If-None-Match', etag);
    if (idempotencyKey) headers.set('Idempotency-Key', idempotencyKey);
    // The service worker would report a lost connection as a 504.
    if (!this.origin && 'serviceWorker' in navigator && navigator.serviceWorker.controller) {
      headers.set('ngsw-bypass', 'true');
    }

    const search = new URLSearchParams();
    for (const [name, value] of Object.entries(query))
      if (value !== undefined) search.set(name, String(value));
    const url = `${this.origin}/v1${path}${search.toString() && `?${search.toString()}`}`;
    const init: RequestInit = {
      method,
      headers,
      body: JSON.stringify(body),
      cache: token ? 'no-store' : 'no-cache',
    };
    const patience = timeoutMs ?? (method === 'GET' ? READ_TIMEOUT_MS : WRITE_TIMEOUT_MS);

    const [outcome] = await Promise.allSettled([exchange(url, init, patience, expected)]);
    if (auth !== 'none' && this.account !== account) throw new RequestError({ kind: 'signed-out' });
    if (outcome.status === 'fulfilled') return outcome.value as Reply<T>;
    const error = outcome.reason as RequestError;
    const { problem } = error.failure;
    if (!asAccount || !problem || !SESSION_REFUSALS.includes(problem.code)) throw error;
    asAccount.onRefused(problem);
    throw problem.status === 401 ? new RequestError({ kind: 'signed-out' }, { cause: error }) : error;
  }
}
