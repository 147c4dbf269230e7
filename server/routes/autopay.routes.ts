import { UsernameParams } from '../../src/shared/contract/accounts';
import { Autopay, AutopayChange } from '../../src/shared/contract/autopay';
import { IdParams } from '../../src/shared/contract/common';
import { requireAccount } from '../services/accounts/corrections';
import {
  answerCollection,
  changeAutopay,
  pollAutopay,
  readAutopay,
  turnAutopayOff,
} from '../services/autopay/autopay';
import { rowId } from '../utils/ids';
import { callerOf, CARE } from './http/access';
import type { Routes } from './http/api';
import { languageOf } from './http/language';

const response = { 200: Autopay };
const ANSWERS = [
  ['approval', 'approve', 'Approve a collection that is held'],
  ['skip', 'skip', 'Skip one collection, and pay that bill by hand'],
] as const;

export const autopayRoutes: Routes = (api, context) => {
  const config = { access: 'pay' } as const;

  api.get(
    '/v1/autopay',
    { config: { access: 'read-bills' }, schema: { summary: 'Autopay and its collections', response } },
    (request) => pollAutopay(context, callerOf(request).accountId, languageOf(context, request)),
  );

  api.put(
    '/v1/autopay',
    {
      config,
      schema: {
        summary: "Accept the mandate's words and set autopay up, or change its limit or method",
        body: AutopayChange.nullish(),
        response,
      },
    },
    (request) => {
      const { accountId, personId } = callerOf(request);
      return changeAutopay(context, {
        ...request.body,
        accountId,
        personId,
        language: languageOf(context, request),
      });
    },
  );

  api.delete(
    '/v1/autopay',
    { config, schema: { summary: 'Turn autopay off and revoke its mandate', response } },
    (request) => turnAutopayOff(context, callerOf(request).accountId, languageOf(context, request)),
  );

  for (const [path, answer, summary] of ANSWERS) {
    api.put(
      `/v1/autopay/collections/:id/${path}`,
      { config, schema: { summary, params: IdParams, response } },
      async (request) => {
        const { accountId } = callerOf(request);
        await answerCollection(context, accountId, rowId(request.params.id), answer);
        return readAutopay(context, accountId, languageOf(context, request));
      },
    );
  }

  api.get(
    '/admin/v1/customers/:username/autopay',
    {
      config: { access: CARE },
      schema: {
        summary: "A customer's autopay, with their consent",
        params: UsernameParams,
        response: { 200: Autopay.omit({ checkoutUrl: true }) },
      },
    },
    async (request) => {
      const { id } = await requireAccount(context, request.params.username);
      return readAutopay(context, id, languageOf(context, request));
    },
  );
};
