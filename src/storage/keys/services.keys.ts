import type { Connection, Service } from '../../shared/contract/services';
import { privateKey } from '../storage-key';

export const CONNECTIONS = privateKey<Connection[]>('connections');
export const SERVICES = privateKey<Service[]>('services');
