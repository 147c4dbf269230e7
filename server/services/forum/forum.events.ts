import type { Complaint, Discussion } from '../../../src/shared/contract/forum';

export interface ForumEvents {
  'discussion.started': { discussionId: string } & Pick<Discussion, 'category' | 'title'>;
  'post.reported': { reportId: string; postId: string; discussionId: string } & Pick<Complaint, 'reason'>;
}
