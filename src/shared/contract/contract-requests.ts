import { z } from 'zod';
import { Day, Id, Instant, listOf } from './common';
import { PostalAddress } from './details';
import { ContractAction } from './orders';

export const NewContractRequest = z.discriminatedUnion('action', [
  z.object({ action: z.literal('move'), wantedOn: Day, newAddress: PostalAddress }),
  z.object({
    action: z.literal('cancel'),
    wantedOn: Day.optional().describe('Without it, as early as the contract allows'),
  }),
]);
export type NewContractRequest = z.infer<typeof NewContractRequest>;

export const ContractRequest = z.object({
  id: Id,
  action: ContractAction,
  state: z.enum(['pending', 'done', 'failed']),
  displayNumber: z.string(),
  receivedAt: Instant,
  wantedOn: Day.optional(),
  newAddress: PostalAddress.optional(),
  effectiveOn: Day.optional().describe('The day that the operator has confirmed'),
  reason: z.string().optional(),
});
export type ContractRequest = z.infer<typeof ContractRequest>;

export const ContractRequests = listOf(ContractRequest);
