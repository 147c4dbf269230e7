import formbody from '@fastify/formbody';
import { z } from 'zod';
import {
  Bill,
  BillDetail,
  ExportedPayment,
  Finding,
  NewPayment,
  Payment,
  PaymentExportQuery,
  ReconciliationRequest,
} from '../../src/shared/contract/bills';
import { Id, IdParams, Language, listOf, NoContent, PageQuery } from '../../src/shared/contract/common';
import { listBills, ownBill, readBill } from '../services/bills/bills';
import { startPayment, WEBHOOK_PATH } from '../services/payments/checkout';
import { exportPayments, listPayments, readOwnPayment } from '../services/payments/payments';
import { billOfLink } from '../services/bills/pdf-link';
import { hearWebhook } from '../services/payments/prompts';
import { reconcile } from '../services/payments/reconcile';
import { rowId } from '../utils/ids';
import { requirePermission } from '../services/accounts/caller';
import { callerOf } from './http/access';
import type { Api, Routes } from './http/api';
import { languageOf } from './http/language';

const customerRoutes: Routes = (api, context) => {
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
      // The PDF library is slow to load, and most runs of the command never need it.
      const { renderBill } = await import('../services/bills/pdf');
      const pdf = await renderBill(context, bill, language);
      return reply
        .type('application/pdf')
        .header('content-disposition', `inline; filename="${bill.number.replace(/[^\w-]+/g, '_')}.pdf"`)
        .header('referrer-policy', 'no-referrer')
        .send(pdf);
    },
  );

  api.post(
    '/v1/bills/:id/payments',
    {
      // Safe to repeat, and a remembered reply could hold a checkout that is no longer right.
      config: { access: 'pay', replay: false },
      schema: {
        summary: "Start or continue the bill's one live payment",
        params: IdParams,
        body: NewPayment.nullish(),
        response: { 200: Payment },
      },
    },
    (request) =>
      startPayment(context, {
        ...request.body,
        accountId: callerOf(request).accountId,
        billId: rowId(request.params.id),
        language: languageOf(context, request),
      }),
  );

  api.get(
    '/v1/payments',
    {
      config,
      schema: {
        summary: 'List payments, newest first',
        querystring: PageQuery,
        response: { 200: listOf(Payment) },
      },
    },
    (request) => listPayments(context, callerOf(request).accountId, request.query),
  );

  api.get(
    '/v1/payments/:id',
    { config, schema: { summary: 'A payment', params: IdParams, response: { 200: Payment } } },
    (request) => readOwnPayment(context, callerOf(request).accountId, rowId(request.params.id)),
  );
};

const webhookRoutes: Routes = async (api, context) => {
  await api.register(formbody);
  api.post(
    WEBHOOK_PATH,
    {
      config: { access: 'public' },
      bodyLimit: 1024,
      schema: {
        summary: "Mollie's webhook",
        consumes: ['application/x-www-form-urlencoded'],
        body: z.object({ id: Id.optional() }).nullish(),
        response: { 200: NoContent },
      },
    },
    async (request, reply) => {
      if (request.body?.id) await hearWebhook(context, request.body.id);
      return reply.code(200).send();
    },
  );
};

const staffRoutes: Routes = (api, context) => {
  api.get(
    '/admin/v1/payments',
    {
      config: { access: { admin: ['billing'] } },
      schema: {
        summary: 'List the payments of a range of days, oldest first',
        querystring: PaymentExportQuery,
        response: { 200: listOf(ExportedPayment) },
      },
    },
    (request) => exportPayments(context, request.query),
  );

  api.post(
    '/admin/v1/reconciliation',
    {
      config: { access: { admin: ['billing'] }, replay: false },
      schema: {
        summary: "One step of comparing our payments with Mollie's; repeat with `next` as `cursor`",
        body: ReconciliationRequest,
        response: { 200: listOf(Finding) },
      },
    },
    (request) => reconcile(context, request.body),
  );
};

export const billsRoutes: Routes = async (api, context) => {
  for (const routes of [customerRoutes, webhookRoutes, staffRoutes]) {
    await api.register(async (scope: Api) => routes(scope, context));
  }
};
