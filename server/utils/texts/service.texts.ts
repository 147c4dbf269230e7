import type { Catalogue } from './text';

export const SERVICE_TEXTS = {
  alreadyActive: { en: 'This service is already active.', de: 'Dieser Dienst ist bereits aktiv.' },
  notOnSale: { en: 'This service is no longer offered.', de: 'Dieser Dienst wird nicht mehr angeboten.' },
  notActive: { en: 'This service is not active.', de: 'Dieser Dienst ist nicht aktiv.' },
  orderInProgress: {
    en: 'Another order for this service is still being carried out.',
    de: 'Ein anderer Auftrag für diesen Dienst wird noch ausgeführt.',
  },
  priceChanged: {
    en: 'The price has changed. Please check it and confirm again.',
    de: 'Der Preis hat sich geändert. Bitte prüfen und erneut bestätigen.',
  },
  tooManyOrders: {
    en: 'This service was changed too often today. Please try again tomorrow.',
    de: 'Dieser Dienst wurde heute zu oft geändert. Bitte versuchen Sie es morgen erneut.',
  },
} satisfies Catalogue;
