import { IdParams } from '../../src/shared/contract/common';
import { Booking, OfferedSlot, SlotOffer, VisitChoices } from '../../src/shared/contract/visits';
import { offerSlot, readVisit, setVisit } from '../services/visits/visits';
import { rowId } from '../utils/ids';
import { callerOf } from './http/access';
import type { Routes } from './http/api';

export const visitsRoutes: Routes = (api, context) => {
  const config = { access: 'customer' } as const;
  const choices = { params: IdParams, response: { 200: VisitChoices } };

  api.get(
    '/v1/reports/:id/visit',
    { config, schema: { summary: "Show a report's engineer visit, and the free slots", ...choices } },
    (request) => readVisit(context, callerOf(request), rowId(request.params.id)),
  );

  api.put(
    '/v1/reports/:id/visit',
    { config, schema: { summary: 'Book or move the visit', body: Booking, ...choices } },
    (request) => setVisit(context, callerOf(request), rowId(request.params.id), request.body.slotId),
  );

  api.delete(
    '/v1/reports/:id/visit',
    { config, schema: { summary: 'Call the visit off', ...choices } },
    (request) => setVisit(context, callerOf(request), rowId(request.params.id), null),
  );

  api.put(
    '/admin/v1/visit-slots/:id',
    {
      config: { access: { admin: ['orders'] } },
      schema: {
        summary: "Offer an engineer's slot, or change it",
        params: IdParams,
        body: SlotOffer,
        response: { 200: OfferedSlot },
      },
    },
    (request) => offerSlot(context, request.params.id, request.body),
  );
};
