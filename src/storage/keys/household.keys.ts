import type { Details } from '../../shared/contract/details';
import type { Household } from '../../shared/contract/household';
import { privateKey } from '../storage-key';

export const DETAILS = privateKey<Details>('details');
export const HOUSEHOLD = privateKey<Household>('household');
