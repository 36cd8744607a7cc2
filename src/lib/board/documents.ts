import * as z from 'zod/mini';

import { commentForm, nicknameForm, postForm } from './inputs';

const authored = {
  id: z.string(),
  authorId: z.string(),
  authorNick: nicknameForm.shape.nickname,
  /** Milliseconds since 1970, by the server's clock. */
  createdAt: z.number(),
};

export const postSchema = z.object({
  ...authored,
  ...postForm.shape,
  status: z.enum(['visible', 'hidden']),
  reportCount: z.int(),
  needsReview: z._default(z.boolean(), false),
});

export const commentSchema = z.object({
  ...authored,
  postId: z.string(),
  body: commentForm.shape.comment,
});

export const memberSchema = z.object({
  uid: z.string(),
  email: z.string(),
  nickname: z.nullable(z.string()),
  isVerified: z.boolean(),
  isModerator: z.boolean(),
});

export type Post = z.infer<typeof postSchema>;
export type Comment = z.infer<typeof commentSchema>;
export type Member = z.infer<typeof memberSchema>;

/** What still stands between someone and writing to the board, if anything. */
export function missingStep(member: Member | null): 'signIn' | 'verify' | 'nickname' | null {
  if (!member) return 'signIn';
  if (!member.isVerified) return 'verify';
  return member.nickname ? null : 'nickname';
}
