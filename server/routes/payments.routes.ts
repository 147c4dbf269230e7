import formbody from '@fastify/formbody';
import { z } from 'zod';
import { Id, IdParams, listOf, NoContent, PageQuery } from '../../src/shared/contract/common';
import {
  BalancePayment,
  ExportedPayment,
  Finding,
  NewPayment,
  NewRefund,
  Payment,
  PaymentExportQuery,
  ReconciliationRequest,
  Refund,
  StaffPayment,
} from '../../src/shared/contract/payments';
import { hearOfFirstPayment } from '../services/autopay/mandates';
import { continuePayment, startPayment } from '../services/payments/checkout';
import { exportPayments } from '../services/payments/export';
import { listPayments, pollOwnPayment } from '../services/payments/payments';
import { reconcile } from '../services/payments/reconcile';
import { readStaffPayment, refundPayment } from '../services/payments/refunds';
import { hearWebhook, WEBHOOK_PATH } from '../services/payments/webhook';
import { ceilingOfCaller } from '../services/staff/refund-ceilings';
import { rowId } from '../utils/ids';
import { callerOf, staffOf } from './http/access';
import type { Api, Routes } from './http/api';
import { languageOf } from './http/language';
import { writeIdOf } from './http/writes';

const customerRoutes: Routes = (api, context) => {
  const config = { access: 'read-bills' } as const;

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

  api.post(
    '/v1/payments',
    {
      config: { access: 'pay', replay: false },
      schema: {
        summary: 'Start or continue one payment for all that is due',
        body: BalancePayment,
        response: { 200: Payment },
      },
    },
    (request) =>
      startPayment(context, {
        ...request.body,
        accountId: callerOf(request).accountId,
        language: languageOf(context, request),
      }),
  );

  api.post(
    '/v1/payments/:id/checkout',
    {
      config: { access: 'pay', replay: false },
      schema: {
        summary: 'Continue an open payment, whichever bills it is for',
        params: IdParams,
        body: NewPayment.pick({ returnTo: true }).nullish(),
        response: { 200: Payment },
      },
    },
    (request) => {
      const order = {
        ...request.body,
        accountId: callerOf(request).accountId,
        language: languageOf(context, request),
      };
      return continuePayment(context, order, rowId(request.params.id));
    },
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
    (request) => pollOwnPayment(context, callerOf(request).accountId, rowId(request.params.id)),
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
      const id = request.body?.id;
      if (id) await hearWebhook(context, id);
      if (id) await hearOfFirstPayment(context, id);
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
        summary: 'List the payments, refunds and chargebacks of a range of days, oldest first',
        querystring: PaymentExportQuery,
        response: { 200: listOf(ExportedPayment) },
      },
    },
    (request) => exportPayments(context, request.query),
  );

  api.get(
    '/admin/v1/payments/:id',
    {
      config: { access: { admin: ['billing', 'care'] } },
      schema: {
        summary: "A payment with its refunds, by our id or Mollie's",
        params: IdParams,
        response: { 200: StaffPayment },
      },
    },
    (request) => readStaffPayment(context, request.params.id),
  );

  api.post(
    '/admin/v1/payments/:id/refunds',
    {
      config: { access: { admin: ['billing', 'care'] } },
      schema: {
        summary: 'Refund all or part of a payment. It uses up credit, and never reopens a bill',
        params: IdParams,
        body: NewRefund,
        response: { 201: Refund },
      },
    },
    async (request, reply) => {
      const order = {
        ...request.body,
        paymentId: request.params.id,
        by: staffOf(request).name,
        ceiling: ceilingOfCaller(context, staffOf(request)),
        writeId: writeIdOf(request),
      };
      return reply.code(201).send(await refundPayment(context, order));
    },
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

export const paymentsRoutes: Routes = async (api, context) => {
  for (const routes of [customerRoutes, webhookRoutes, staffRoutes]) {
    await api.register(async (scope: Api) => routes(scope, context));
  }
};
