import type { Inbox, NotificationChoices, ReadMarks } from '../../shared/contract/notifications';
import { crossAccountKey, deviceKey, privateKey } from '../storage-key';

export const INBOX = privateKey<Inbox>('inbox');
/** Those that the server has yet to hear of. */
export const UNSENT_READ_MARKS = crossAccountKey<ReadMarks>('unsent-read-marks');
export const NOTIFICATION_CHOICES = crossAccountKey<NotificationChoices>('notification-choices');
/** The server may be sending someone's notifications to this device's push token. */
export const PUSH_IS_PERSONAL = deviceKey<boolean>('push-is-personal');
