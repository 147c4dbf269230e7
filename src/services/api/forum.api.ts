import { inject, Injectable } from '@angular/core';
import type { List } from '../../shared/contract/common';
import type {
  Complaint,
  BlockedMember,
  Discussion,
  DiscussionDetail,
  ForumCategory,
  ForumProfile,
  ForumProfileChange,
  ForumTerms,
  NewDiscussion,
  Post,
  PostEdit,
  SearchHit,
} from '../../shared/contract/forum';
import { ApiClient, type RequestOptions } from './api-client';

export interface ForumFilter {
  category: ForumCategory | undefined;
  mine: boolean;
}

const SEARCH_PAGE = 20;
const discussionPath = (id: string): string => `/discussions/${encodeURIComponent(id)}`;
const postPath = (id: string): string => `/posts/${encodeURIComponent(id)}`;

@Injectable({ providedIn: 'root' })
export class ForumApi {
  private readonly api = inject(ApiClient);

  discussions = (filter: ForumFilter, cursor?: string): Promise<List<Discussion>> =>
    this.read('/discussions', { ...filter, cursor });
  search = (q: string, filter: ForumFilter, cursor?: string): Promise<List<SearchHit>> =>
    this.read('/forum/search', { ...filter, q, cursor, limit: SEARCH_PAGE });
  similar = (q: string): Promise<List<Discussion>> => this.read('/forum/similar', { q });
  discussion = (id: string): Promise<DiscussionDetail> => this.read(discussionPath(id));
  posts = (id: string, cursor?: string): Promise<List<Post>> =>
    this.read(`${discussionPath(id)}/posts`, { cursor });
  post = (id: string): Promise<Post> => this.read(postPath(id));

  start = (question: NewDiscussion, idempotencyKey: string): Promise<DiscussionDetail> =>
    this.api.post('/discussions', question, { idempotencyKey });
  reply = (id: string, body: string, idempotencyKey: string): Promise<Post> =>
    this.api.post(`${discussionPath(id)}/posts`, { body }, { idempotencyKey });
  solve = (id: string, postId: string | null): Promise<DiscussionDetail> =>
    this.api.put(`${discussionPath(id)}/solution`, { postId });
  edit = (id: string, edit: PostEdit): Promise<Post> => this.api.put(postPath(id), edit);
  remove = (id: string): Promise<void> => this.api.delete(postPath(id));
  complain = (id: string, complaint: Complaint): Promise<void> =>
    this.api.post(`${postPath(id)}/reports`, complaint);

  terms = (): Promise<ForumTerms> => this.api.get('/forum/terms', { auth: 'none' });
  profile = (): Promise<ForumProfile> => this.api.get('/forum/profile');
  saveProfile = (change: ForumProfileChange): Promise<ForumProfile> => this.api.put('/forum/profile', change);
  blocked = (): Promise<List<BlockedMember>> => this.api.get('/forum/blocks');
  block = (memberId: string): Promise<void> => this.api.put(`/forum/blocks/${memberId}`);
  unblock = (memberId: string): Promise<void> => this.api.delete(`/forum/blocks/${memberId}`);

  private read<T>(path: string, query?: RequestOptions['query']): Promise<T> {
    return this.api.get(path, { auth: 'optional', query });
  }
}
