import type { Language } from '../../../src/shared/contract/common';
import type { NotificationSubject } from '../../../src/shared/contract/notifications';
import type { Operator } from '../../../src/shared/contract/operator';
import type { Audience } from '../../../src/utils/notification-rules';
import type { Db } from '../../storage/database';
import type { Recheck, Stored } from '../../storage/notifications/writing.queries';
import { formatsFor, type Formats } from '../../utils/formats';
import type { Context } from '../plumbing/context';
import type { Text } from '../../utils/texts/text';

/** One thing that customers are told of. `Data` is stored as JSON, and worded each time that it is read. */
export interface NotificationKind<Data extends object = object> {
  readonly name: string;
  readonly subject: NotificationSubject;
  readonly audience: Audience;
  /** A lock screen shows it, so it holds no amount, number, name or message. */
  title(data: Data): Text;
  /** For the inbox and the e-mail. `formats` writes values as the reader's language does. */
  body(data: Data, formats: Formats): Text;
  /** The app's screen that it opens. */
  path(data: Data): string;
  /** Asked when an import's hold ends, and before each push and e-mail. */
  stillTrue?(now: Date, operator: Operator): Recheck;
  /** The person asked for this very one, so it is pushed even if they have turned its subject off. */
  wasAskedFor?(data: Data): boolean;
  /** After `stillTrue`, for what SQL cannot tell: gives those that still hold, each with its data as of now. */
  restate?(context: Context, db: Db, notifications: Stored<Data>[]): Promise<Stored<Data>[]>;
  /** The law or a contract asks for this e-mail, so nobody can turn it off. */
  readonly alwaysMailed?: boolean;
}

export interface Wording {
  title: string;
  body: string;
  path: string;
}

export function word(kind: NotificationKind, data: object, language: Language, operator: Operator): Wording {
  return {
    title: kind.title(data)[language],
    body: kind.body(data, formatsFor(language, operator))[language],
    path: kind.path(data),
  };
}
