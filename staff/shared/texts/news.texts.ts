import { texts, type Text } from '../language';

export const NEWS = texts({
  write: { en: 'Write an item', de: 'Beitrag schreiben' },
  edit: { en: 'Edit the scheduled item', de: 'Geplanten Beitrag bearbeiten' },
  correct: { en: 'Correct the item', de: 'Beitrag korrigieren' },
  topic: { en: 'Topic', de: 'Thema' },
  news: { en: 'News', de: 'Neuigkeiten' },
  offers: { en: 'Offers', de: 'Angebote' },
  title: { en: 'Title', de: 'Titel' },
  body: { en: 'Text', de: 'Text' },
  url: { en: 'Link to more', de: 'Weiterführender Link' },
  publishAt: { en: 'Publish at', de: 'Veröffentlichung' },
  nowHint: { en: 'Empty means now.', de: 'Leer heißt: jetzt.' },
  publishNow: { en: 'Publish now', de: 'Jetzt veröffentlichen' },
  schedule: { en: 'Schedule', de: 'Planen' },
  scheduled: { en: 'Scheduled', de: 'Geplant' },
  published: { en: 'Published', de: 'Veröffentlicht' },
  withdrawn: { en: 'Withdrawn', de: 'Zurückgezogen' },
  push: { en: 'Push', de: 'Push' },
  pushFailed: { en: 'Failed', de: 'Fehlgeschlagen' },
  pushes: {
    en: 'It is pushed once, to everyone who follows this topic.',
    de: 'Er wird einmal an alle gepusht, die diesem Thema folgen.',
  },
  noSecondPush: { en: 'A correction is not pushed again.', de: 'Eine Korrektur wird nicht erneut gepusht.' },
  withdraw: { en: 'Withdraw', de: 'Zurückziehen' },
  withdrawHeading: (title: string): Text => ({ en: `Withdraw “${title}”?`, de: `„${title}“ zurückziehen?` }),
  withdrawEffect: {
    en: 'It leaves the app for good. A push that has gone out cannot be called back.',
    de: 'Er verschwindet endgültig aus der App. Ein gesendeter Push lässt sich nicht zurückholen.',
  },
});
