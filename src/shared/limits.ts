/** Lengths and sizes that both the app's forms and the server enforce. Text is measured by `textLength`. */
export interface LengthLimit {
  readonly min: number;
  readonly max: number;
}

export const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  username: { min: 1, max: 254 },
  password: { min: 1, max: 256 },
  newPassword: { min: 10, max: 256 },
  name: { min: 1, max: 200 },
  email: { min: 3, max: 254 },
  address: { min: 1, max: 200 },
  postcode: { min: 1, max: 20 },
  city: { min: 1, max: 80 },
  invitationCode: { min: 1, max: 60 },
  deviceName: { min: 1, max: 80 },
  hotspotUsername: { min: 0, max: 254 },
  search: { min: 1, max: 200 },
  nickname: { min: 3, max: 30 },
  discussionTitle: { min: 5, max: 120 },
  discussionBody: { min: 10, max: 5000 },
  replyBody: { min: 2, max: 5000 },
  complaintNote: { min: 0, max: 500 },
  faultReport: { min: 10, max: 2000 },
  reportTopic: { min: 3, max: 100 },
  message: { min: 1, max: 5000 },
  area: { min: 1, max: 80 },
  noticeTitle: { min: 1, max: 120 },
  noticeBody: { min: 1, max: 2000 },
  newsTitle: { min: 1, max: 200 },
  newsBody: { min: 1, max: 20_000 },
  savedReplyTitle: { min: 1, max: 80 },
  staffName: { min: 2, max: 80 },
  reason: { min: 3, max: 500 },
  mailSubject: { min: 0, max: 500 },
  mailBody: { min: 0, max: 200_000 },
} as const satisfies Record<string, LengthLimit>;

export const RESET_CODE_DIGITS = 8;
export const RESET_CODE_MINUTES = 10;
export const INVITATION_DAYS = 7;
/** People in one account, with its owner and those who are invited. */
export const MAX_HOUSEHOLD = 10;
/** An authenticator app's code or a recovery code, with any spaces and dashes. */
export const ONE_TIME_CODE: LengthLimit = { min: 1, max: 60 };
/** What an agent tells a caller to type into the app. */
export const VERIFICATION_NUMBER: LengthLimit = { min: 3, max: 3 };
export const MAX_MAIL_RECIPIENTS = 50;
export const MAX_MAIL_ATTACHMENTS = 20;
export const MAX_MAIL_ATTACHMENT_BYTES = 10 * MEGABYTE;
export const MAX_MAIL_MESSAGE_BYTES = 30 * MEGABYTE;
export const MAX_MESSAGE_FILES = 5;
/** Of all the files of one message together. */
export const MAX_MESSAGE_FILE_BYTES = 10 * MEGABYTE;
export const MAX_SAVED_REPLIES = 200;
export const MAX_PAGE_SIZE = 200;
export const MAX_PROGRAMME_LOOKUP = 200;

/** Names the account that a request is about, for a person who belongs to several. */
export const ACCOUNT_HEADER = 'telecare-account';
/** How long the counts of FAQ votes and empty searches are kept. */
export const TALLY_DAYS = 400;

export const MAX_INSTALMENTS = 12;
/** How far ahead even staff can move a due date. */
export const MAX_MORE_DAYS = 365;
export const OVERVIEW_DAYS = 90;
