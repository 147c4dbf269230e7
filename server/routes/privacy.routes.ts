import { z } from 'zod';
import { UsernameParams } from '../../src/shared/contract/accounts';
import { NoContent } from '../../src/shared/contract/common';
import { eraseCustomer, exportCustomer, readmitCustomer } from '../services/people/privacy';
import { CARE } from './http/access';
import type { Routes } from './http/api';

export const privacyRoutes: Routes = (api, context) => {
  // A POST, so that the audit log has it.
  api.post(
    '/admin/v1/customers/:username/export',
    {
      config: { access: CARE, reason: 'required', replay: false },
      schema: {
        summary: 'Everything held about a customer, by table',
        params: UsernameParams,
        response: { 200: z.record(z.string(), z.array(z.record(z.string(), z.unknown()))) },
      },
    },
    (request) => exportCustomer(context, request.params.username),
  );

  api.post(
    '/admin/v1/customers/:username/erasure',
    {
      config: { access: { admin: ['erasure'] }, reason: 'required' },
      schema: {
        summary: 'Erase a customer, keeping bills, payments and orders',
        params: UsernameParams,
        response: { 200: z.object({ keptAs: z.string() }) },
      },
    },
    (request) => eraseCustomer(context, request.params.username),
  );

  api.delete(
    '/admin/v1/customers/:username/erasure',
    {
      config: { access: { admin: ['erasure'] } },
      schema: {
        summary: 'Let imports use an erased username again, for a new account',
        params: UsernameParams,
        response: { 204: NoContent },
      },
    },
    async (request, reply) => {
      await readmitCustomer(context, request.params.username);
      return reply.code(204).send();
    },
  );
};
