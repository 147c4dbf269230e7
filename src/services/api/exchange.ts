import type { Problem } from '../../shared/contract/common';
import { RequestError } from '../../shared/failure';

export interface Reply<T = unknown> {
  /** Undefined for 202, 204 and 304. */
  body: T;
  etag?: string;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function isProblem(body: unknown): body is Problem {
  return typeof body === 'object' && body !== null && 'code' in body && 'detail' in body;
}

/** Reads chunk by chunk, so that a slow body is told from one that hangs. */
async function readBody(response: Response, onProgress: () => void): Promise<Blob> {
  const chunks: BlobPart[] = [];
  const reader = response.body?.getReader();
  for (let chunk = await reader?.read(); chunk?.value; chunk = await reader?.read()) {
    chunks.push(chunk.value);
    onProgress();
  }
  return new Blob(chunks, { type: response.headers.get('Content-Type') ?? '' });
}

/** One request, given up after `timeoutMs` of silence. This is the one place that classifies failures. */
export async function exchange(
  url: string,
  init: RequestInit,
  timeoutMs: number,
  expected: 'json' | 'file',
): Promise<Reply> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const restartTimer = (): void => {
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), timeoutMs);
  };

  let response: Response;
  let content: Blob;
  try {
    restartTimer();
    response = await fetch(url, { ...init, signal: controller.signal });
    content = await readBody(response, restartTimer);
  } catch (cause) {
    throw new RequestError({ kind: controller.signal.aborted ? 'timeout' : 'offline' }, { cause });
  } finally {
    clearTimeout(timer);
  }

  const { ok, status, redirected } = response;
  if (status === 304) return { body: undefined };
  const isPage = content.type.startsWith('text/html');
  if (ok && !redirected && !isPage) {
    if (expected === 'file') return { body: content };
    if (content.size === 0 && (status === 202 || status === 204)) return { body: undefined };
  }
  const body = parseJson(await content.text());
  if (ok && !redirected && body !== undefined)
    return { body, etag: response.headers.get('ETag') ?? undefined };
  if (isProblem(body)) throw new RequestError({ kind: status < 500 ? 'refused' : 'server', problem: body });
  // Our server always explains itself. A bare 5xx is its proxy; anything else, and 511, is a portal.
  throw new RequestError({ kind: status >= 500 && status !== 511 ? 'server' : 'portal' });
}
