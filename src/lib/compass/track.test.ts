import { advance, NEW_TRACK, NO_SAMPLE, type Sample, type Track } from '.';

const at = (heading: number, rest?: Partial<Sample>): Sample => ({
  heading,
  tilt: 0,
  accuracy: 'good',
  ...rest,
});

/** Every frame of `ms` milliseconds, in which the samples take turns. */
function frames(from: Track, ms: number, samples: Sample[], frameMs = 1000 / 60) {
  let track = from;
  return Array.from({ length: Math.round(ms / frameMs) }, (_, frame) => {
    track = advance(track, samples[frame % samples.length], frameMs);
    return track;
  });
}
const after = (...run: Parameters<typeof frames>) => frames(...run).at(-1)!;
const resting = (heading: number) => advance(NEW_TRACK, at(heading), 0);
const headingOf = (track: Track) => track.smoothed?.heading ?? NaN;

describe('smoothing', () => {
  it('starts on the first reading, not from north', () => {
    expect(headingOf(resting(200))).toBe(200);
  });

  it('settles near 8° between 17.4° and 358.7°', () => {
    for (const track of frames(NEW_TRACK, 2000, [at(17.4), at(358.7)]).slice(60)) {
      expect(Math.abs(headingOf(track) - 8.05)).toBeLessThan(0.3);
    }
  });

  it('crosses north the short way', () => {
    const headings = frames(resting(350), 1000, [at(10)]).map(headingOf);
    expect(headings.filter((heading) => heading > 10 && heading < 350)).toEqual([]);
    expect(headings.at(-1)).toBe(10);
  });

  it.each([30, 60, 120])('is within 3° of a quarter turn after 400 ms at %d Hz', (rate) => {
    expect(headingOf(after(resting(0), 400, [at(90)], 1000 / rate))).toBeGreaterThan(87);
  });

  it('follows an exact about-turn', () => {
    expect(headingOf(after(resting(90), 400, [at(270)]))).toBeCloseTo(270);
  });

  it('does not spin on readings that point every way', () => {
    const wild = Array.from({ length: 360 }, (_, turn) => at((turn * 137) % 360));
    expect(new Set(frames(resting(40), 5000, wild).slice(30).map(headingOf)).size).toBe(1);
  });
});

describe('conditions', () => {
  it('has no heading while the sensor is silent', () => {
    expect(after(NEW_TRACK, 1000, [NO_SAMPLE])).toMatchObject({
      condition: 'starting',
      smoothed: null,
    });
    expect(after(NEW_TRACK, 2100, [NO_SAMPLE])).toMatchObject({
      condition: 'silent',
      smoothed: null,
    });
  });

  it('rides out stray bad samples and jolts', () => {
    const run = frames(resting(80), 5000, [NO_SAMPLE, at(300, { tilt: 100 }), at(80)]);
    expect(new Set(run.map(headingOf))).toEqual(new Set([80]));
  });

  it('drops a heading that no sample supports, and takes up the next', () => {
    const lost = after(resting(80), 2100, [NO_SAMPLE]);
    expect(lost).toMatchObject({ condition: 'silent', smoothed: null });
    expect(headingOf(advance(lost, at(200), 16))).toBe(200);
  });

  it('gives no heading near upright, until the phone is clearly lowered', () => {
    const upright = after(resting(80), 300, [at(80, { tilt: 75 })]);
    expect(upright).toMatchObject({ condition: 'upright', smoothed: null });
    expect(after(upright, 500, [at(80, { tilt: 68 })]).condition).toBe('upright');
    expect(after(upright, 50, [at(80, { tilt: 60 })]).condition).toBe('good');
  });

  it('keeps the calibration hint steady while the accuracy wavers', () => {
    const run = frames(resting(80), 1000, [at(80, { accuracy: 'low' }), at(80)]);
    expect(new Set(run.map(({ condition }) => condition))).toEqual(new Set(['low']));
    expect(after(run.at(-1)!, 1100, [at(80)]).condition).toBe('good');
  });
});
