// Who may call what, written down apart from the routes so that a slip in either shows.

const RULES: Record<string, string> = {
  anyone: `
    GET /healthz; GET /readyz; GET /openapi.json; GET /v1/app
    POST /v1/session; POST /v1/password-resets; POST /v1/password-resets/confirmation
    POST /admin/v1/sign-in; POST /admin/v1/sign-in/setup; POST /admin/v1/sign-in/acceptance
    GET /v1/shops; GET /v1/hotspots; GET /v1/usage; GET /v1/status; GET /v1/support; POST /v1/webhooks/mollie
    POST /v1/session/removal; POST /v1/invitations/lookup; POST /v1/invitations/sign-up
    GET /v1/channels; GET /v1/channels/{id}/programmes; GET /v1/guide/{day}; GET /v1/sports; GET /v1/movies
    GET /v1/programmes; GET /v1/programmes/search; GET /v1/programmes/{id}
    GET /v1/faqs; POST /v1/faqs/{id}/votes; POST /v1/empty-searches
    GET /v1/forum/terms; GET /v1/contests/{id}/draw
    GET /v1/news; GET /v1/news/{id}; PUT /v1/devices; GET /v1/web-push-key
    GET /v1/unsubscribe; POST /v1/unsubscribe`,
  'guest customer': `
    GET /v1/discussions; GET /v1/discussions/{id}; GET /v1/discussions/{id}/posts; GET /v1/posts/{id}
    GET /v1/forum/search; GET /v1/forum/similar; GET /v1/contests; GET /v1/contests/{id}`,
  customer: `
    GET /v1/verifications; POST /v1/verifications/{id}/answer
    GET /v1/session; DELETE /v1/session; GET /v1/sessions; PUT /v1/password; POST /v1/password/check
    GET /v1/second-factor; POST /v1/second-factor/setup
    POST /v1/second-factor/confirmation; POST /v1/second-factor/removal
    GET /v1/balance; GET /v1/statement; POST /v1/payments
    GET /v1/autopay; PUT /v1/autopay; DELETE /v1/autopay; GET /v1/more-time; POST /v1/more-time
    GET /v1/details; PUT /v1/details/language; PUT /v1/details/address
    POST /v1/details/email; POST /v1/details/email/confirmation
    GET /v1/household; POST /v1/household/invitations; POST /v1/invitations/acceptance
    GET /v1/bills; GET /v1/payments; GET /v1/connections; GET /v1/services; GET /v1/reports; GET /v1/contract-requests
    POST /v1/discussions; POST /v1/discussions/{id}/posts; POST /v1/posts/{id}/reports
    POST /v1/report-withdrawals; GET /v1/status/mine; PUT /v1/status/{id}/following; DELETE /v1/status/{id}/following
    GET /v1/notifications; POST /v1/notifications/read
    GET /v1/notification-choices; PATCH /v1/notification-choices/{subject}
    PUT /v1/session/push-token; PUT /v1/session/web-push; DELETE /v1/session/web-push
    GET /v1/forum/profile; PUT /v1/forum/profile
    GET /v1/forum/blocks; PUT /v1/forum/blocks/{id}; DELETE /v1/forum/blocks/{id}
    POST /v1/contests/{id}/entry; POST /v1/mail/session`,
  // The one customer whose record it is.
  owner: `
    PUT /v1/household/people/{id}; DELETE /v1/household/people/{id}; DELETE /v1/household/invitations/{id}
    POST /v1/sessions/{id}/removal; GET /v1/notifications/{id}
    GET /v1/bills/{id}; GET /v1/bills/{id}/pdf; POST /v1/bills/{id}/payments; GET /v1/payments/{id}
    POST /v1/payments/{id}/checkout; PUT /v1/autopay/collections/{id}/approval; PUT /v1/autopay/collections/{id}/skip
    GET /v1/connections/{id}; POST /v1/connections/{id}/orders
    PUT /v1/connections/{id}/block; DELETE /v1/connections/{id}/block
    POST /v1/connections/{id}/checks; POST /v1/connections/{id}/contract-requests
    GET /v1/reports/{id}/visit; PUT /v1/reports/{id}/visit; DELETE /v1/reports/{id}/visit
    GET /v1/services/{id}; POST /v1/services/{id}/activation; POST /v1/services/{id}/deactivation
    PUT /v1/posts/{id}; DELETE /v1/posts/{id}; PUT /v1/discussions/{id}/solution; POST /v1/reports
    GET /v1/reports/{id}; PUT /v1/reports/{id}/rating; POST /v1/reports/{id}/messages; POST /v1/reports/{id}/read
    GET /v1/reports/{id}/attachments/{attachmentId}`,
  'manager member': 'DELETE /v1/membership',
  member: 'POST /v1/services/{id}/wish',
  mailbox: `
    DELETE /v1/mail/session; GET /v1/mail/messages; POST /v1/mail/messages
    GET /v1/mail/messages/{id}; PATCH /v1/mail/messages/{id}; DELETE /v1/mail/messages/{id}
    GET /v1/mail/messages/{id}/attachments/{attachmentId}`,
  metrics: 'GET /metrics',
  'all-scopes': 'POST /admin/v1/backups',
  'any-staff': 'GET /admin/v1/me; PUT /admin/v1/me/password; DELETE /admin/v1/me/session',
  system: `
    GET /admin/v1/staff; POST /admin/v1/staff; POST /admin/v1/staff/{id}/invitation
    GET /admin/v1/staff/{id}; PATCH /admin/v1/staff/{id}; DELETE /admin/v1/staff/{id}
    GET /admin/v1/tokens; POST /admin/v1/tokens; DELETE /admin/v1/tokens/{name}; GET /admin/v1/audit-log
    GET /admin/v1/events; POST /admin/v1/events/{id}/delivery; GET /admin/v1/checks
    POST /admin/v1/pdf-link-key; POST /admin/v1/demo/clock`,
  'care customers': `
    GET /admin/v1/customers; GET /admin/v1/customers/{username}; PATCH /admin/v1/customers/{username}
    GET /admin/v1/customers/{username}/summary; GET /admin/v1/customers/{username}/timeline
    GET /admin/v1/customers/{username}/bills; GET /admin/v1/customers/{username}/bills/{id}
    GET /admin/v1/customers/{username}/autopay
    GET /admin/v1/customers/{username}/more-time; POST /admin/v1/customers/{username}/more-time
    GET /admin/v1/customers/{username}/payments; GET /admin/v1/customers/{username}/statement
    GET /admin/v1/customers/{username}/connections; GET /admin/v1/customers/{username}/household
    GET /admin/v1/customers/{username}/verification; POST /admin/v1/customers/{username}/verification
    POST /admin/v1/customers/{username}/verification/code; POST /admin/v1/customers/{username}/invitation
    DELETE /admin/v1/customers/{username}/sessions; DELETE /admin/v1/customers/{username}/second-factor
    POST /admin/v1/customers/{username}/export`,
  'billing support content': 'GET /admin/v1/overview',
  'care billing': 'GET /admin/v1/payments/{id}; POST /admin/v1/payments/{id}/refunds',
  customers: `
    PUT /admin/v1/customers/{username}/password
    POST /admin/v1/sessions/removal
    DELETE /admin/v1/customers/{username}/household/{id}
    GET /admin/v1/welcome-run; PUT /admin/v1/welcome-run; DELETE /admin/v1/welcome-run`,
  billing: `
    POST /admin/v1/customers/{username}/payments
    GET /admin/v1/payments; POST /admin/v1/reconciliation; POST /admin/v1/imports/{id}/undo
    GET /admin/v1/bill-reviews; DELETE /admin/v1/bill-reviews/{id}; GET /admin/v1/balance-changes`,
  erasure: 'POST /admin/v1/customers/{username}/erasure; DELETE /admin/v1/customers/{username}/erasure',
  'customers billing content':
    'GET /admin/v1/imports; GET /admin/v1/import-kinds; GET /admin/v1/import-presets',
  'by-kind': `
    POST /admin/v1/imports/{kind}/preview; GET /admin/v1/import-presets/{kind}/{name}
    PUT /admin/v1/import-presets/{kind}/{name}; DELETE /admin/v1/import-presets/{kind}/{name}
    POST /admin/v1/imports/{kind}; GET /admin/v1/records/{kind}; POST /admin/v1/records/{kind}
    GET /admin/v1/records/{kind}/{key}; PATCH /admin/v1/records/{kind}/{key}; DELETE /admin/v1/records/{kind}/{key}`,
  orders: `
    GET /admin/v1/orders; GET /admin/v1/orders/{id}; PUT /admin/v1/visit-slots/{id}
    POST /admin/v1/orders/{id}/result; POST /admin/v1/orders/{id}/reminder`,
  network: 'POST /admin/v1/mobile-sessions; POST /admin/v1/mobile-sessions/batch',
  'network support': `
    GET /admin/v1/notices; PUT /admin/v1/notices/{id}; DELETE /admin/v1/notices/{id}
    POST /admin/v1/notices/{id}/resolution; PATCH /admin/v1/notices/{id}; GET /admin/v1/notices/{id}
    POST /admin/v1/notice-previews; POST /admin/v1/notices/{id}/reports; GET /admin/v1/report-bunches`,
  support: `
    POST /admin/v1/reports/{id}/presence; GET /admin/v1/saved-replies; POST /admin/v1/saved-replies
    GET /admin/v1/saved-replies/{id}; PUT /admin/v1/saved-replies/{id}; DELETE /admin/v1/saved-replies/{id}
    GET /admin/v1/colleagues; GET /admin/v1/reports; GET /admin/v1/reports/{id}; POST /admin/v1/reports/{id}/updates
    POST /admin/v1/reports/{id}/notes; POST /admin/v1/reports/{id}/read
    GET /admin/v1/reports/{id}/attachments/{attachmentId}`,
  moderation: `
    GET /admin/v1/forum/reports; GET /admin/v1/forum/posts
    GET /admin/v1/forum/posts/{id}/hidden; GET /admin/v1/forum/members/{id}/ban
    PUT /admin/v1/forum/posts/{id}/hidden; DELETE /admin/v1/forum/posts/{id}/hidden
    PUT /admin/v1/forum/discussions/{id}/lock; DELETE /admin/v1/forum/discussions/{id}/lock
    POST /admin/v1/forum/discussions/{id}/posts; POST /admin/v1/forum/posts/{id}/redactions
    PUT /admin/v1/forum/members/{id}/ban; DELETE /admin/v1/forum/members/{id}/ban`,
  content: `
    GET /admin/v1/draws; GET /admin/v1/draws/{id}; POST /admin/v1/draws/{id}; GET /admin/v1/draws/{id}/entries
    GET /admin/v1/faq-scores; GET /admin/v1/empty-searches; GET /admin/v1/news/{id}; PATCH /admin/v1/news/{id}
    GET /admin/v1/news; POST /admin/v1/news; DELETE /admin/v1/news/{id}`,
};

/** The scopes that each role of staff has. An admin has all. */
export const ROLE_RULES = {
  agent: ['care', 'support'],
  billing: ['care', 'billing', 'orders'],
  editor: ['content'],
  moderator: ['moderation'],
};

// In the owner's account, a manager gets into every `customer` and `owner` route, and a member whose line
// is another into every `customer` route, except for those that these match.
export const KEPT_FROM_MANAGERS =
  /\/v1\/(household|details\/address|connections\/\{id\}\/contract-requests|(sessions|notifications|posts|discussions)\/\{id\}(\/removal|\/solution)?$)/;
export const KEPT_FROM_MEMBERS =
  /\/v1\/(household|details\/address|contract-requests|bills|payments|balance|statement|autopay|more-time)/;

/** The scope that each import kind needs. */
export const KIND_SCOPES = {
  customers: 'customers',
  connections: 'customers',
  subscriptions: 'customers',
  usage: 'customers',
  bills: 'billing',
  invoices: 'billing',
  payments: 'billing',
  services: 'content',
  shops: 'content',
  hotspots: 'content',
  channels: 'content',
  listings: 'content',
  movies: 'content',
  faqs: 'content',
  contests: 'content',
};

/** Each route, as `GET /v1/bills`, with the callers that it takes. */
export const ROUTE_RULES = Object.entries(RULES).flatMap(([callers, routes]) =>
  routes
    .trim()
    .split(/\s*[;\n]\s*/)
    .map((route) => ({ route, callers: callers.split(' ') })),
);
