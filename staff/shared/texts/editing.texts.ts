import { texts, type Text } from '../language';

export const EDITING = texts({
  merged: {
    en: 'The form now holds your colleague’s changes and yours.',
    de: 'Das Formular enthält jetzt die Änderungen der anderen Person und Ihre.',
  },
  saveAgain: { en: 'Check it, and save again.', de: 'Prüfen Sie es, und speichern Sie erneut.' },
  wouldReplace: {
    en: 'Saving again replaces what they wrote here:',
    de: 'Erneutes Speichern ersetzt, was sie hier geschrieben hat:',
  },
  nothing: { en: '(empty)', de: '(leer)' },
  inZone: (zone: string): Text => ({
    en: `Times are those of ${zone}.`,
    de: `Es gilt die Zeitzone ${zone}.`,
  }),
});
