import type { Generated } from 'kysely';

/** A code that was mailed, and works only for the address that it went to. */
interface MailedCode {
  personId: number;
  email: string;
  codeHash: string;
  attempts: Generated<number>;
  expiresAt: Date;
}

export interface SignInTables {
  sessions: {
    id: Generated<number>;
    tokenHash: string;
    personId: number;
    deviceName: string | null;
    createdAt: Date;
    lastSeenAt: Date;
    expiresAt: Date;
    /** Of the Idempotency-Key that opened it. */
    attemptHash: string | null;
    /** When the password was last changed from this session. */
    passwordChangedAt: Date | null;
  };
  /** The installations of the app on which a person has signed in. */
  knownInstallations: { personId: number; installationHash: string; signedInAt: Date };
  passwordResets: MailedCode;
  emailChanges: MailedCode;
  secondFactors: {
    personId: number;
    /** The authenticator app's key, in base32. */
    secret: string;
    /** Of the recovery codes that are still unused. */
    recoveryHashes: string[];
    /** The 30-second step of the last code taken. No code up to it works again. */
    lastStep: number;
    /** Null until the person has shown that their app has the key. */
    enabledAt: Date | null;
  };
}
