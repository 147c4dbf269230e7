import ipaddr from 'ipaddr.js';
import { z } from 'zod';
import { isLoopback } from '../../utils/loopback';
import { SetupError } from '../../utils/setup-error';

const isSecure = (url: string): boolean => url.startsWith('https:') || isLoopback(url);
const webUrl = z.url({ protocol: /^https?$/, abort: true, error: 'must be a web address' });
const secureUrl = webUrl.refine(isSecure, 'must use https, except on this machine');
const baseUrl = secureUrl.transform((url) => url.replace(/\/+$/, ''));
const serverUrl = (protocol: string): z.ZodURL =>
  z.url({ protocol: new RegExp(`^${protocol}s?$`), error: `must look like ${protocol}s://host:port` });
const secret = z.string().min(16, 'must have at least 16 characters; try `openssl rand -hex 32`');
const addressRanges = z
  .string()
  .transform((list) => list.split(',').map((range) => range.trim()))
  .refine(
    (ranges) => ranges.every((range) => ipaddr.isValid(range) || ipaddr.isValidCIDR(range)),
    'must be addresses or ranges, separated by commas, such as 10.0.0.0/8,::1',
  );

const Environment = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must begin with postgres://')
    .optional(),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).max(200).default(10),
  TELECARE_HOST: z.string().default('127.0.0.1'),
  TELECARE_PUBLIC_URL: baseUrl.optional(),
  TELECARE_ADMIN_TOKEN: secret.optional(),
  TELECARE_METRICS_TOKEN: secret.optional(),
  TELECARE_TRUSTED_PROXIES: addressRanges.optional(),
  TELECARE_MAX_REQUESTS: z.coerce.number().int().min(1).default(1000),
  TELECARE_LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  TELECARE_WEBHOOK_URL: secureUrl.optional(),
  TELECARE_WEBHOOK_SECRET: z
    .string()
    .regex(/^whsec_[A-Za-z0-9+/]{32,}={0,2}$/, 'must be whsec_ and the output of `openssl rand -base64 32`')
    .optional(),
  TELECARE_GATEWAY_ADDRESSES: addressRanges.optional(),
  TELECARE_GATEWAY_HEADER: z.string().toLowerCase().optional(),
  TELECARE_LISTINGS_URL: webUrl.optional(),
  TELECARE_LISTINGS_ALLOW_HTTP: z.stringbool().default(false),
  INVOICE_ARCHIVE_URL: secureUrl
    .refine(
      (url) =>
        url.includes('{number}') && /^\w+:\/\/[^/{}]+\/([^{}]|\{(number|username|period|year)\})+$/.test(url),
      'must have {number} after the host, and may have {username}, {period} and {year}',
    )
    .optional(),
  INVOICE_ARCHIVE_AUTHORIZATION: z
    .string()
    .regex(/^[ -~]+$/, 'must be the value of a header, such as Bearer and a token')
    .optional(),
  PWNED_PASSWORDS_URL: baseUrl.optional(),
  SMTP_URL: serverUrl('smtp').optional(),
  MAILBOX_IMAP_URL: serverUrl('imap').optional(),
  MAILBOX_SMTP_URL: serverUrl('smtp').optional(),
  MAILBOX_DOMAIN: z
    .string()
    .toLowerCase()
    .regex(/^[^\s@,]+(, *[^\s@,]+)*$/, 'must be domains, separated by commas, such as example.com')
    .transform((list) => list.split(/, */))
    .optional(),
  MAILBOX_MAX_CONNECTIONS: z.coerce.number().int().min(1).max(10_000).default(200),
  MAILBOX_SENT_FOLDER: z.string().optional(),
  MAILBOX_TRASH_FOLDER: z.string().optional(),
  MAILBOX_SAVE_SENT: z.stringbool().default(true),
  MOLLIE_API_KEY: z
    .string()
    .regex(/^(live|test)_\w+$/, 'must begin with live_ or test_')
    .optional(),
  MOLLIE_API_URL: baseUrl.default('https://api.mollie.com'),
  FCM_CREDENTIALS_FILE: z.string().optional(),
  FCM_API_URL: baseUrl.default('https://fcm.googleapis.com'),
  WEB_PUSH_URL: secureUrl.optional(),
});

export type Settings = z.infer<typeof Environment>;
export type SettingValues = Partial<Record<keyof Settings, string>>;

/** A setting on the left is of no use without the one on the right. */
const NEEDS: [keyof Settings, keyof Settings][] = [
  ['TELECARE_WEBHOOK_URL', 'TELECARE_WEBHOOK_SECRET'],
  ['TELECARE_GATEWAY_HEADER', 'TELECARE_GATEWAY_ADDRESSES'],
  ['TELECARE_GATEWAY_ADDRESSES', 'TELECARE_GATEWAY_HEADER'],
  ['INVOICE_ARCHIVE_AUTHORIZATION', 'INVOICE_ARCHIVE_URL'],
  ['MAILBOX_IMAP_URL', 'MAILBOX_SMTP_URL'],
  ['MAILBOX_SMTP_URL', 'MAILBOX_IMAP_URL'],
];

/** Some providers of listings offer no TLS, so this one address may go without, when the operator says so. */
function faultsOfFeed(given: SettingValues): string[] {
  const feed = Environment.pick({
    TELECARE_LISTINGS_URL: true,
    TELECARE_LISTINGS_ALLOW_HTTP: true,
  }).safeParse(given).data;
  return !feed?.TELECARE_LISTINGS_URL ||
    feed.TELECARE_LISTINGS_ALLOW_HTTP ||
    isSecure(feed.TELECARE_LISTINGS_URL)
    ? []
    : ['TELECARE_LISTINGS_URL: must use https, unless TELECARE_LISTINGS_ALLOW_HTTP is true'];
}

/** Names every wrong setting at once, and never repeats a value, which may be a secret. */
export function readSettings(environment: SettingValues): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = Environment.safeParse(given);
  const faults = [
    ...(result.error?.issues ?? []).map(({ path, message }) => `${path.join('.')}: ${message}`),
    ...NEEDS.filter(([one, other]) => given[one] && !given[other]).map(
      ([one, other]) => `${other}: must be set, because ${one} is`,
    ),
    ...faultsOfFeed(given),
  ];
  if (!result.success || faults.length > 0)
    throw new SetupError(`Check these settings:\n  ${faults.join('\n  ')}`);
  return result.data;
}

const FEATURES: [keyof Settings, string][] = [
  ['MOLLIE_API_KEY', 'bills cannot be paid'],
  ['SMTP_URL', 'customers cannot set or reset a password, and get no notification by e-mail'],
  ['TELECARE_WEBHOOK_URL', 'orders, payments and reports reach staff only through the admin API'],
  ['FCM_CREDENTIALS_FILE', 'nothing is pushed to phones'],
  ['MAILBOX_IMAP_URL', 'e-mail is off'],
];

export function describeMissingSettings(settings: Settings): { name: string; effect: string }[] {
  return FEATURES.filter(([name]) => !settings[name]).map(([name, effect]) => ({ name, effect }));
}
