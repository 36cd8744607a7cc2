// functions/firestore.rules repeats the nickname and comment limits; its tests read them from here.

/** In Unicode code points, after trimming. */
export const LENGTHS = {
  title: { min: 1, max: 60 },
  body: { min: 1, max: 2000 },
  comment: { min: 1, max: 500 },
  nickname: { min: 2, max: 20 },
  password: { min: 8, max: 128 },
} as const;

export const PAGE_SIZE = 20;
export const REPORTS_TO_HIDE = 5;
export const SECONDS_BETWEEN = { posts: 60, comments: 10, mails: 60 } as const;
export const CODE = { digits: 6, minutes: 10, tries: 5, mailsPerDay: 10 } as const;

/** Whole seconds until `gapSeconds` have passed since `last`. Instants are in milliseconds. */
export function secondsToWait(last: number, gapSeconds: number, now: number): number {
  return Math.min(gapSeconds, Math.max(0, Math.ceil(gapSeconds - (now - last) / 1000)));
}
