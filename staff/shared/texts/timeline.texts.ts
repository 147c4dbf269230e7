import { texts, type Text } from '../language';

export const TIMELINE = texts({
  timeline: { en: 'Timeline', de: 'Verlauf' },
  nothing: { en: 'Nothing has happened yet.', de: 'Bisher ist nichts passiert.' },
  told: (name: string): Text => ({ en: `We told ${name}`, de: `Mitteilung an ${name}` }),
  read: { en: 'read', de: 'gelesen' },
  unread: { en: 'not read', de: 'ungelesen' },
});

/** By an item's type and kind. */
export const HAPPENINGS = texts({
  'payment failed': { en: 'A payment failed', de: 'Zahlung fehlgeschlagen' },
  'payment canceled': { en: 'Cancelled a payment', de: 'Zahlung abgebrochen' },
  'payment expired': { en: 'Left a payment unfinished', de: 'Zahlung nicht abgeschlossen' },
  'payment open': { en: 'Began a payment', de: 'Zahlung begonnen' },
  'order activate': { en: 'Ordered', de: 'Bestellt' },
  'order deactivate': { en: 'Cancelled', de: 'Gekündigt' },
  'order buy-pack': { en: 'Bought a data pack', de: 'Datenpaket gekauft' },
  'order change-plan': { en: 'Asked for another plan', de: 'Tarifwechsel beauftragt' },
  'order set-cap': { en: 'Asked to change the spending cap', de: 'Änderung des Kostenlimits beauftragt' },
  'order roaming-on': { en: 'Asked to turn roaming on', de: 'Roaming einschalten beauftragt' },
  'order roaming-off': { en: 'Asked to turn roaming off', de: 'Roaming ausschalten beauftragt' },
  'order block': { en: 'Asked to block the SIM', de: 'SIM-Sperre beauftragt' },
  'order unblock': { en: 'Asked to unblock the SIM', de: 'SIM-Entsperrung beauftragt' },
  'conversation customer': { en: 'Wrote to us', de: 'Hat uns geschrieben' },
  'conversation staff': { en: 'We answered', de: 'Wir haben geantwortet' },
  'conversation note': { en: 'Internal note', de: 'Interne Notiz' },
  'sign-in session': { en: 'Signed in', de: 'Angemeldet' },
  'verification waiting': { en: 'Caller asked to verify', de: 'Anrufer um Bestätigung gebeten' },
  'verification confirmed': { en: 'Caller verified', de: 'Anrufer bestätigt' },
  'verification declined': { en: 'Customer denied being the caller', de: 'Kunde bestreitet den Anruf' },
  'verification failed': { en: 'Caller failed the check', de: 'Anrufer nicht bestätigt' },
  'staff details': { en: 'Details or state changed', de: 'Angaben oder Status geändert' },
  'staff refunds': { en: 'Refund made', de: 'Erstattung veranlasst' },
  'staff payments': { en: 'Payment recorded', de: 'Zahlung gebucht' },
  'staff invitation': { en: 'Invitation sent', de: 'Einladung gesendet' },
  'staff sessions': { en: 'Sessions ended', de: 'Sitzungen beendet' },
  'staff second-factor': { en: 'Second step cleared', de: 'Zweiter Schritt gelöscht' },
  'staff password': { en: 'Password set', de: 'Passwort gesetzt' },
  'staff export': { en: 'Data exported', de: 'Daten exportiert' },
  'staff erasure': { en: 'Erased', de: 'Gelöscht' },
  'staff household': { en: 'Removed from the household', de: 'Aus dem Haushalt entfernt' },
});
