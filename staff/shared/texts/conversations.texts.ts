import type { ReportSubject } from '../../../src/shared/contract/reports';
import { texts, type Text } from '../language';

export const CONVERSATIONS = texts({
  conversations: { en: 'Conversations', de: 'Anfragen' },
  tried: { en: 'Already tried:', de: 'Schon versucht:' },
  queues: { en: 'Queues', de: 'Warteschlangen' },
  mine: { en: 'Mine', de: 'Meine' },
  unassigned: { en: 'Unassigned', de: 'Frei' },
  waiting: { en: 'Waiting', de: 'Wartend' },
  all: { en: 'All', de: 'Alle' },
  everyone: { en: "Show everyone's", de: 'Alle Kunden zeigen' },
  emptyQueue: {
    en: 'Nothing here. New ones appear by themselves.',
    de: 'Hier ist nichts. Neues erscheint von selbst.',
  },
  choose: {
    en: 'Choose a conversation. The one that has waited longest is at the top.',
    de: 'Wählen Sie eine Anfrage. Die am längsten wartende steht oben.',
  },
  unread: (count: number): Text => ({ en: `${count} unread`, de: `${count} ungelesen` }),
  late: { en: 'Late', de: 'Überfällig' },
  promised: (time: string): Text => ({
    en: `Answer promised by ${time}`,
    de: `Antwort zugesagt bis ${time}`,
  }),
  fault: (number: string): Text => ({ en: `Fault on ${number}`, de: `Störung auf ${number}` }),
  bill: (line: string): Text => ({ en: `Bill: ${line}`, de: `Rechnung: ${line}` }),
  assignee: { en: 'Assigned to', de: 'Zuständig' },
  nobody: { en: 'Nobody', de: 'Niemand' },
  take: { en: 'Take it', de: 'Übernehmen' },
  state: { en: 'State', de: 'Status' },
  helped: { en: 'It helped', de: 'Hat geholfen' },
  didNotHelp: { en: 'It did not help', de: 'Hat nicht geholfen' },
  linked: { en: 'Linked to an outage', de: 'Mit Störung verknüpft' },
  messages: { en: 'Messages', de: 'Nachrichten' },
  read: { en: 'Read', de: 'Gelesen' },
  answering: (name: string): Text => ({
    en: `${name} is writing an answer to this.`,
    de: `${name} schreibt hier gerade eine Antwort.`,
  }),
  looking: (name: string): Text => ({
    en: `${name} has this open too.`,
    de: `${name} hat diese Anfrage auch geöffnet.`,
  }),
  writeWhat: { en: 'What to write', de: 'Was Sie schreiben' },
  reply: { en: 'Reply', de: 'Antwort' },
  note: { en: 'Internal note', de: 'Interne Notiz' },
  replyTo: (name: string): Text => ({ en: `Reply to ${name}`, de: `Antwort an ${name}` }),
  noteLabel: { en: 'Note, which the customer never sees', de: 'Notiz, die der Kunde nie sieht' },
  sendHint: { en: 'Ctrl+Enter sends.', de: 'Strg+Enter sendet.' },
  send: { en: 'Send', de: 'Senden' },
  sendAndResolve: { en: 'Send and resolve', de: 'Senden und lösen' },
  addNote: { en: 'Add the note', de: 'Notiz speichern' },
  attach: { en: 'Attach', de: 'Anhängen' },
  detach: (name: string): Text => ({ en: `Remove ${name}`, de: `${name} entfernen` }),
  savedReplies: { en: 'Saved replies', de: 'Textbausteine' },
  noSavedReplies: {
    en: 'None yet. Save what you write often, and the whole team can use it.',
    de: 'Noch keine. Speichern Sie, was Sie oft schreiben; das ganze Team kann es nutzen.',
  },
  filter: { en: 'Filter', de: 'Filtern' },
  insert: { en: 'Insert', de: 'Einfügen' },
  newReply: { en: 'New saved reply', de: 'Neuer Textbaustein' },
  title: { en: 'Title', de: 'Titel' },
  text: { en: 'Text', de: 'Text' },
  placeholders: {
    en: "{name} becomes the customer's name, and {me} yours.",
    de: '{name} wird zum Namen des Kunden, {me} zu Ihrem.',
  },
  removeReply: (title: string): Text => ({ en: `Remove “${title}”?`, de: `„${title}“ entfernen?` }),
  removeReplyEffect: { en: 'It goes for the whole team.', de: 'Er entfällt für das ganze Team.' },
});

export const REPORT_STATES = texts({
  received: { en: 'Received', de: 'Eingegangen' },
  'in-progress': { en: 'In progress', de: 'In Arbeit' },
  resolved: { en: 'Resolved', de: 'Gelöst' },
  closed: { en: 'Closed', de: 'Geschlossen' },
});

export function titleOf(subject: ReportSubject): string {
  if (subject.kind === 'other') return subject.topic;
  return subject.kind === 'fault'
    ? CONVERSATIONS.fault(subject.number)
    : CONVERSATIONS.bill(subject.description);
}
