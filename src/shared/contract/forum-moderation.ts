import { z } from 'zod';
import { LIMITS } from '../limits';
import { Id, Instant, PageQuery, text } from './common';
import { Complaint, ForumProfile, Post } from './forum';

export const ModeratedPost = Post.omit({ mine: true }).extend({
  title: z.string(),
  hidden: z.boolean(),
  deleted: z.boolean().describe('By its author, after it was reported. It is shown as it read then'),
});
export type ModeratedPost = z.infer<typeof ModeratedPost>;

export const ModeratedPostQuery = PageQuery.extend({
  hidden: z.stringbool().default(false).describe('Only hidden posts'),
  discussionId: Id.optional(),
});
export type ModeratedPostQuery = z.infer<typeof ModeratedPostQuery>;

export const OpenComplaint = Complaint.extend({
  id: Id,
  reportedAt: Instant,
  reportedBody: z.string().describe('The post as it read when it was reported'),
  post: ModeratedPost,
});
export type OpenComplaint = z.infer<typeof OpenComplaint>;

/** What a moderator judges. Its version, as `If-Match`, keeps two verdicts from crossing. */
export const Verdict = z.object({
  hidden: z.boolean(),
  reported: z.boolean().describe('Whether a report about it is open'),
  body: z.string().optional().describe('Absent once its author has deleted it'),
});
export type Verdict = z.infer<typeof Verdict>;

export const BanState = ForumProfile.pick({ ban: true });
export type BanState = z.infer<typeof BanState>;

export const Redaction = z.object({
  text: text(LIMITS.replyBody).describe(
    "Replaced wherever it stands, exactly so, in the post and its discussion's title",
  ),
});

export const NewBan = z.object({
  reason: text({ ...LIMITS.complaintNote, min: 1 }).describe('Shown to the member'),
  days: z.int().min(1).max(3650).optional().describe('Absent for a ban without end'),
  hidePosts: z.boolean().default(false),
});
export type NewBan = z.infer<typeof NewBan>;
