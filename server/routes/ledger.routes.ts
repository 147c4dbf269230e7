import {
  BalanceChange,
  Balances,
  BillReview,
  ScanQuery,
  StatementRow,
} from '../../src/shared/contract/balance';
import { IdParams, listOf, NoContent, PageQuery } from '../../src/shared/contract/common';
import { readBalance } from '../services/ledger/balance';
import { dismissBillReview, listBalanceChanges, listBillReviews } from '../services/ledger/reviews';
import { listStatement } from '../services/ledger/statement';
import { rowId } from '../utils/ids';
import { callerOf } from './http/access';
import type { Routes } from './http/api';

export const ledgerRoutes: Routes = (api, context) => {
  api.get(
    '/v1/balance',
    {
      config: { access: 'read-bills' },
      schema: { summary: 'What is due, in each currency', response: { 200: Balances } },
    },
    (request) => readBalance(context, callerOf(request).accountId),
  );

  api.get(
    '/v1/statement',
    {
      config: { access: 'read-bills' },
      schema: {
        summary: 'List charges, payments, credits and refunds with a running balance, newest first',
        querystring: PageQuery,
        response: { 200: listOf(StatementRow) },
      },
    },
    (request) => listStatement(context, callerOf(request).accountId, request.query),
  );

  api.get(
    '/admin/v1/bill-reviews',
    {
      config: { access: { admin: ['billing'] } },
      schema: {
        summary: 'List the bills that staff should look at. A page may be empty and still have a `next`',
        querystring: ScanQuery,
        response: { 200: listOf(BillReview) },
      },
    },
    (request) => listBillReviews(context, request.query),
  );

  api.delete(
    '/admin/v1/bill-reviews/:id',
    {
      config: { access: { admin: ['billing'] } },
      schema: {
        summary: 'Take a bill off that list, until its finding changes',
        params: IdParams,
        response: { 204: NoContent },
      },
    },
    async (request, reply) => {
      await dismissBillReview(context, rowId(request.params.id));
      return reply.code(204).send();
    },
  );

  api.get(
    '/admin/v1/balance-changes',
    {
      config: { access: { admin: ['billing'] } },
      schema: {
        summary:
          'List the accounts that 1.0.0 would ask for another amount. A page may be empty and still have a `next`',
        querystring: ScanQuery,
        response: { 200: listOf(BalanceChange) },
      },
    },
    (request) => listBalanceChanges(context, request.query),
  );
};
