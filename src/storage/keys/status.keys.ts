import type { List } from '../../shared/contract/common';
import type { MyStatus, Notice } from '../../shared/contract/status';
import { cacheKey, personalKey, privateKey } from '../storage-key';

export const NOTICES = cacheKey<List<Notice>>('notices');
export const MY_STATUS = privateKey<MyStatus>('my-status');
export const STATUS_PLACE = personalKey<string>('status-place');
