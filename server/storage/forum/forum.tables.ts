import type { Generated } from 'kysely';
import type { AbuseReason, ForumCategory } from '../../../src/shared/contract/forum';

export interface ForumTables {
  forumMembers: {
    id: Generated<number>;
    personId: number;
    nickname: string;
    nicknameKey: string;
    termsAcceptedAt: Date;
    /** Set while banned, and after a ban has run out. */
    banReason: string | null;
    bannedUntil: Date | null;
  };
  discussions: {
    id: Generated<number>;
    authorId: number | null;
    category: ForumCategory;
    title: string;
    replyCount: Generated<number>;
    /** The sort key: post ids rise in the order of their commits. */
    lastPostId: number;
    lastActivity: Date;
    solutionId: number | null;
    locked: Generated<boolean>;
    hidden: Generated<boolean>;
  };
  posts: {
    id: Generated<number>;
    discussionId: number;
    /** Null on a staff post. */
    authorId: number | null;
    opening: boolean;
    body: string;
    words: string;
    writeId: string | null;
    createdAt: Date;
    editedAt: Date | null;
    hidden: Generated<boolean>;
  };
  forumBlocks: { personId: number; memberId: number };
  forumReports: {
    id: Generated<number>;
    postId: number;
    personId: number;
    reason: AbuseReason;
    note: string;
    reportedBody: string;
    createdAt: Date;
    closedAt: Date | null;
  };
}
