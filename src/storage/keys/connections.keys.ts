import type { ConnectionDetail } from '../../shared/contract/connections';
import { privateKey } from '../storage-key';
import type { List } from '../../shared/contract/common';
import type { ContractRequest } from '../../shared/contract/contract-requests';
import type { VisitChoices } from '../../shared/contract/visits';

export const CONNECTION = privateKey<ConnectionDetail>('connection');
export const CONTRACT_REQUESTS = privateKey<List<ContractRequest>>('contract-requests');
export const VISIT = privateKey<VisitChoices>('visit');
