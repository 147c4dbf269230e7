import type { Language } from '../../../src/shared/contract/common';
import type { NotificationChannel } from '../../../src/shared/contract/notifications';
import type { Delivery } from '../../storage/notifications/deliveries.queries';
import type { Context } from '../plumbing/context';
import type { NotificationKind } from './kind';

/** A delivery that is still true and still wanted. */
export interface Parcel extends Omit<Delivery, 'kind' | 'language'> {
  kind: NotificationKind;
  language: Language;
}

/** The provider asks for a pause, or cannot take this one recipient's message just now. */
export class TryLater extends Error {
  constructor(
    readonly scope: 'this-one' | 'all',
    readonly waitMs: number | undefined,
    options: ErrorOptions,
  ) {
    super('The message was not taken', options);
  }
}

/** One way out: FCM, Web Push or e-mail. */
export interface Courier {
  readonly channel: NotificationChannel;
  /** How many messages may be under way, and how many are claimed together. */
  readonly atOnce: number;
  readonly batchSize: number;
  isSetUp(context: Context): boolean;
  /** Returns when the message is sent or never can be. Any error but a `TryLater` means that the provider is down. */
  send(context: Context, parcel: Parcel): Promise<void>;
}
