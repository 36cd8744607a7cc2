import fc from 'fast-check';
import { range } from '../numbers';
import { neighbour, openingTrack } from './queue';

const track = (number: number) => ({ path: `${number}`, name: `${number}.mp3`, durationSec: 1 });
const queue = (numbers: number[], bad: number[] = []) => ({
  tracks: numbers.map(track),
  unplayable: new Set(bad.map(String)),
});

describe('neighbour', () => {
  it('ends with the list, or goes round when asked', () => {
    const three = queue([1, 2, 3]);
    expect(neighbour(three, track(3), { step: 1, wraps: false })).toBeNull();
    expect(neighbour(three, track(3), { step: 1, wraps: true })).toEqual(track(1));
    expect(neighbour(three, track(1), { step: -1, wraps: true })).toEqual(track(3));
  });

  it('comes back to the only track that plays', () => {
    const move = { step: 1, wraps: true } as const;
    expect(neighbour(queue([1, 2, 3], [1, 3]), track(2), move)).toEqual(track(2));
  });

  it('goes on from the place of a track that has left the folder', () => {
    expect(neighbour(queue([1, 10]), track(2), { step: 1, wraps: false })).toEqual(track(10));
    expect(neighbour(queue([1, 10]), track(2), { step: -1, wraps: false })).toEqual(track(1));
    expect(neighbour(queue([]), track(2), { step: 1, wraps: true })).toBeNull();
  });

  it('tries each file of a bad folder exactly once, from anywhere and either way', () => {
    const steps = fc.constantFrom(1 as const, -1 as const);
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 30 }), fc.nat(), steps, (count, start, step) => {
        const all = range(0, count);
        const tried: number[] = [];
        let current = track(start % count);
        while (current && tried.length <= count) {
          tried.push(Number(current.path));
          current = neighbour(queue(all, tried), current, { step, wraps: true });
        }
        expect(tried.sort((a, b) => a - b)).toEqual(all);
      }),
      { seed: 49 },
    );
  });
});

it('opens with the track heard last, or else the first that plays', () => {
  expect(openingTrack(queue([1, 2, 3]), '3.mp3')).toEqual(track(3));
  expect(openingTrack(queue([1, 2, 3], [1]), 'gone.mp3')).toEqual(track(2));
  expect(openingTrack(queue([1], [1]), '1.mp3')).toBeNull();
});
