import type { Transporter } from 'nodemailer';
import { notConfigured, Refusal } from '../../utils/refusal';
import { SIGN_IN_TEXTS } from '../../utils/texts/sign-in.texts';
import { perServer, type Context } from './context';
import { smtpTransport } from './smtp';

/** A plain e-mail from the operator. */
export interface Letter {
  readonly to: string;
  readonly subject: string;
  readonly text: string;
}

async function atRelay(context: Context, work: (relay: Transporter) => Promise<unknown>): Promise<void> {
  const url = context.settings.SMTP_URL;
  if (!url) throw notConfigured('SMTP_URL');
  try {
    await work(smtpTransport(url));
  } catch (cause) {
    const { command, responseCode = 0 } = cause as { command?: string; responseCode?: number };
    if (command === 'RCPT TO' && responseCode >= 500)
      throw new Refusal('invalid', 'address-refused', SIGN_IN_TEXTS.addressRefused, { field: 'email' });
    throw new Refusal('unavailable', 'relay-down', SIGN_IN_TEXTS.relayDown, { cause });
  }
}

export function sendLetter(context: Context, { to, subject, text }: Letter): Promise<void> {
  const { name, contacts } = context.operator;
  const from = { name, address: contacts.email };
  return atRelay(context, (relay) => relay.sendMail({ from, to: { name: '', address: to }, subject, text }));
}

const checksOf = perServer((): { running?: Promise<void> } => ({}));

/** For promising a mail without showing whether there is anyone to send it to. Callers share one connection. */
export function requireRelay(context: Context): Promise<void> {
  const check = checksOf(context);
  return (check.running ??= atRelay(context, (relay) => relay.verify()).finally(() => delete check.running));
}
