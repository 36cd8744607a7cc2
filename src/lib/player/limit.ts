/** When to stop. Only what is heard uses it up, so a pause costs nothing. */
export interface Limit {
  unit: 'minutes' | 'plays';
  amount: number;
  used: number;
}

/** The counts are those in which chants are customarily recited. */
export const LIMIT_CHOICES = {
  minutes: [10, 15, 20, 30, 45, 60, 90, 120],
  plays: [1, 3, 7, 10, 21, 27, 49, 108],
} as const;

export function spend(limit: Limit | null, unit: Limit['unit'], amount: number): Limit | null {
  return limit?.unit === unit ? { ...limit, used: limit.used + amount } : limit;
}

/** Whole minutes or plays, counting the one under way. */
export function remaining({ amount, used }: Limit): number {
  return Math.max(0, Math.ceil(amount - used));
}
