import MailComposer from 'nodemailer/lib/mail-composer';
import type Mail from 'nodemailer/lib/mailer';
import { after, HOUR } from '../../../server/utils/durations';

export interface StoredMail {
  readonly raw: Buffer;
  readonly folder?: 'INBOX' | 'Sent';
  readonly seen?: boolean;
  readonly date?: Date;
}

const NOTE = 'This message and its sender are made up.';
const RINGS_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAGAAAABgAgMAAACf9p+rAAAADFBMVEVb2IoSGh4sXURDmWa2Aj7fAAAACXBIWXMAAAsTAAALEwEAmpwYAAACIElEQVRIic2WvZHbMBCFn8RRoEC+SCWoBAXOWAIDPhAzQsACHLAENKE6ziWgCZXg3PFFHixAitTdm7nQCCQCH7A/wGIXoGj4BnhPzccXwP0GgLf7J2DjwI9XEMo4cH0BCfgg34FmCwLwJ//fliUVRPwsH7+wXwM/d8mIywpMRVARdlqBtCwgY/MEfjGS2Y7LAkYsDpMOxwXEIra2aT+DoRpSm8ejAr+WRDqbl8G4sim3eKwgHrhp3b6CrQrS22DWvVFBuqwdZHhRQcargXHjRW7T0UD7opvsdgZi1X1LTd1jvzdgjpIuAU0xY8ij9muCcyicyjceBPtilCtBcrdOPBMMZVbA2939rQczXQl2tv2MebKrZz8eCE6H1fGMRVZ3IthenofAejR+R2RFq62PtrDfE0w2tS2aOO5sYUOwSE3VfW/B40A488/NW+/KB+5wNqWfg5zJVKY7BtMaTLQpMxfjA70NVS9pvmV8rqB0n1PaM7xt1bTEg6/9ClpTaWaYhOmCYEtjOSySxZjxWkFxvzpdQGdq0xJazkA3g1XmgIHD/wDSZ3ODcjCoLfFqE73a9l4dVK+OdlDB4FT4OBVwVCFKGdRRXYNWXZxJXbVOXc6grnOvEsCgUgZVkqFMS61KZKNKfUEly0GlV6qETJnCR5X0vSoTgyosVKWIsnh5Ve6oCiSnp/rbpqTKIizLti708mmgHxPy+aEfLPKJ89ok+Ae7a73JHrGyqgAAAABJRU5ErkJggg==';

const NEWSLETTER = `<table width="100%" cellpadding="16" style="max-width:560px;font-family:sans-serif">
<tr><td bgcolor="#11161c" style="color:#ffffff"><img src="cid:rings" width="48" height="48" alt="">
<h1 style="margin:8px 0 0;font-size:22px">The allotment in winter</h1></td></tr>
<tr><td><p>The water is off until March, and the shed has a new lock.</p>
<ul><li><b>Saturday:</b> pruning the apple trees</li><li><b>Sunday:</b> seed swap, with soup</li></ul>
<p><a href="https://allotments.example/winter">See the whole programme</a></p>
<img src="https://allotments.example/shed.png" width="240" height="80" alt="The shed">
<p style="color:#515d6b;font-size:13px">${NOTE}</p></td></tr></table>`;

type MadeUp = Mail.Options & Omit<StoredMail, 'raw'> & { hoursAgo: number };

const MESSAGES: MadeUp[] = [
  {
    hoursAgo: 220,
    seen: true,
    from: 'Postmaster <postmaster@example.test>',
    subject: 'Welcome to the demo mailbox',
    text: `Write to demo@example.test and the message arrives here. An address that ends in .invalid is refused. Nothing leaves this machine.\n\n${NOTE}`,
  },
  {
    hoursAgo: 75,
    seen: true,
    from: 'Jörg Maier <joerg@example.org>',
    subject: 'Grüße aus Görlitz',
    text: `Hallo,\n\nwir sind gut angekommen. Die Schlüssel liegen bei der Nachbarin.\n\nJörg\n\n${NOTE}`,
  },
  {
    hoursAgo: 30,
    folder: 'Sent',
    seen: true,
    to: 'noor@example.org',
    subject: 'Walk on Saturday?',
    text: `Shall we do the lake path on Saturday?\n\n${NOTE}`,
  },
  {
    hoursAgo: 26,
    from: 'Allotment Society <news@allotments.example>',
    subject: 'The allotment in winter',
    html: NEWSLETTER,
    attachments: [{ cid: 'rings', filename: 'rings.png', content: RINGS_PNG, encoding: 'base64' }],
  },
  {
    hoursAgo: 1,
    from: 'Noor Haddad <noor@example.org>',
    cc: 'sam@example.org',
    subject: 'Re: Walk on Saturday?',
    text: `Yes! Ten o'clock at the boathouse, and Sam is coming too. The list of what to bring is attached.\n\nThe route: https://maps.example/lake-path\n\nNoor\n\n${NOTE}\n\n> Shall we do the lake path on Saturday?`,
    attachments: [{ filename: 'What to bring.txt', content: 'Boots\nFlask\nSandwiches\n' }],
  },
];

/** Oldest first, dated back from now. */
export function madeUpMail(address: string, now: Date): Promise<StoredMail[]> {
  return Promise.all(
    MESSAGES.map(async ({ hoursAgo, folder, seen, ...mail }) => {
      const date = after(now, -hoursAgo * HOUR);
      const raw = await new MailComposer({ from: address, to: address, ...mail, date }).compile().build();
      return { raw, folder, seen, date };
    }),
  );
}
