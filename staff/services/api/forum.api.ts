import { inject, Injectable } from '@angular/core';
import type { List } from '../../../src/shared/contract/common';
import type { Post } from '../../../src/shared/contract/forum';
import type {
  BanState,
  ModeratedPost,
  NewBan,
  OpenComplaint,
  Verdict,
} from '../../../src/shared/contract/forum-moderation';
import type { Versioned } from '../../shared/versioned';
import { AdminApi } from './admin-api';

@Injectable({ providedIn: 'root' })
export class ForumApi {
  private readonly api = inject(AdminApi);

  complaints = (cursor?: string): Promise<List<OpenComplaint>> => this.api.get('/forum/reports', { cursor });

  posts = (query: {
    hidden?: boolean;
    discussionId?: string;
    cursor?: string;
  }): Promise<List<ModeratedPost>> => this.api.get('/forum/posts', query);

  verdict = (postId: string): Promise<Versioned<Verdict>> => this.api.read(`/forum/posts/${postId}/hidden`);

  judge = (postId: string, hidden: boolean, version: string): Promise<void> =>
    this.api.send(hidden ? 'PUT' : 'DELETE', `/forum/posts/${postId}/hidden`, { version });

  redact = (postId: string, text: string): Promise<ModeratedPost> =>
    this.api.send('POST', `/forum/posts/${postId}/redactions`, { body: { text } });

  reply = (discussionId: string, body: string): Promise<Post> =>
    this.api.send('POST', `/forum/discussions/${discussionId}/posts`, { body: { body } });

  banState = (memberId: string): Promise<Versioned<BanState>> =>
    this.api.read(`/forum/members/${memberId}/ban`);

  ban = (memberId: string, body: NewBan, version: string): Promise<void> =>
    this.api.send('PUT', `/forum/members/${memberId}/ban`, { body, version });

  liftBan = (memberId: string, version: string): Promise<void> =>
    this.api.send('DELETE', `/forum/members/${memberId}/ban`, { version });
}
