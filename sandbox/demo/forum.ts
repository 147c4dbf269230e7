import { importRecords } from '../../server/cli/import-client';
import { hashSecret } from '../../server/services/sign-in/password-hash';
import type { List } from '../../src/shared/contract/common';
import type { Discussion, Post } from '../../src/shared/contract/forum';
import { signInAs, type CustomerCall } from './as-customer';
import { DISCUSSIONS, NICKNAMES } from './forum-texts';
import { DEMO_PASSWORD } from './people';
import type { Seed } from './seed';

const usernameOf = (nickname: string): string => `forum-${nickname.toLowerCase().replaceAll(' ', '-')}`;

export const seedForum: Seed = async ({ admin, url }) => {
  if ((await admin.get<List<Post>>('/forum/posts?limit=1')).items.length > 0) return;
  const passwordHash = await hashSecret(DEMO_PASSWORD);
  await importRecords(
    admin,
    'customers',
    NICKNAMES.map((name) => ({ username: usernameOf(name), name, passwordHash })),
  );
  const as = {} as Record<(typeof NICKNAMES)[number], CustomerCall>;
  for (const nickname of NICKNAMES) {
    as[nickname] = await signInAs(url, usernameOf(nickname), DEMO_PASSWORD);
    await as[nickname]('PUT', '/forum/profile', { nickname, acceptsTerms: true });
  }
  for (const { by: asker, replies, ...question } of DISCUSSIONS) {
    const path = `/discussions/${(await as[asker]<Discussion>('POST', '/discussions', question)).id}`;
    for (const { by, body, solves, report } of replies) {
      const post = await (by === 'staff'
        ? admin.post<Post>(`/forum${path}/posts`, { body })
        : as[by]<Post>('POST', `${path}/posts`, { body }));
      if (report) await as[asker]('POST', `/posts/${post.id}/reports`, { reason: 'other', note: report });
      if (solves) await as[asker]('PUT', `${path}/solution`, { postId: post.id });
    }
  }
  for (const call of Object.values(as)) await call('DELETE', '/session');
};
