import { inject, Injectable } from '@angular/core';
import type { List } from '../../../src/shared/contract/common';
import { PROGRESS_TYPE, type ImportEvent, type ImportProgress } from '../../../src/utils/import-progress';
import type {
  ImportKindInfo,
  ImportPreset,
  ImportPreview,
  ImportReading,
  ImportRecord,
  ImportResult,
} from '../../../src/shared/contract/imports';
import { ApiError } from '../../shared/api-error';
import type { Versioned } from '../../shared/versioned';
import { AdminApi } from './admin-api';

export type ImportFlags = Partial<Record<'skipInvalid' | 'replace' | 'force' | 'silent', boolean>>;

export interface Upload {
  kind: string;
  file: File;
  options: ImportReading & ImportFlags & { dryRun?: boolean };
}

interface Following {
  signal?: AbortSignal;
  reason?: string;
  onProgress?: (progress: ImportProgress) => void;
}

function queryOf({ file, options }: Upload): string {
  const given = Object.entries<string | string[] | boolean | undefined>({ ...options, fileName: file.name });
  const pairs = given.flatMap(([name, values]) =>
    [values ?? []].flat().map((value) => [name, String(value)]),
  );
  return new URLSearchParams(pairs).toString();
}

function presetPath(kind: string, name: string): string {
  return `/import-presets/${kind}/${encodeURIComponent(name)}`;
}

async function* linesOf(body: NonNullable<Response['body']>): AsyncGenerator<string> {
  const reader = body.pipeThrough(new TextDecoderStream()).getReader();
  let unfinished = '';
  for (let read = await reader.read(); !read.done; read = await reader.read()) {
    const lines = (unfinished + read.value).split('\n');
    unfinished = lines.pop() ?? '';
    yield* lines;
  }
}

async function outcomeOf<Result>(response: Response, onProgress: Following['onProgress']): Promise<Result> {
  if (!response.body || !response.headers.get('content-type')?.includes(PROGRESS_TYPE))
    return (await response.json()) as Result;
  for await (const line of linesOf(response.body)) {
    const event = JSON.parse(line) as ImportEvent<Result>;
    if ('result' in event) return event.result;
    if ('problem' in event) throw new ApiError({ title: 'Refused', status: 422, ...event.problem });
    onProgress?.(event.progress);
  }
  throw new ApiError();
}

@Injectable({ providedIn: 'root' })
export class ImportsApi {
  private readonly api = inject(AdminApi);

  kinds = (): Promise<List<ImportKindInfo>> => this.api.get('/import-kinds');
  history = (cursor?: string): Promise<List<ImportRecord>> => this.api.get('/imports', { cursor });
  undo = (id: string, reason: string): Promise<ImportRecord> =>
    this.follow(`/imports/${id}/undo`, undefined, { reason });

  preview = (upload: Upload, signal: AbortSignal): Promise<ImportPreview> =>
    this.follow(`/imports/${upload.kind}/preview?${queryOf(upload)}`, upload.file, { signal });

  run = (upload: Upload, following: Following): Promise<ImportResult> =>
    this.follow(`/imports/${upload.kind}?${queryOf(upload)}`, upload.file, following);

  presets = (): Promise<List<ImportPreset>> => this.api.get('/import-presets');
  preset = (kind: string, name: string): Promise<Versioned<ImportPreset>> =>
    this.api.read(presetPath(kind, name));
  removePreset = ({ value, version }: Versioned<ImportPreset>): Promise<void> =>
    this.api.send('DELETE', presetPath(value.kind, value.name), { version });

  savePreset = (kind: string, name: string, body: ImportReading, version?: string): Promise<ImportPreset> =>
    this.api.send('PUT', presetPath(kind, name), { body, version });

  private async follow<Result>(
    path: string,
    body: File | undefined,
    { signal, reason, onProgress }: Following,
  ): Promise<Result> {
    const headers = {
      accept: `${PROGRESS_TYPE}, application/json`,
      ...(body && { 'content-type': 'application/octet-stream' }),
      ...(reason && { 'x-reason': encodeURIComponent(reason.trim()) }),
    };
    const response = await this.api.fetch(path, {}, { method: 'POST', headers, body, signal });
    return outcomeOf<Result>(response, onProgress).catch((cause: unknown) => {
      throw cause instanceof ApiError ? cause : new ApiError(undefined, { cause });
    });
  }
}
