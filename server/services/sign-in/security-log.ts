import type { Context } from '../plumbing/context';

type SecurityEvent =
  | 'signed-in'
  | 'wrong-password'
  | 'password-changed'
  | 'password-reset'
  | 'password-set-by-staff'
  | 'email-changed'
  | 'joined-account'
  | 'role-changed'
  | 'left-account'
  | 'reset-code-sent'
  | 'wrong-reset-code'
  | 'second-factor-asked'
  | 'wrong-second-factor'
  | 'recovery-code-used'
  | 'second-factor-on'
  | 'second-factor-off'
  | 'second-factor-cleared-by-staff'
  | 'signed-out-by-staff'
  | 'everyone-signed-out';

/** Names the customer only by id, which means nothing without the database. An unknown username has none. */
export function logSecurityEvent(context: Context, event: SecurityEvent, customer?: number): void {
  context.log.info({ event, customer }, 'security');
}
