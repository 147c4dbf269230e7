import { texts, type Text } from '../language';

export const TEAM = texts({
  team: { en: 'Team', de: 'Team' },
  people: { en: 'People', de: 'Personen' },
  tokens: { en: 'Tokens', de: 'Tokens' },
  auditLog: { en: 'Audit log', de: 'Protokoll' },
  name: { en: 'Name', de: 'Name' },
  email: { en: 'E-mail address', de: 'E-Mail-Adresse' },
  role: { en: 'Role', de: 'Rolle' },
  state: { en: 'State', de: 'Status' },
  signedIn: { en: 'Last sign-in', de: 'Letzte Anmeldung' },
  invited: { en: 'Invited', de: 'Eingeladen' },
  active: { en: 'Active', de: 'Aktiv' },
  removed: { en: 'Removed', de: 'Entfernt' },
  you: { en: 'You', de: 'Sie' },
  invite: { en: 'Invite a colleague', de: 'Person einladen' },
  makeInvitation: { en: 'Make the invitation', de: 'Einladung erstellen' },
  invitationFor: (name: string): Text => ({ en: `Invitation for ${name}`, de: `Einladung für ${name}` }),
  invitationAdvice: {
    en: 'Give this address to them, and to nobody else. It works once, for three days, and is shown only now.',
    de: 'Geben Sie diese Adresse nur dieser Person. Sie gilt einmal, drei Tage lang, und wird nur jetzt angezeigt.',
  },
  changeRole: { en: 'Change role', de: 'Rolle ändern' },
  roleOf: (name: string): Text => ({ en: `Role of ${name}`, de: `Rolle von ${name}` }),
  inviteAgain: { en: 'Invite again', de: 'Neu einladen' },
  inviteAgainHeading: (name: string): Text => ({ en: `Invite ${name} again?`, de: `${name} neu einladen?` }),
  credentialsEnd: {
    en: 'Their password, second step and sessions end now.',
    de: 'Passwort, zweiter Schritt und Sitzungen enden sofort.',
  },
  newInvitation: {
    en: 'You get a new invitation to give to them.',
    de: 'Sie erhalten eine neue Einladung zum Weitergeben.',
  },
  removeHeading: (name: string): Text => ({ en: `Remove ${name}?`, de: `${name} entfernen?` }),
  logStays: {
    en: 'What they did stays in the audit log. Tokens that they made go on working.',
    de: 'Das Protokoll bleibt erhalten. Von der Person erstellte Tokens gelten weiter.',
  },
  makeToken: { en: 'Make a token', de: 'Token erstellen' },
  noTokens: {
    en: 'No tokens yet. Make one for each system that calls the admin API.',
    de: 'Noch keine Tokens. Erstellen Sie eines für jedes System, das die Admin-API aufruft.',
  },
  tokenNameHint: { en: 'Letters, digits, dots and dashes.', de: 'Buchstaben, Ziffern, Punkte und Striche.' },
  scopes: { en: 'Scopes', de: 'Berechtigungen' },
  days: { en: 'Days that it works', de: 'Gültigkeit in Tagen' },
  expires: { en: 'Expires', de: 'Läuft ab' },
  expired: { en: 'Expired', de: 'Abgelaufen' },
  revoked: { en: 'Revoked', de: 'Widerrufen' },
  revoke: { en: 'Revoke', de: 'Widerrufen' },
  revokeHeading: (name: string): Text => ({ en: `Revoke ${name}?`, de: `${name} widerrufen?` }),
  revokeEffect: {
    en: 'The system that uses it is refused from its next request.',
    de: 'Das System, das es verwendet, wird ab der nächsten Anfrage abgewiesen.',
  },
  tokenAdvice: {
    en: 'Copy it into the system that will use it. It is shown only now.',
    de: 'Kopieren Sie es in das System, das es verwenden soll. Es wird nur jetzt angezeigt.',
  },
  person: { en: 'Person', de: 'Person' },
  everyone: { en: 'Everyone, and all tokens', de: 'Alle Personen und Tokens' },
  customer: { en: 'Customer', de: 'Kunde' },
  username: { en: "Customer's username", de: 'Benutzername des Kunden' },
  writesOnly: { en: 'Only changes', de: 'Nur Änderungen' },
  filter: { en: 'Filter', de: 'Filtern' },
  when: { en: 'When', de: 'Wann' },
  who: { en: 'Who', de: 'Wer' },
  request: { en: 'Request', de: 'Anfrage' },
  outcome: { en: 'Outcome', de: 'Ergebnis' },
  refused: { en: 'Refused', de: 'Abgelehnt' },
  unknown: { en: 'Unknown', de: 'Unbekannt' },
  done: { en: 'Done', de: 'Erledigt' },
  noEntries: { en: 'Nothing in the log matches.', de: 'Nichts im Protokoll passt dazu.' },
});

export const ROLE_DUTIES = texts({
  agent: {
    en: 'Looks up customers and acts for them, answers conversations, and publishes outages.',
    de: 'Sucht Kunden und handelt für sie, beantwortet Anfragen und veröffentlicht Störungen.',
  },
  billing: {
    en: 'Looks up customers, records payments, imports bills, and follows money and orders.',
    de: 'Sucht Kunden, bucht Zahlungen, importiert Rechnungen und verfolgt Geld und Aufträge.',
  },
  editor: {
    en: 'Edits news, FAQs, places and the catalogue. Cannot look up a customer.',
    de: 'Pflegt Neuigkeiten, FAQ, Orte und den Katalog. Kann keine Kunden aufrufen.',
  },
  moderator: {
    en: 'Moderates the forum. Cannot look up a customer.',
    de: 'Moderiert das Forum. Kann keine Kunden aufrufen.',
  },
  admin: {
    en: 'Everything, including erasing customers and managing the team.',
    de: 'Alles, auch Kunden löschen und das Team verwalten.',
  },
});
