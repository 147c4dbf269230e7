export interface Screen {
  name: string;
  /** The routed component's selector, without `app-` and `-page`. */
  page: string;
  /** `:bill` and the like stand for the ids that `furnish` returns. */
  path: string;
  /** Shown to a signed-in customer, unless it is for guests. */
  guest?: boolean;
  /** The segment to choose on arrival, counted from 0. */
  segment?: number;
  /** Selects a control to press on arrival. */
  press?: string;
  /** It shows nothing from the server, so a lost connection is no news. */
  local?: boolean;
  /** The app promises no saved copy of it. */
  unsaved?: boolean;
}

const MAP_SWITCH = '.view-switch';

/** Every screen of the app. The walks visit each, and `every-screen.test.ts` fails when a route has none. */
export const SCREENS: Screen[] = [
  { name: 'welcome', page: 'welcome', path: '/welcome', guest: true, local: true },
  { name: 'sign-in', page: 'sign-in', path: '/sign-in', guest: true, local: true },
  { name: 'set-password', page: 'set-password', path: '/sign-in/password', guest: true, local: true },
  { name: 'join', page: 'join', path: '/join', guest: true, local: true },
  { name: 'guest-account', page: 'overview', path: '/account', guest: true, local: true },
  { name: 'guest-usage', page: 'usage', path: '/more/usage', guest: true },

  { name: 'account', page: 'overview', path: '/account' },
  { name: 'bills', page: 'bills', path: '/account/bills' },
  { name: 'bill', page: 'bill', path: '/account/bills/:bill' },
  { name: 'statement', page: 'statement', path: '/account/statement' },
  { name: 'autopay', page: 'autopay', path: '/account/autopay' },
  { name: 'more-time', page: 'more-time', path: '/account/more-time' },
  { name: 'receipt', page: 'receipt', path: '/account/payments/:payment' },
  { name: 'connections', page: 'connections', path: '/account/connections' },
  { name: 'connection', page: 'connection', path: '/account/connections/:connection' },
  { name: 'plan', page: 'plan', path: '/account/connections/:connection/plan' },
  { name: 'usage-history', page: 'usage-history', path: '/account/connections/:connection/usage' },
  { name: 'fix', page: 'fix', path: '/account/connections/:internet/fix' },
  { name: 'contract', page: 'contract', path: '/account/contract' },
  { name: 'services', page: 'services', path: '/account/services' },
  { name: 'service', page: 'service', path: '/account/services/:service' },

  { name: 'shops', page: 'find', path: '/find', segment: 0 },
  { name: 'hotspots', page: 'find', path: '/find', segment: 1 },
  { name: 'map', page: 'find', path: '/find', press: MAP_SWITCH },
  { name: 'shop', page: 'shop', path: '/find/shops/:shop' },
  { name: 'hotspot', page: 'hotspot', path: '/find/hotspots/:hotspot' },

  { name: 'channels', page: 'tv', path: '/tv', segment: 0 },
  { name: 'sports', page: 'tv', path: '/tv', segment: 1 },
  { name: 'movies', page: 'tv', path: '/tv', segment: 2 },
  { name: 'favourites', page: 'tv', path: '/tv', segment: 3, local: true },
  { name: 'schedule', page: 'schedule', path: '/tv/channels/:channel/schedule' },
  { name: 'programme', page: 'programme', path: '/tv/channels/:channel/programmes/:programme' },
  { name: 'movie', page: 'movie', path: '/tv/movies/:movie/details' },
  { name: 'tv-search', page: 'tv-search', path: '/tv/search', local: true },
  { name: 'reminders', page: 'reminders', path: '/tv/reminders', local: true },

  { name: 'help', page: 'help', path: '/help' },
  { name: 'faqs', page: 'faq-category', path: '/help/faqs/internet' },
  { name: 'status', page: 'status', path: '/help/status' },
  { name: 'fault', page: 'report', path: '/help/status/report' },
  { name: 'question', page: 'report', path: '/help/status/report?bill=:bill&line=1' },
  { name: 'reports', page: 'reports', path: '/help/status/reports' },
  { name: 'visit', page: 'visit', path: '/help/status/reports/:visited/visit' },
  { name: 'conversation', page: 'conversation', path: '/help/status/reports/:report' },
  { name: 'write', page: 'write', path: '/help/status/write', local: true },
  { name: 'forum', page: 'forum', path: '/help/forum', unsaved: true },
  { name: 'discussion', page: 'discussion', path: '/help/forum/:discussion', unsaved: true },
  { name: 'new-discussion', page: 'new-discussion', path: '/help/forum/new', local: true },
  { name: 'forum-profile', page: 'forum-profile', path: '/help/forum/profile', unsaved: true },
  { name: 'contest', page: 'contest', path: '/help/contests/:contest', unsaved: true },

  { name: 'more', page: 'more', path: '/more', local: true },
  { name: 'inbox', page: 'inbox', path: '/more/notifications' },
  { name: 'choices', page: 'choices', path: '/more/notifications/choices' },
  { name: 'news', page: 'news', path: '/more/news' },
  { name: 'news-item', page: 'news-item', path: '/more/news/:news' },
  { name: 'usage', page: 'usage', path: '/more/usage', unsaved: true },
  { name: 'mailbox', page: 'mailbox', path: '/more/mail', unsaved: true },
  { name: 'message', page: 'message', path: '/more/mail/messages/:message', unsaved: true },
  { name: 'compose', page: 'compose', path: '/more/mail/drafts/new', local: true },
  { name: 'verify', page: 'verify', path: '/more/verify', unsaved: true },
  { name: 'details', page: 'details', path: '/more/details' },
  { name: 'email', page: 'email', path: '/more/details/email' },
  { name: 'address', page: 'address', path: '/more/details/address' },
  { name: 'household', page: 'household', path: '/more/household' },
  { name: 'invite', page: 'invite', path: '/more/household/invite' },
  { name: 'person', page: 'person', path: '/more/household/people/:person' },
  { name: 'accounts', page: 'accounts', path: '/accounts', local: true },
  { name: 'contact', page: 'contact', path: '/more/contact', local: true },
  { name: 'settings', page: 'settings', path: '/more/settings', local: true },
  { name: 'password', page: 'password', path: '/more/settings/password', local: true },
  { name: 'two-step', page: 'two-step', path: '/more/settings/two-step', unsaved: true },
  { name: 'sessions', page: 'sessions', path: '/more/settings/devices', unsaved: true },
];
