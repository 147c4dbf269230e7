import { z } from 'zod';
import { Id, listOf, NoContent } from '../../src/shared/contract/common';
import { ImportKindInfo, ImportPreset, ImportReading, PresetName } from '../../src/shared/contract/imports';
import { kindFor, kindsFor } from '../services/imports/kinds';
import { listPresets, readPreset, removePreset, savePreset } from '../services/imports/presets';
import { describeKind } from '../services/imports/preview';
import { staffOf, type Access } from './http/access';
import type { Routes } from './http/api';

/** Each kind then asks for its own scope. */
const config: { access: Access } = { access: { admin: ['customers', 'billing', 'content'] } };
const params = z.object({ kind: Id, name: PresetName });
const PRESET = '/admin/v1/import-presets/:kind/:name';

export const importPresetsRoutes: Routes = (api, context) => {
  api.get(
    '/admin/v1/import-kinds',
    {
      config,
      schema: {
        summary: 'List the kinds that the caller may import, with their fields',
        response: { 200: listOf(ImportKindInfo) },
      },
    },
    (request) => ({ items: kindsFor(staffOf(request)).map(describeKind) }),
  );

  api.get(
    '/admin/v1/import-presets',
    {
      config,
      schema: {
        summary: 'List the saved ways of reading files',
        querystring: z.object({ kind: Id.optional() }),
        response: { 200: listOf(ImportPreset) },
      },
    },
    async (request) => {
      const staff = staffOf(request);
      const { kind } = request.query;
      return {
        items: await listPresets(context, kind === undefined ? kindsFor(staff) : [kindFor(staff, kind)]),
      };
    },
  );

  api.get(
    PRESET,
    { config, schema: { summary: 'Read a preset', params, response: { 200: ImportPreset } } },
    (request) => readPreset(context, kindFor(staffOf(request), request.params.kind), request.params.name),
  );

  api.put(
    PRESET,
    {
      config,
      schema: { summary: 'Save a preset', params, body: ImportReading, response: { 200: ImportPreset } },
    },
    (request) => {
      const staff = staffOf(request);
      return savePreset(
        context,
        kindFor(staff, request.params.kind),
        request.params.name,
        request.body,
        staff.name,
      );
    },
  );

  api.delete(
    PRESET,
    { config, schema: { summary: 'Delete a preset', params, response: { 204: NoContent } } },
    async (request, reply) => {
      await removePreset(context, kindFor(staffOf(request), request.params.kind), request.params.name);
      return reply.code(204).send();
    },
  );
};
