import * as z from 'zod/mini';

import { LANGUAGES } from '../language';
import { CODE, LENGTHS } from './limits';
import { lengthOf, tidyAddress, tidyCode, tidyLine, tidyText } from './text';

/** The message of a failed check, which the screens put into words. */
export type InputFault = 'empty' | 'tooShort' | 'tooLong' | 'notAnAddress' | 'notACode';
export type LimitedText = keyof typeof LENGTHS;

const TIDY: Record<LimitedText, (text: string) => string> = {
  title: tidyLine,
  body: tidyText,
  comment: tidyText,
  nickname: tidyLine,
  password: (text) => text,
};

/** The length that the limit is held against. */
export function countedLength(kind: LimitedText, typed: string): number {
  return lengthOf(TIDY[kind](typed));
}

function fault(error: InputFault): { error: string; abort: true } {
  return { error, abort: true };
}

function required(tidy: (text: string) => string): z.ZodMiniString<string> {
  return z.string().check(z.overwrite(tidy), z.minLength(1, fault('empty')));
}

function limited(kind: LimitedText): z.ZodMiniString<string> {
  return required(TIDY[kind]).check(
    z.refine((text) => lengthOf(text) >= LENGTHS[kind].min, fault('tooShort')),
    z.refine((text) => lengthOf(text) <= LENGTHS[kind].max, fault('tooLong')),
  );
}

const email = required(tidyAddress).check(
  z.maxLength(254, fault('notAnAddress')),
  z.regex(z.regexes.email, fault('notAnAddress')),
);
const code = required(tidyCode).check(
  z.regex(new RegExp(`^\\d{${CODE.digits}}$`), fault('notACode')),
);
const nickname = limited('nickname');

export const postIdSchema = z.uuid();

export const postForm = z.object({ title: limited('title'), body: limited('body') });
export const commentForm = z.object({ comment: limited('comment') });
export const nicknameForm = z.object({ nickname });
export const addressForm = z.object({ email });
export const codeForm = z.object({ code });
export const signInForm = z.object({ email, password: required(TIDY.password) });
export const signUpForm = z.object({ nickname, email, password: limited('password') });

export const FUNCTIONS_REGION = 'asia-east1';

/** What each callable function accepts. */
export const REQUESTS = {
  createPost: z.strictObject({ id: postIdSchema, ...postForm.shape }),
  moderatePost: z.strictObject({ postId: postIdSchema, verdict: z.enum(['hide', 'restore']) }),
  sendCode: z.strictObject({ email, language: z.enum(LANGUAGES) }),
  redeemCode: z.strictObject({ email, code }),
  deleteAccount: z.strictObject({}),
};

export type CallName = keyof typeof REQUESTS;
export type RequestOf<Name extends CallName> = z.infer<(typeof REQUESTS)[Name]>;
export type SignIn = z.infer<typeof signInForm>;
export type SignUp = z.infer<typeof signUpForm>;
