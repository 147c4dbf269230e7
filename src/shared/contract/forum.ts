import { z } from 'zod';
import { LIMITS } from '../limits';
import { Id, Instant, PageQuery, text } from './common';
import { ServiceCategory } from './faqs';

export const ForumCategory = z.enum([...ServiceCategory.options, 'general']);
export type ForumCategory = z.infer<typeof ForumCategory>;

export const Discussion = z.object({
  id: Id,
  category: ForumCategory,
  title: z.string(),
  withdrawn: z.boolean().describe('The author has deleted the question, and `title` only says so'),
  authorName: z.string().describe('A nickname. Empty once the author has deleted the opening post'),
  replyCount: z.int(),
  lastActivity: Instant,
  solved: z.boolean(),
  locked: z.boolean(),
  mine: z.boolean(),
});
export type Discussion = z.infer<typeof Discussion>;

export const Post = z.object({
  id: Id,
  discussionId: Id,
  authorId: Id.optional().describe('The forum member, for blocking. Absent on staff posts'),
  authorName: z.string(),
  body: z.string(),
  createdAt: Instant,
  editedAt: Instant.optional(),
  opening: z.boolean(),
  staff: z.boolean(),
  mine: z.boolean(),
});
export type Post = z.infer<typeof Post>;

export const DiscussionDetail = Discussion.extend({ solution: Post.optional() });
export type DiscussionDetail = z.infer<typeof DiscussionDetail>;

export const SearchHit = z.object({
  id: Id.describe('The post'),
  excerpt: z.string(),
  discussion: Discussion,
});
export type SearchHit = z.infer<typeof SearchHit>;

export const DiscussionQuery = PageQuery.extend({
  category: ForumCategory.optional(),
  mine: z.stringbool().default(false).describe('Only those that the customer started or replied to'),
});
export type DiscussionQuery = z.infer<typeof DiscussionQuery>;

export const SimilarQuery = z.object({ q: text(LIMITS.search) });
export const SearchQuery = DiscussionQuery.extend(SimilarQuery.shape);
export type SearchQuery = z.infer<typeof SearchQuery>;

export const NewDiscussion = z.object({
  category: ForumCategory,
  title: text(LIMITS.discussionTitle),
  body: text(LIMITS.discussionBody),
});
export type NewDiscussion = z.infer<typeof NewDiscussion>;

export const NewReply = z.object({ body: text(LIMITS.replyBody) });
export const PostEdit = NewReply.extend({
  title: text(LIMITS.discussionTitle).optional().describe('Only with an opening post'),
  category: ForumCategory.optional().describe('Only with an opening post'),
});
export type PostEdit = z.infer<typeof PostEdit>;

export const SolutionChoice = z.object({ postId: Id.nullable() });

export const ForumProfile = z.object({
  nickname: z.string().optional().describe('Absent until the customer has joined and accepted the terms'),
  ban: z.object({ reason: z.string(), until: Instant.optional() }).optional(),
});
export type ForumProfile = z.infer<typeof ForumProfile>;

export const ForumProfileChange = z.object({ nickname: text(LIMITS.nickname), acceptsTerms: z.boolean() });
export type ForumProfileChange = z.infer<typeof ForumProfileChange>;

export const ForumTerms = z.object({ text: z.string() });
export type ForumTerms = z.infer<typeof ForumTerms>;

export const BlockedMember = z.object({ id: Id, nickname: z.string() });
export type BlockedMember = z.infer<typeof BlockedMember>;

export const ComplaintReason = z.enum(['spam', 'abuse', 'personal-data', 'other']);
export type ComplaintReason = z.infer<typeof ComplaintReason>;

/** What a customer tells the moderators about a post. Routes, events and screens call it a report. */
export const Complaint = z.object({ reason: ComplaintReason, note: text(LIMITS.complaintNote).default('') });
export type Complaint = z.infer<typeof Complaint>;
