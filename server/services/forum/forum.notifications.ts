import { postIs } from '../../storage/forum/forum-notifications';
import { FORUM_TEXTS } from '../../utils/texts/forum.texts';
import type { NotificationKind } from '../notifications/kind';

// Each quotes only the reader's own words, so another's post is gone everywhere once it is hidden.

export const forumReply: NotificationKind<{ discussionId: number; postId: number; title: string }> = {
  name: 'forum-reply',
  subject: 'forum',
  audience: 'person',
  title: () => FORUM_TEXTS.repliedTitle,
  body: ({ title }) => FORUM_TEXTS.repliedBody(title),
  path: ({ discussionId, postId }) => `/help/forum/${discussionId}?reply=${postId}`,
  stillTrue: () => postIs('shown'),
};

export const postHidden: NotificationKind<{ postId: number; excerpt: string; count: number }> = {
  name: 'post-hidden',
  subject: 'forum',
  audience: 'person',
  title: () => FORUM_TEXTS.hiddenTitle,
  body: ({ excerpt, count }) =>
    count === 1 ? FORUM_TEXTS.hiddenBody(excerpt) : FORUM_TEXTS.manyHiddenBody(count),
  path: () => '/help/forum/profile',
  stillTrue: () => postIs('hidden'),
};

export const forumNotifications: NotificationKind[] = [forumReply, postHidden];
