import { Injectable, signal, untracked } from '@angular/core';
import type { Problem } from '../../../src/shared/contract/common';
import { ApiError } from '../../shared/api-error';
import { language } from '../../shared/language';
import type { Versioned } from '../../shared/versioned';

export type Parameters = Record<string, string | number | boolean | undefined>;

export interface WriteOptions {
  body?: unknown;
  query?: Parameters;
  reason?: string;
  version?: string;
}

const TIMEOUT_MS = 30_000;

/** The admin API. Paths are relative to `/admin/v1`, and a failure rejects with an `ApiError`. */
@Injectable({ providedIn: 'root' })
export class AdminApi {
  /** In memory only: the customers' web app shares this origin's storage. */
  token: string | undefined;
  /** Whether the server has stopped taking the token. */
  readonly isTokenRefused = signal(false);
  /** A write whose outcome is unknown keeps its key, so that trying again cannot do it twice. */
  private readonly unansweredKeys = new Map<string, string>();

  async get<T>(path: string, query?: Parameters): Promise<T> {
    return (await this.read<T>(path, query)).value;
  }

  async read<T>(path: string, query?: Parameters): Promise<Versioned<T>> {
    const response = await this.fetch(path, query, { signal: AbortSignal.timeout(TIMEOUT_MS) });
    return { value: await readBody<T>(response), version: response.headers.get('etag') ?? '' };
  }

  async send<T = void>(
    method: 'POST' | 'PUT' | 'PATCH' | 'DELETE',
    path: string,
    { body, query, reason, version }: WriteOptions = {},
  ): Promise<T> {
    const json = body === undefined ? undefined : JSON.stringify(body);
    const write = JSON.stringify([method, path, query, json]);
    const key = this.unansweredKeys.get(write) ?? crypto.randomUUID();
    this.unansweredKeys.set(write, key);
    const headers = {
      'idempotency-key': key,
      ...(json && { 'content-type': 'application/json' }),
      ...(reason && { 'x-reason': encodeURIComponent(reason.trim()) }),
      ...(version && { 'if-match': version }),
    };
    const init = { method, headers, body: json, signal: AbortSignal.timeout(TIMEOUT_MS) };
    const result = await readBody<T>(await this.fetch(path, query, init));
    this.unansweredKeys.delete(write);
    return result;
  }

  /** For a body that is not JSON, in either direction. It has no time limit of its own. */
  async fetch(
    path: string,
    query: Parameters = {},
    init: Omit<RequestInit, 'headers'> & { headers?: Record<string, string> } = {},
  ): Promise<Response> {
    const url = new URL(`/admin/v1${path}`, location.origin);
    for (const [name, value] of Object.entries(query))
      if (value !== undefined) url.searchParams.set(name, String(value));
    const { token } = this;
    const headers = {
      'accept-language': untracked(language),
      ...(token && { authorization: `Bearer ${token}` }),
      // The customers' service worker sees every request of this origin, unless told to stand aside.
      'ngsw-bypass': 'true',
      ...init.headers,
    };
    const response = await fetch(url, { ...init, headers }).catch(unanswered);
    if (response.ok) return response;
    if (response.status === 401 && token && token === this.token) this.isTokenRefused.set(true);
    const isOurs = response.headers.get('content-type')?.includes('problem+json');
    throw new ApiError(isOurs ? await readBody<Problem>(response) : undefined);
  }
}

function unanswered(cause: unknown): never {
  throw new ApiError(undefined, { cause });
}

function readBody<T>(response: Response): Promise<T> {
  return response
    .text()
    .then((text) => (text ? JSON.parse(text) : undefined) as T)
    .catch(unanswered);
}
