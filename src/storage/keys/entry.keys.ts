import { deviceKey } from '../storage-key';

/** The SHA-256 of this phone's last token. It opens nothing, so it may outlast a sign-out. */
export const LAST_TOKEN_HASH = deviceKey<string>('last-token-hash');
