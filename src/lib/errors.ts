export type InputErrorCode =
  | 'invalid-date'
  | 'out-of-range'
  | 'no-leap-month'
  | 'short-month'
  | 'empty-date'
  | 'unreadable-date'
  | 'ambiguous-date'
  | 'short-year'
  | 'lunar-spelling'
  | 'range-reversed'
  | 'range-too-long'
  | 'too-long'
  | 'unknown-value';

/** The one error that the engine throws. Screens word it by its code; it never quotes the input. */
export class InputError extends Error {
  readonly code: InputErrorCode;

  constructor(code: InputErrorCode) {
    super(code);
    this.name = 'InputError';
    this.code = code;
  }
}

export type Attempt<T> = { value: T; error?: never } | { value?: never; error: InputErrorCode };

/** Runs an engine call on what a person gave, and returns a refusal instead of throwing it. */
export function attempt<T>(call: () => T): Attempt<T> {
  try {
    return { value: call() };
  } catch (error) {
    if (error instanceof InputError) return { error: error.code };
    throw error;
  }
}
