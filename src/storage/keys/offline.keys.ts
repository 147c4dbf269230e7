import { deviceKey } from '../storage-key';

export const ESSENTIALS_KEPT_AT = deviceKey<number>('essentials-kept-at');
