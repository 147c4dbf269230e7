import { createHmac, timingSafeEqual } from 'node:crypto';
import {
  NotificationChannel,
  NotificationSubject,
  type NotificationChoice,
  type NotificationChoices,
} from '../../../src/shared/contract/notifications';
import { isOffered } from '../../../src/utils/notification-rules';
import { deleteMute, insertMute, readSetup, selectMutes } from '../../storage/notifications/choices.queries';
import { notFound } from '../../utils/refusal';
import { perServer, type Context } from '../plumbing/context';

export async function listChoices(context: Context, personId: number): Promise<NotificationChoices> {
  const mutes = await selectMutes(context.db, personId);
  const isOn = (subject: NotificationSubject, channel: NotificationChannel): boolean =>
    !mutes.some((mute) => mute.subject === subject && mute.channel === channel);
  const isMailed = (subject: NotificationSubject): boolean =>
    context.settings.SMTP_URL !== undefined && isOffered(subject, 'email', context.operator.notifications);
  return {
    items: NotificationSubject.options.map((subject) => ({
      subject,
      push: isOn(subject, 'push'),
      email: isMailed(subject) ? isOn(subject, 'email') : undefined,
    })),
  };
}

export async function choose(
  context: Context,
  personId: number,
  subject: NotificationSubject,
  choice: NotificationChoice,
): Promise<NotificationChoices> {
  for (const channel of NotificationChannel.options) {
    if (choice[channel] === undefined) continue;
    await (choice[channel] ? deleteMute : insertMute)(context.db, { personId, subject, channel });
  }
  return listChoices(context, personId);
}

const loaded = perServer((): { secret?: string } => ({}));

async function unsubscribeKey(
  context: Context,
  personId: number,
  subject: NotificationSubject,
): Promise<string> {
  const secret = (loaded(context).secret ??= (await readSetup(context.db)).unsubscribeSecret);
  const claim = `${personId}.${subject}`;
  return `${claim}.${createHmac('sha256', secret).update(claim).digest('base64url')}`;
}

/** The link needs no sign-in and never expires. All that it can do is to stop one subject's e-mail. */
export async function unsubscribeLink(
  context: Context,
  personId: number,
  subject: NotificationSubject,
): Promise<string> {
  return `${context.publicUrl()}/v1/unsubscribe?key=${await unsubscribeKey(context, personId, subject)}`;
}

export async function readUnsubscribeKey(
  context: Context,
  key: string,
): Promise<{ personId: number; subject: NotificationSubject }> {
  const [id, named] = key.split('.');
  const personId = Number(id);
  const subject = NotificationSubject.safeParse(named).data;
  const given = Buffer.from(key);
  const expected = Buffer.from(subject ? await unsubscribeKey(context, personId, subject) : '');
  if (!subject || given.length !== expected.length || !timingSafeEqual(given, expected)) throw notFound();
  return { personId, subject };
}

export async function unsubscribe(context: Context, key: string): Promise<NotificationSubject> {
  const { personId, subject } = await readUnsubscribeKey(context, key);
  await insertMute(context.db, { personId, subject, channel: 'email' });
  return subject;
}
