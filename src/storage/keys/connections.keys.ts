import type { ConnectionDetail } from '../../shared/contract/connections';
import { privateKey } from '../storage-key';

export const CONNECTION = privateKey<ConnectionDetail>('connection');
