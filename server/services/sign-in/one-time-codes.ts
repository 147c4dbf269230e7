import { Secret, TOTP } from 'otpauth';
import type { SecondFactorSetup } from '../../../src/shared/contract/session';
import type { SecondFactorRow } from '../../storage/sign-in/second-factors.queries';
import { sha256 } from '../../utils/tokens';

const RECOVERY_CODES = 10;
/** 120 bits, which nobody guesses: they need neither a slow hash nor a limit on tries. */
const LONG_CODE_BYTES = 15;
const RECOVERY_CODE = /^[A-Z\d]{24}$/;

/** People group a code as they copy it, in either case. */
function plain(typed: string): string {
  return typed.toUpperCase().replace(/[\s\p{Dash}]/gu, '');
}

export function isRecoveryCode(typed: string): boolean {
  return RECOVERY_CODE.test(plain(typed));
}

/** For recovery and for invitations. */
export function newLongCode(): string {
  return new Secret({ size: LONG_CODE_BYTES }).base32.replace(/.{4}(?=.)/g, '$&-');
}

/** Base32 has no 0, 1 or 8, so those are misread letters. */
export function longCodeHash(typed: string): string {
  return sha256(plain(typed).replaceAll('0', 'O').replaceAll('1', 'I').replaceAll('8', 'B'));
}

/** RFC 6238's defaults (SHA-1, six digits, 30 seconds), since some authenticator apps ignore any others. */
export function newSetup(issuer: string, username: string): Omit<SecondFactorSetup, 'replacesEarlier'> {
  // In the address, a colon parts the two names.
  const totp = new TOTP({ issuer: issuer.replaceAll(':', ' '), label: username.replaceAll(':', ' ') });
  return {
    secret: totp.secret.base32,
    uri: totp.toString(),
    recoveryCodes: Array.from({ length: RECOVERY_CODES }, newLongCode),
  };
}

/** The factor as it is after taking this code, or undefined when the code is wrong or already spent. */
export function afterCode<Factor extends Pick<SecondFactorRow, 'secret' | 'recoveryHashes' | 'lastStep'>>(
  factor: Factor,
  typed: string,
  now: Date,
): Factor | undefined {
  if (isRecoveryCode(typed)) {
    const used = longCodeHash(typed);
    const recoveryHashes = factor.recoveryHashes.filter((hash) => hash !== used);
    return recoveryHashes.length < factor.recoveryHashes.length ? { ...factor, recoveryHashes } : undefined;
  }
  const totp = new TOTP({ secret: factor.secret });
  const timestamp = now.getTime();
  // A step either way allows for the time to type, and for a phone whose clock is a little off.
  const drift = totp.validate({ token: plain(typed), timestamp, window: 1, afterCounter: factor.lastStep });
  return drift === null ? undefined : { ...factor, lastStep: totp.counter({ timestamp }) + drift };
}
