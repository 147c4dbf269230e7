import type { NewDiscussion } from '../../src/shared/contract/forum';

/** Nobody real wrote these, and each nickname says so. */
export const NICKNAMES = ['Mara Made-up', 'Jonas Made-up', 'Ines Made-up'] as const;

type Author = (typeof NICKNAMES)[number];

interface DemoDiscussion extends NewDiscussion {
  by: Author;
  replies: { by: Author | 'staff'; body: string; solves?: true; report?: string }[];
}

const [mara, jonas, ines] = NICKNAMES;

/** Oldest first. */
export const DISCUSSIONS: readonly DemoDiscussion[] = [
  {
    by: ines,
    category: 'general',
    title: 'Tips for a first bill that looks too high',
    body: 'My first bill was nearly double the plan price. It turned out to cover six weeks, plus the set-up fee. Look at the period before you worry.',
    replies: [
      {
        by: jonas,
        body: 'Same here. The second one was exactly the plan price.',
        report: 'Is this really so for every plan? (A made-up report.)',
      },
    ],
  },
  {
    by: jonas,
    category: 'telephony',
    title: 'Anrufbeantworter springt zu früh an',
    body: 'Nach dreimal Klingeln geht schon die Mailbox ran. Kann man die Zeit verlängern?',
    replies: [
      {
        by: mara,
        body: 'Ja, im Router unter Telefonie, Mailbox. Ich habe 25 Sekunden eingestellt.',
        solves: true,
      },
    ],
  },
  {
    by: mara,
    category: 'mobile',
    title: 'Roaming on the ferry to Sweden',
    body: 'Sweden is in the EU, but does my plan also cover the crossing? It takes six hours.',
    replies: [
      {
        by: ines,
        body: 'Careful: out at sea the phone joins the ship’s own network, and that is not covered.',
      },
      {
        by: 'staff',
        body: 'That is right. Turn data roaming off when you board, and on again in the harbour.',
        solves: true,
      },
    ],
  },
  {
    by: ines,
    category: 'tv',
    title: 'Picture freezes during live football',
    body: 'Films play well, but live matches freeze every few minutes. The box is on Wi-Fi, one room from the router.',
    replies: [
      {
        by: mara,
        body: 'Live TV has hardly any buffer, so short Wi-Fi gaps show. Can you try a cable for one match?',
      },
      { by: ines, body: 'I will borrow one for Saturday and report back.' },
    ],
  },
  {
    by: mara,
    category: 'mobile',
    title: 'Moving my eSIM to a new phone',
    body: 'Can I scan the old QR code again, or do I need a new one?',
    replies: [],
  },
  {
    by: jonas,
    category: 'internet',
    title: 'Wi-Fi drops every evening upstairs',
    body: 'From about seven the Wi-Fi in the bedroom keeps dropping. Downstairs it is fine, and the router light stays white. I have restarted it twice.',
    replies: [
      { by: ines, body: 'Do you live in a block of flats? In the evening everyone is on the same channels.' },
      {
        by: mara,
        body: 'This fixed it for me:\n\n1. Open the router’s settings and choose Wi-Fi.\n2. Set the 2.4 GHz channel to 1, 6 or 11, whichever is emptiest.\n3. Move the router off the floor.',
        solves: true,
      },
      { by: jonas, body: 'Channel 11 did it. Thank you both!' },
      {
        by: 'staff',
        body: 'Glad it works. If it comes back, any of our shops can lend you a repeater for two weeks.',
      },
    ],
  },
];
