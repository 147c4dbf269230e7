import type { z } from 'zod';
import { UsernameParams } from '../../src/shared/contract/accounts';
import { StatementRow } from '../../src/shared/contract/balance';
import { Bill, BillDetail } from '../../src/shared/contract/bills';
import { Id, listOf, NoContent, PageQuery, type Language, type List } from '../../src/shared/contract/common';
import {
  CustomerLine,
  CustomerQuery,
  CustomerSummary,
  FoundCustomer,
  ReceivedPayment,
  TimelineItem,
} from '../../src/shared/contract/customers';
import { Payment } from '../../src/shared/contract/payments';
import { requireAccount } from '../services/accounts/corrections';
import { listBills, readBill } from '../services/bills/bills';
import { recordPayment } from '../services/customers/received-payments';
import { searchCustomers } from '../services/customers/search';
import { listLines, readSummary } from '../services/customers/summary';
import { listTimeline } from '../services/customers/timeline';
import { listStatement } from '../services/ledger/statement';
import { listPayments } from '../services/payments/payments';
import type { Context } from '../services/plumbing/context';
import { rowId } from '../utils/ids';
import { CARE, staffOf } from './http/access';
import type { Routes } from './http/api';
import { languageOf } from './http/language';

type AccountList = (
  context: Context,
  accountId: number,
  page: PageQuery,
  language: Language,
) => Promise<List<unknown>>;

const LISTS: Record<string, [summary: string, item: z.ZodType, list: AccountList]> = {
  bills: ["A customer's bills, newest first", Bill, listBills],
  payments: ["A customer's payments in the app, newest first", Payment, listPayments],
  statement: ["A customer's statement, newest first", StatementRow, listStatement],
  connections: ["A customer's lines, with their usage and services", CustomerLine, listLines],
  timeline: [
    'All that happened on an account and all that we told them, newest first',
    TimelineItem,
    listTimeline,
  ],
};

export const customersRoutes: Routes = (api, context) => {
  const config = { access: CARE };

  api.get(
    '/admin/v1/customers',
    {
      config,
      schema: {
        summary: 'Find customers',
        querystring: CustomerQuery,
        response: { 200: listOf(FoundCustomer) },
      },
    },
    async (request) => ({ items: await searchCustomers(context, request.query) }),
  );

  api.get(
    '/admin/v1/customers/:username/summary',
    {
      config,
      schema: {
        summary: 'A customer at a glance',
        params: UsernameParams,
        response: { 200: CustomerSummary },
      },
    },
    (request) =>
      readSummary(context, staffOf(request), request.params.username, languageOf(context, request)),
  );

  for (const [name, [summary, item, list]] of Object.entries(LISTS)) {
    api.get(
      `/admin/v1/customers/:username/${name}`,
      {
        config,
        schema: { summary, params: UsernameParams, querystring: PageQuery, response: { 200: listOf(item) } },
      },
      async (request) => {
        const { id } = await requireAccount(context, request.params.username);
        return list(context, id, request.query, languageOf(context, request));
      },
    );
  }

  api.get(
    '/admin/v1/customers/:username/bills/:id',
    {
      config,
      schema: {
        summary: 'A bill, as its customer sees it',
        params: UsernameParams.extend({ id: Id }),
        response: { 200: BillDetail },
      },
    },
    async (request) => {
      const account = await requireAccount(context, request.params.username);
      return readBill(context, account.id, rowId(request.params.id), languageOf(context, request));
    },
  );

  api.post(
    '/admin/v1/customers/:username/payments',
    {
      config: { access: { admin: ['billing'] }, reason: 'required' },
      schema: {
        summary: 'Record a payment that came another way',
        params: UsernameParams,
        body: ReceivedPayment,
        response: { 204: NoContent },
      },
    },
    async (request, reply) => {
      await recordPayment(context, staffOf(request), request.params.username, request.body);
      return reply.code(204).send();
    },
  );
};
