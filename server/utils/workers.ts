/** The sources that run in threads, by the name of their file in the build. */
export const WORKERS = {
  attachments: 'server/services/reports/attachments.worker.ts',
  backup: 'server/services/operations/backup.worker.ts',
  'bill-pdf': 'server/services/bills/pdf/draw.worker.ts',
  'mail-parser': 'server/services/mail/parser.worker.ts',
  'xmltv-parser': 'server/services/tv/xmltv/parser.worker.ts',
};
