import { PassThrough } from 'node:stream';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { Id, IdParams, listOf, NoContent, PageQuery, text } from '../../src/shared/contract/common';
import { LIMITS } from '../../src/shared/limits';
import { kindOfImport, listImports, undoImport } from '../services/imports/history';
import { kindFor } from '../services/imports/kinds';
import { IMPORT_LIMITS } from '../services/imports/limits';
import { ImportOptions } from '../services/imports/options';
import { withPreset } from '../services/imports/presets';
import { previewFile } from '../services/imports/preview';
import { tooLarge } from '../services/imports/readers/source';
import { PROGRESS_TYPE, type ImportEvent, type ImportProgress } from '../../src/utils/import-progress';
import {
  addRecord,
  changeRecord,
  deleteRecord,
  listRecords,
  readRecord,
  writeRecord,
} from '../services/imports/records';
import { ImportPreview, ImportRecord, ImportResult } from '../../src/shared/contract/imports';
import { runImport } from '../services/imports/run-import';
import { SECOND } from '../utils/durations';
import { rowId } from '../utils/ids';
import { outageOf } from '../utils/outage';
import { Refusal } from '../utils/refusal';
import { staffOf, type Access } from './http/access';
import type { Api, Routes } from './http/api';
import { importPresetsRoutes } from './import-presets.routes';

/** Each kind then asks for its own scope. */
const access: Access = { admin: ['customers', 'billing', 'content'] };
const KindParams = z.object({ kind: Id });
const RecordParams = KindParams.extend({ key: Id });
const Fields = z.record(z.string(), z.unknown()).describe("The columns of the kind's files");
const Shown = z.looseObject({ key: z.string().describe('Names the record in a URL') });

/**
 * Work that ends before it reports progress is answered as usual. Otherwise a client that asks for it
 * gets a line of JSON for each tick and one for the outcome, which keeps proxies from timing out.
 */
async function withProgress<T>(
  reply: FastifyReply,
  work: (onProgress: (progress: ImportProgress) => void) => Promise<T>,
): Promise<T> {
  const { request } = reply;
  if (!request.headers.accept?.includes(PROGRESS_TYPE)) return work(() => undefined);

  const stream: { lines?: PassThrough } = {};
  const send = (event: ImportEvent<T>): void => {
    if (!stream.lines) {
      stream.lines = new PassThrough();
      void reply.type(PROGRESS_TYPE).header('x-accel-buffering', 'no').send(stream.lines);
    }
    stream.lines.write(`${JSON.stringify(event)}\n`);
  };
  try {
    const result = await work((progress) => send({ progress }));
    if (!stream.lines) return result;
    send({ result });
  } catch (thrown) {
    if (!stream.lines) throw thrown;
    const outage = outageOf(thrown, { forStaff: true });
    if (outage) request.log.warn({ err: thrown }, 'import failed');
    const error = outage ?? thrown;
    if (error instanceof Refusal) {
      send({ problem: { ...error.details.extra, code: error.code, detail: error.message } });
    } else {
      request.log.error({ err: error }, 'import failed');
      send({ problem: { code: 'unexpected', detail: 'It failed on the server. The log has the cause.' } });
    }
  }
  stream.lines.end();
  return reply as unknown as T;
}

function uploadOf(request: FastifyRequest): AsyncIterable<Uint8Array> {
  const { uploadBytes } = IMPORT_LIMITS;
  if (Number(request.headers['content-length']) > uploadBytes) throw tooLarge('The file', uploadBytes);
  return request.raw.iterator({ destroyOnReturn: false }) as AsyncIterable<Uint8Array>;
}

const fileRoutes: Routes = (api, context) => {
  // The handler reads the body itself, whatever type the client claims.
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('*', (_request, _body, done) => done(null));

  api.post(
    '/admin/v1/imports/:kind',
    {
      config: { access, replay: false },
      schema: {
        summary: 'Import the file in the body',
        params: KindParams,
        querystring: ImportOptions,
        response: { 200: ImportResult },
      },
    },
    async (request, reply) => {
      const staff = staffOf(request);
      const kind = kindFor(staff, request.params.kind);
      const upload = uploadOf(request);
      const leaving = new AbortController();
      reply.raw.once('close', () =>
        leaving.abort(new Refusal('invalid', 'import-abandoned', 'The client has gone.')),
      );
      const options = await withPreset(context, kind, request.query);
      return withProgress(reply, (onProgress) =>
        runImport(context, kind, upload, {
          actor: staff.name,
          options,
          signal: leaving.signal,
          onProgress,
        }),
      );
    },
  );

  api.post(
    '/admin/v1/imports/:kind/preview',
    {
      config: { access, replay: false },
      schema: {
        summary: "Show the file's first rows, and how its columns would be matched",
        params: KindParams,
        querystring: ImportOptions,
        response: { 200: ImportPreview },
      },
    },
    async (request) => {
      const kind = kindFor(staffOf(request), request.params.kind);
      return previewFile(context, kind, uploadOf(request), await withPreset(context, kind, request.query));
    },
  );
};

const historyRoutes: Routes = (api, context) => {
  api.get(
    '/admin/v1/imports',
    {
      config: { access },
      schema: {
        summary: 'List imports, newest first',
        querystring: PageQuery,
        response: { 200: listOf(ImportRecord) },
      },
    },
    (request) => listImports(context, staffOf(request), request.query),
  );

  api.post(
    '/admin/v1/imports/:id/undo',
    {
      config: { access, replay: false },
      schema: { summary: 'Undo an import', params: IdParams, response: { 200: ImportRecord } },
    },
    async (request, reply) => {
      const id = rowId(request.params.id);
      const kind = await kindOfImport(context, staffOf(request), id);
      return withProgress(reply, (onProgress) => {
        const ticker = setInterval(() => onProgress({ step: 'publishing', read: 1 }), 5 * SECOND);
        return undoImport(context, kind, id).finally(() => clearInterval(ticker));
      });
    },
  );
};

const recordRoutes: Routes = (api, context) => {
  const config = { access };
  const written = { 200: ImportResult, 201: ImportResult };

  api.get(
    '/admin/v1/records/:kind',
    {
      config,
      schema: {
        summary: "List a kind's records",
        params: KindParams,
        querystring: PageQuery.extend({
          q: text(LIMITS.search).optional().describe('Words to find. For content only'),
        }),
        response: { 200: listOf(Shown) },
      },
    },
    (request) => listRecords(context, kindFor(staffOf(request), request.params.kind), request.query),
  );

  api.get(
    '/admin/v1/records/:kind/:key',
    { config, schema: { summary: 'Read a record', params: RecordParams, response: { 200: Shown } } },
    (request) => readRecord(context, kindFor(staffOf(request), request.params.kind), request.params.key),
  );

  api.post(
    '/admin/v1/records/:kind',
    {
      config,
      schema: {
        summary: 'Add a record, or update the one with its key',
        params: KindParams,
        querystring: z.object({ onlyNew: z.stringbool().default(false).describe('Refuse to update') }),
        body: Fields,
        response: written,
      },
    },
    async (request, reply) => {
      const staff = staffOf(request);
      const result = await (request.query.onlyNew ? addRecord : writeRecord)(
        context,
        kindFor(staff, request.params.kind),
        staff.name,
        request.body,
      );
      return reply.code(result.added > 0 ? 201 : 200).send(result);
    },
  );

  api.patch(
    '/admin/v1/records/:kind/:key',
    {
      config,
      schema: {
        summary: 'Change some fields of a record',
        params: RecordParams,
        body: Fields,
        response: { 200: ImportResult },
      },
    },
    (request) => {
      const staff = staffOf(request);
      return changeRecord(
        context,
        kindFor(staff, request.params.kind),
        staff.name,
        request.body,
        request.params.key,
      );
    },
  );

  api.delete(
    '/admin/v1/records/:kind/:key',
    { config, schema: { summary: 'Delete a record', params: RecordParams, response: { 204: NoContent } } },
    async (request, reply) => {
      const staff = staffOf(request);
      await deleteRecord(context, kindFor(staff, request.params.kind), staff.name, request.params.key);
      return reply.code(204).send();
    },
  );
};

export const importsRoutes: Routes = async (api, context) => {
  for (const routes of [fileRoutes, historyRoutes, recordRoutes, importPresetsRoutes]) {
    await api.register(async (scope: Api) => routes(scope, context));
  }
};
