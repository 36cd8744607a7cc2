import { secondsToWait } from '.';

it.each([
  [0, 60],
  [20_500, 40],
  [59_999, 1],
  [60_000, 0],
  [3_600_000, 0],
])('counts the minute down: %i ms on, %i s are left', (now, seconds) => {
  expect(secondsToWait(0, 60, now)).toBe(seconds);
});

it('never waits longer than the gap when the clock is set back', () => {
  expect(secondsToWait(86_400_000, 60, 0)).toBe(60);
});
