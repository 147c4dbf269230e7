import type { Catalogue } from './text';

export const BILL_TEXTS = {
  linkExpired: {
    en: 'This link has expired. Please open the PDF from the app again.',
    de: 'Dieser Link ist abgelaufen. Bitte öffnen Sie das PDF erneut in der App.',
  },
} satisfies Catalogue;
