export interface MailTables {
  mailSessions: {
    tokenHash: string;
    /** The account session that opened it. */
    sessionId: number;
    /** The mailbox's username and password, which only the token itself can decrypt. */
    sealedLogin: string;
    expiresAt: Date;
  };
  /** Sends that reached the SMTP server, or may have. */
  mailHandovers: { writeId: string; beganAt: Date };
}
