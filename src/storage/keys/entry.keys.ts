import type { SecondFactorSetup } from '../../shared/contract/session';
import { crossAccountKey, deviceKey, personalKey } from '../storage-key';

/** The SHA-256 of this phone's last token. It opens nothing, so it may outlast a sign-out. */
export const LAST_TOKEN_HASH = deviceKey<string | undefined>('last-token-hash');
/** A random name, by which the server tells a new device from one that has signed in before. */
export const INSTALLATION = deviceKey<string>('installation');
/** The Idempotency-Key of the sign-in that has not succeeded yet. */
export const SIGN_IN_ATTEMPT = personalKey<string>('sign-in-attempt');
/** For whom a code was mailed, and when. People leave the app to fetch it. */
export const CODE_REQUEST = personalKey<{ username: string; at: number }>('code-request');
/** The key and the recovery codes, until the authenticator app's first code has confirmed them. */
export const TWO_STEP_SETUP = crossAccountKey<SecondFactorSetup | undefined>('two-step-setup');
