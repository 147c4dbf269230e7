import type { BlockedMember, ForumProfile, ForumProfileChange } from '../../../src/shared/contract/forum';
import { fold } from '../../../src/utils/fold';
import { wordsOf } from '../../../src/utils/words';
import {
  findMember,
  insertBlock,
  saveMember,
  selectBlocked,
  deleteBlock,
  type MemberRow,
} from '../../storage/forum/members.queries';
import { HOUR } from '../../utils/durations';
import { found, Refusal, type Message } from '../../utils/refusal';
import { FORUM_TEXTS } from '../../utils/texts/forum.texts';
import type { Caller } from '../accounts/caller';
import { readProfile } from '../sign-in/sessions';
import type { Context } from '../plumbing/context';
import { spend, type Throttle } from '../plumbing/throttle';
import { requireCleanWords } from './refusals';

const PROFILE_CHANGES: Throttle = { name: 'forum-profile', limit: 20, windowMs: HOUR };
const MAX_BLOCKS = 500;
const STAFF_WORDS = new Set(['admin', 'administrator', 'moderator', 'staff', 'support', 'kundenservice']);
/** Control characters and those that reverse the writing direction. */
const UNPRINTABLE = /[\p{Cc}\u202a-\u202e\u2066-\u2069]/u;

/** Nicknames that differ only in case, accents or punctuation would pass for each other. */
const keyOf = (nickname: string): string => wordsOf(nickname).join('');

export function toProfile(context: Context, member: MemberRow | undefined): ForumProfile {
  if (!member) return {};
  const { nickname, banReason: reason, bannedUntil } = member;
  const over = reason === null || (bannedUntil !== null && bannedUntil <= context.now());
  return over ? { nickname } : { nickname, ban: { reason, until: bannedUntil?.toISOString() } };
}

export async function readForumProfile(context: Context, personId: number): Promise<ForumProfile> {
  return toProfile(context, await findMember(context.db, 'personId', personId));
}

function refuseIfBanned({ ban }: ForumProfile): void {
  if (!ban) return;
  throw new Refusal('forbidden', 'banned', FORUM_TEXTS.banned(ban.reason));
}

/** The id of a member who may write. */
export async function requireMember(context: Context, personId: number): Promise<number> {
  const member = await findMember(context.db, 'personId', personId);
  if (!member) {
    throw new Refusal('forbidden', 'profile-required', FORUM_TEXTS.profileRequired);
  }
  refuseIfBanned(toProfile(context, member));
  return member.id;
}

function nicknameFault(nickname: string, username: string, operatorName: string): Message | undefined {
  if (UNPRINTABLE.test(nickname) || keyOf(nickname) === '') {
    return FORUM_TEXTS.nicknameLetters;
  }
  if (fold(nickname) === fold(username)) {
    return FORUM_TEXTS.nicknameIsUsername;
  }
  const words = wordsOf(nickname);
  const namesOperator = ` ${words.join(' ')} `.includes(` ${wordsOf(operatorName).join(' ')} `);
  if (
    namesOperator ||
    keyOf(nickname) === keyOf(operatorName) ||
    words.some((word) => STAFF_WORDS.has(word))
  ) {
    return FORUM_TEXTS.nicknameLikeStaff;
  }
  return undefined;
}

export async function saveForumProfile(
  context: Context,
  caller: Caller,
  { nickname, acceptsTerms }: ForumProfileChange,
): Promise<ForumProfile> {
  const { personId } = caller;
  if (!acceptsTerms) {
    throw new Refusal('invalid', 'terms-not-accepted', FORUM_TEXTS.acceptTerms, { field: 'acceptsTerms' });
  }
  refuseIfBanned(await readForumProfile(context, personId));
  requireCleanWords(context, { nickname });
  const { username } = await readProfile(context, caller);
  const fault = nicknameFault(nickname, username, context.operator.name);
  if (fault) throw new Refusal('invalid', 'nickname-not-allowed', fault, { field: 'nickname' });
  await spend(context, PROFILE_CHANGES, personId);
  const termsAcceptedAt = context.now();
  const member = await saveMember(context.db, {
    personId,
    nickname,
    nicknameKey: keyOf(nickname),
    termsAcceptedAt,
  });
  if (member) return toProfile(context, member);
  const taken = FORUM_TEXTS.nicknameTaken;
  throw new Refusal('conflict', 'nickname-taken', taken, { field: 'nickname' });
}

export async function listBlocked(context: Context, personId: number): Promise<BlockedMember[]> {
  const rows = await selectBlocked(context.db, personId);
  return rows.map(({ id, nickname }) => ({ id: String(id), nickname }));
}

export async function blockMember(context: Context, personId: number, memberId: number): Promise<void> {
  if (found(await findMember(context.db, 'id', memberId)).personId === personId) {
    throw new Refusal('invalid', 'own-profile', FORUM_TEXTS.ownProfile);
  }
  if ((await selectBlocked(context.db, personId)).length >= MAX_BLOCKS) {
    throw new Refusal('conflict', 'too-many-blocks', FORUM_TEXTS.tooManyBlocks(MAX_BLOCKS));
  }
  await insertBlock(context.db, personId, memberId);
}

export function unblockMember(context: Context, personId: number, memberId: number): Promise<void> {
  return deleteBlock(context.db, personId, memberId);
}
