import { z } from 'zod';
import { LIMITS } from '../limits';
import { Id, text } from './common';

export const NewSavedReply = z.object({
  title: text(LIMITS.savedReplyTitle),
  body: text(LIMITS.message).describe(
    "The staff app puts the customer's name for {name}, and the agent's for {me}",
  ),
});
export type NewSavedReply = z.infer<typeof NewSavedReply>;

export const SavedReply = NewSavedReply.extend({ id: Id });
export type SavedReply = z.infer<typeof SavedReply>;

export const OwnPresence = z.object({ isAnswering: z.boolean() });

/** A colleague who has the same conversation open. */
export const Presence = OwnPresence.extend({ name: z.string() });
export type Presence = z.infer<typeof Presence>;
