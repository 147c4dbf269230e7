import type { AdminClient } from '../../server/cli/admin-client';
import type { SettingValues } from '../../server/services/plumbing/settings';

export interface StandInOptions {
  /** The admin API of the server under test. It exists only once all stand-ins have started. */
  readonly admin: () => AdminClient;
  readonly now: () => Date;
  /** Tells the person running the demo what a stand-in received. */
  readonly print: (line: string) => void;
  /** Where a stand-in may keep what must outlive a restart of the demo. */
  readonly dataDir?: string | undefined;
  /** `.eml` files for the demo mailbox. */
  readonly mailDir?: string | undefined;
  /** Load no made-up content. */
  readonly empty?: boolean | undefined;
}

/** An outside service, played on loopback. Its settings are all that the server knows of it. */
export interface StandIn {
  readonly settings: SettingValues;
  close(): Promise<void>;
}
