import { z } from 'zod';
import { MAX_INSTALMENTS, MAX_MORE_DAYS } from '../limits';
import { ConnectionKind, Decimal, Language, WebUrl } from './common';

const Name = z.string().trim().min(1).max(80);
const Colour = z.string().regex(/^#[0-9a-f]{6}$/i, 'Expected a colour such as #0055aa');
const Version = z.string().regex(/^\d+\.\d+\.\d+$/, 'Expected a version such as 1.0.0');
const TimeOfDay = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Expected a time such as 08:00');
const NamedLink = z.strictObject({ name: Name, url: WebUrl });
const Translated = z.partialRecord(Language, z.string().trim().min(1).max(10_000));

const inLanguages = (max: number): z.ZodType<Partial<Record<Language, string>>> =>
  z
    .partialRecord(Language, z.string().trim().min(1).max(max))
    .refine((texts) => Object.keys(texts).length > 0, 'Expected a text');

const SPORT_WORDS = (
  'sport motorsport wintersport radsport deporte esporte football soccer fußball futbol tennis basketball ' +
  'baseball handball volleyball hockey eishockey rugby cricket golf cycling athletics boxing'
).split(' ');

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const TimeZone = z.string().refine(isTimeZone, 'Expected a time zone such as Europe/Berlin');

const on = z.boolean().default(true);
const offByDefault = z.boolean().default(false);

/** What the operator offers. A feature that is off has no tab, row, permission prompt or route. */
const Features = z.strictObject({
  shops: on,
  /** Also off without `hotspots`. */
  hotspots: on,
  tv: on,
  usage: on,
  forum: on,
  /** They are shown in the forum, so they go with it. */
  contests: on,
  news: on,
  mail: on,
  // These order things of the operator's systems, or keep more data, so they are off until turned on.
  simBlock: offByDefault,
  dataPacks: offByDefault,
  spendingCap: offByDefault,
  roamingSwitch: offByDefault,
  planChange: offByDefault,
  usageHistory: offByDefault,
  guidedCheck: offByDefault,
  lineTest: offByDefault,
  routerRestart: offByDefault,
  engineerVisits: offByDefault,
  moving: offByDefault,
  cancelling: offByDefault,
  /** Needs recurring payments on the Mollie profile. */
  autopay: offByDefault,
  /** Also off without `moreTime`. */
  moreTime: on,
});
export type Feature = keyof z.infer<typeof Features>;

/** `operator.json`: everything about an operator that is not a secret. */
export const Operator = z
  .strictObject({
    name: Name,
    tagline: Translated.default({}),
    /** A square SVG: its markup, or a path from this file. It is drawn on graphite. */
    logo: z.string().min(1),
    colours: z.strictObject({ brand: Colour }),
    currency: z
      .string()
      .refine((code) => Intl.supportedValuesOf('currency').includes(code), 'Expected a code such as EUR'),
    timeZone: TimeZone,
    /** Decides public holidays, and the region of date and number formats. */
    country: z.string().regex(/^[A-Z]{2}$/, 'Expected a code such as DE'),
    /** The first is the default. */
    languages: z.tuple([Language], Language),
    postalAddress: z.array(Name).max(6).default([]),
    contacts: z.strictObject({
      phone: z.string().regex(/^\+?[\d ()/.-]{3,30}$/, 'Expected a phone number'),
      email: z.email(),
      website: WebUrl,
      social: z.array(NamedLink).max(6).default([]),
      video: NamedLink.optional(),
    }),
    links: z.strictObject({ privacyPolicy: WebUrl, deletionRequest: WebUrl }),
    app: z.strictObject({
      id: z.string().regex(/^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*)+$/, 'Expected an id such as com.operator.care'),
      urlScheme: z.string().regex(/^[a-z][a-z0-9.-]+$/, 'Expected a scheme such as myoperator'),
      /** Where the phone builds find the server. */
      apiUrl: z.url({ protocol: /^https$/ }),
      buildNumber: z.int().positive().default(1),
      minimumVersion: Version.default('1.0.0'),
      stores: z.strictObject({ android: WebUrl.optional(), ios: WebUrl.optional() }).default({}),
      /** Paths from this file to `google-services.json` and `GoogleService-Info.plist`. */
      firebase: z.strictObject({ android: z.string().optional(), ios: z.string().optional() }).default({}),
    }),
    map: z
      .strictObject({
        tileUrl: z.string().regex(/^https?:\/\/.*\{z\}/, 'Expected an address with {z}, {x} and {y}'),
        attribution: z.string().min(1),
        maxZoom: z.int().min(1).max(22).default(19),
      })
      .optional(),
    features: Features.prefault({}),
    hotspots: z.strictObject({ ssid: Name, loginUrl: WebUrl }).optional(),
    payments: z
      .strictObject({
        /** Mollie's method ids. Slow ones, such as bank transfer, hold a bill in `processing` for days. */
        methods: z.array(z.string().min(1)).min(1).default(['creditcard', 'ideal', 'bancontact']),
        /** For a bill that names no due date: the days from its issue. */
        termDays: z.int().min(0).max(365).default(14),
      })
      .prefault({}),
    autopay: z
      .strictObject({
        /** SEPA demands 14 days, unless the operator has agreed less with its customers. */
        noticeDays: z.int().min(1).max(30).default(14),
      })
      .prefault({}),
    /** What customers are granted at once. Anything else becomes a conversation. */
    moreTime: z
      .strictObject({
        /** Past the oldest open bill's due date. */
        days: z.int().min(1).max(MAX_MORE_DAYS),
        /** The most monthly instalments; 1 for none. */
        instalments: z.int().min(1).max(MAX_INSTALMENTS).default(1),
        timesAYear: z.int().min(1).max(12),
        /** The largest balance, in `currency`. */
        upTo: Decimal,
      })
      .optional(),
    notifications: z
      .strictObject({
        /** Off by default, since many billing systems send their own. */
        billEmails: z.boolean().default(false),
        /** Only security is pushed in these hours. The same time twice turns them off. */
        quietHours: z
          .strictObject({ from: TimeOfDay, until: TimeOfDay })
          .default({ from: '21:00', until: '08:00' }),
      })
      .prefault({}),
    support: z
      .strictObject({
        /** When messages are answered, such as "Mo-Fr 08:00-20:00; PH off". Without it the app promises no time. */
        hours: z.string().max(500).optional(),
        /** Counted within those hours. */
        answerWithinHours: z.number().positive().max(40).default(4),
        /** So many customers of one area who report a fault within so many minutes suggest an outage. */
        bunch: z
          .strictObject({
            customers: z.int().min(2).default(5),
            minutes: z.int().min(1).max(1440).default(60),
          })
          .prefault({}),
      })
      .prefault({}),
    /** What the guided check asks a customer to try, on these kinds of connection. They ship with the app. */
    repairSteps: z
      .array(
        z.strictObject({
          kinds: z.array(ConnectionKind).min(1),
          title: inLanguages(80),
          text: inLanguages(400),
        }),
      )
      .max(12)
      .default([]),
    tv: z
      .strictObject({
        /** Which of a programme's titles to take. Defaults to `languages`. */
        languageOrder: z.array(z.string()).optional(),
        sportWords: z.array(Name).default(SPORT_WORDS),
        /** For times that the scheduled feed writes without a zone. XMLTV's default is UTC. */
        feedTimeZone: TimeZone.optional(),
        /** By the feed's channel id. */
        channelNumbers: z.record(z.string(), z.int().positive()).default({}),
      })
      .prefault({}),
    search: z
      .strictObject({
        /** Groups of words or phrases, any of which finds the others in every search but mail's. */
        synonyms: z.array(z.array(Name).min(2).max(12)).max(200).default([]),
      })
      .prefault({}),
    staff: z
      .strictObject({
        /** The most that a role may refund of one payment, in `currency`. An admin has no ceiling unless given one. */
        refundCeilings: z
          .strictObject({
            agent: Decimal.default('25'),
            billing: Decimal.default('500'),
            admin: Decimal.optional(),
          })
          .prefault({}),
      })
      .prefault({}),
    forum: z
      .strictObject({
        /** Replaces the built-in forum terms. */
        terms: Translated.default({}),
        blockedWords: z.array(Name).default([]),
      })
      .prefault({}),
  })
  .overwrite((operator) => ({
    ...operator,
    features: {
      ...operator.features,
      hotspots: operator.features.hotspots && !!operator.hotspots,
      contests: operator.features.contests && operator.features.forum,
      moreTime: operator.features.moreTime && !!operator.moreTime,
    },
  }));
export type Operator = z.infer<typeof Operator>;

/** What the app needs of the operator before its first request. It is written into `index.html`. */
export type Brand = Pick<
  Operator,
  | 'name'
  | 'tagline'
  | 'currency'
  | 'timeZone'
  | 'country'
  | 'languages'
  | 'contacts'
  | 'links'
  | 'map'
  | 'features'
  | 'search'
  | 'repairSteps'
> & {
  version: string;
  /** Empty in the browser build, which talks to the server that sent it. */
  apiUrl: string;
  urlScheme: string;
  stores: Operator['app']['stores'];
  /** The platforms whose build has Firebase configuration, and so may register for push. */
  pushPlatforms: ('android' | 'ios')[];
};

export const AppStatus = z.object({ minimumVersion: Version });
export type AppStatus = z.infer<typeof AppStatus>;
