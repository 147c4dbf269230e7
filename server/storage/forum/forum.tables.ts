import type { Generated } from 'kysely';
import type { ComplaintReason, ForumCategory } from '../../../src/shared/contract/forum';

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
    /** Never shown once `authorId` is null. */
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
  /** What customers report to the moderators. */
  forumComplaints: {
    id: Generated<number>;
    /** The post may have been deleted since. */
    postId: number;
    personId: number;
    reason: ComplaintReason;
    note: string;
    reportedBody: string;
    /** The rest of the post as it was. Null on a complaint from version 1.0.0 that an undo put back. */
    authorId: number | null;
    discussionId: number | null;
    title: string | null;
    opening: boolean | null;
    postedAt: Date | null;
    createdAt: Date;
    closedAt: Date | null;
  };
}
