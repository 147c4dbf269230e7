import { z } from 'zod';
import { Id, Instant, listOf } from './common';

export const NotificationSubject = z.enum([
  'bills',
  'payments',
  'data',
  'requests',
  'outages',
  'forum',
  'security',
]);
export type NotificationSubject = z.infer<typeof NotificationSubject>;

export const NotificationChannel = z.enum(['push', 'email']);
export type NotificationChannel = z.infer<typeof NotificationChannel>;

export const InboxItem = z.object({
  id: Id,
  kind: z.string().describe('Such as `bill-ready`. More kinds may come'),
  subject: NotificationSubject,
  accountId: Id.optional().describe('The account that it is about, if any'),
  title: z.string(),
  body: z.string(),
  path: z.string().describe("The app's screen that it leads to"),
  createdAt: Instant,
  read: z.boolean(),
});
export type InboxItem = z.infer<typeof InboxItem>;

export const Inbox = listOf(InboxItem).extend({ unread: z.int() });
export type Inbox = z.infer<typeof Inbox>;

export const ReadMarks = z.object({
  ids: z.array(Id).max(1000).default([]),
  upTo: Id.optional().describe('Also marks this item and all that are older'),
});
export type ReadMarks = z.infer<typeof ReadMarks>;

export const NotificationChoices = z.object({
  items: z.array(
    z.object({
      subject: NotificationSubject,
      push: z.boolean(),
      email: z.boolean().optional().describe('Absent when no e-mail is sent on this subject'),
    }),
  ),
});
export type NotificationChoices = z.infer<typeof NotificationChoices>;

export const ChoiceParams = z.object({ subject: NotificationSubject.exclude(['security']) });

export const NotificationChoice = z.object({ push: z.boolean().optional(), email: z.boolean().optional() });
export type NotificationChoice = z.infer<typeof NotificationChoice>;
