import { z } from 'zod';
import { Bill, BillDetail } from '../../src/shared/contract/bills';
import { Id, IdParams, Language, listOf, PageQuery } from '../../src/shared/contract/common';
import { requirePermission } from '../services/accounts/caller';
import { listBills, ownBill, readBill } from '../services/bills/bills';
import { pdfOf } from '../services/bills/pdf/pdf';
import { billOfLink } from '../services/bills/pdf/pdf-link';
import { rowId } from '../utils/ids';
import { callerOf } from './http/access';
import type { Routes } from './http/api';
import { languageOf } from './http/language';

export const billsRoutes: Routes = (api, context) => {
  const config = { access: 'read-bills' } as const;

  api.get(
    '/v1/bills',
    {
      config,
      schema: {
        summary: 'List bills, newest first',
        querystring: PageQuery,
        response: { 200: listOf(Bill) },
      },
    },
    (request) => listBills(context, callerOf(request).accountId, request.query),
  );

  api.get(
    '/v1/bills/:id',
    {
      config,
      schema: {
        summary: 'A bill, with its lines, changes and payments',
        params: IdParams,
        response: { 200: BillDetail },
      },
    },
    (request) =>
      readBill(context, callerOf(request).accountId, rowId(request.params.id), languageOf(context, request)),
  );

  api.get(
    '/v1/bills/:id/pdf',
    {
      config: { access: 'optional' },
      schema: {
        summary: "A bill as PDF, for its customer's token or by its `pdfUrl`",
        params: IdParams,
        querystring: z.object({ link: Id.optional(), language: Language.optional() }),
      },
    },
    async (request, reply) => {
      const id = rowId(request.params.id);
      const { link = '', language = languageOf(context, request) } = request.query;
      if (request.caller) requirePermission(request.caller, 'read-bills');
      const bill = await (request.caller
        ? ownBill(context, request.caller.accountId, id)
        : billOfLink(context, id, link));
      const pdf = await pdfOf(context, bill, language);
      return reply
        .type('application/pdf')
        .header('content-disposition', `inline; filename="${bill.number.replace(/[^\w-]+/g, '_')}.pdf"`)
        .header('referrer-policy', 'no-referrer')
        .send(pdf);
    },
  );
};
