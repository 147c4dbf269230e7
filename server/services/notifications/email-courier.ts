import type { Transporter } from 'nodemailer';
import { isOptional } from '../../../src/utils/notification-rules';
import { NOTIFICATION_TEXTS } from '../../utils/texts/notification.texts';
import { perServer } from '../plumbing/context';
import { smtpPool } from '../plumbing/smtp';
import { unsubscribeLink } from './choices';
import { TryLater, type Courier } from './courier';
import { word } from './kind';

const CONNECTIONS_PER_LANE = 4;

const relayOf = perServer((context): Transporter => {
  const pool = smtpPool(context.settings.SMTP_URL ?? '', 2 * CONNECTIONS_PER_LANE);
  context.onClose(() => pool.close());
  return pool;
});

/** The relay's answer where it refused this one message or recipient. A refused sender stops every message. */
function refusalOf(error: unknown): number | undefined {
  const { command, code, responseCode } = error as { command?: string; code?: string; responseCode?: number };
  if (command === 'RCPT TO' || command === 'DATA') return responseCode;
  return code === 'EENVELOPE' && command === 'API' ? 553 : undefined;
}

/** Plain text only, so that nothing a customer wrote can be read as markup. */
export const emailCourier: Courier = {
  channel: 'email',
  atOnce: CONNECTIONS_PER_LANE,
  batchSize: 100,
  isSetUp: ({ settings }) => settings.SMTP_URL !== undefined,
  async send(context, { id, kind, data, language, personId, name, address, notificationId, createdAt }) {
    const { operator } = context;
    const { title, body } = word(kind, data, language, operator);
    const canUnsubscribe = isOptional(kind.subject) && !kind.alwaysMailed;
    const unsubscribe = canUnsubscribe ? await unsubscribeLink(context, personId, kind.subject) : undefined;
    const paragraphs = [
      NOTIFICATION_TEXTS.greeting(name)[language],
      body,
      // The app leads on from there, in the account that it is about.
      NOTIFICATION_TEXTS.openInApp(`${context.publicUrl()}/more/notifications/${notificationId}`)[language],
      (operator.postalAddress.length > 0 ? operator.postalAddress : [operator.name]).join('\n'),
      ...(unsubscribe ? [NOTIFICATION_TEXTS.unsubscribeAt(unsubscribe)[language]] : []),
    ];
    const domain = operator.contacts.email.replace(/.*@/, '');
    try {
      await relayOf(context).sendMail({
        from: { name: operator.name, address: operator.contacts.email },
        to: { name, address },
        subject: title,
        text: paragraphs.join('\n\n'),
        // The same on a retry, so that a mail program can drop the second copy.
        messageId: `<notification-${id}.${createdAt.getTime()}@${domain}>`,
        headers: {
          'Auto-Submitted': 'auto-generated',
          'Content-Language': language,
          ...(unsubscribe && {
            'List-Unsubscribe': { prepared: true, value: `<${unsubscribe}>` },
            'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
          }),
        },
      });
    } catch (err) {
      const refusal = refusalOf(err);
      if (refusal === undefined) throw err;
      if (refusal < 500) throw new TryLater('this-one', undefined, { cause: err });
      context.log.warn({ refusal, personId }, 'the relay refused a notification');
    }
  },
};
