import type { MoreTime } from '../../shared/contract/agreements';
import type { Autopay } from '../../shared/contract/autopay';
import { privateKey } from '../storage-key';

export const AUTOPAY = privateKey<Autopay>('autopay');
export const MORE_TIME = privateKey<MoreTime>('more-time');
