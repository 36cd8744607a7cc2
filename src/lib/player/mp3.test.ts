import fc from 'fast-check';
import { mp3Seconds } from './mp3';

const secondsOf = (...parts: Uint8Array[]) => {
  const file = Buffer.concat(parts);
  return mp3Seconds(async (at, length) => file.subarray(at, at + length), file.length);
};

function frames(header: string, bytes: number, count: number) {
  const frame = Buffer.alloc(bytes);
  frame.write(header, 'hex');
  return Buffer.alloc(bytes * count, frame);
}

/** An ID3v2 tag of 2^17 bytes, whose picture happens to look like frames. */
const TAG = Buffer.concat([
  Buffer.from('49443303000000080000', 'hex'),
  Buffer.alloc(2 ** 17, frames('fffb14c0', 96, 1)),
]);
const ONE_MINUTE = frames('fffb9400', 384, 2500);

describe('mp3Seconds', () => {
  it.each([
    ['MPEG-1, 128 kbit/s, 48 kHz', 'fffb9400', 384, 128],
    ['MPEG-1, 320 kbit/s, 32 kHz', 'fffbe800', 1440, 320],
    ['MPEG-2, 64 kbit/s, 24 kHz', 'fff384c0', 192, 64],
    ['MPEG-2.5, 16 kbit/s, 8 kHz', 'ffe328c0', 144, 16],
  ])('times %s by its size', async (_, header, bytes, kbps) => {
    const file = frames(header, bytes, 1000);
    expect(await secondsOf(file)).toBeCloseTo((file.length * 8) / (kbps * 1000));
  });

  it('follows padded frames at 44.1 kHz', async () => {
    const cycle = Buffer.concat([frames('fffb9000', 417, 1), frames('fffb9200', 418, 24)]);
    expect(await secondsOf(...Array(400).fill(cycle))).toBeCloseTo((10_000 * 1152) / 44_100, 1);
  });

  it('leaves out tags and stray bytes before the sound', async () => {
    expect(await secondsOf(TAG, TAG, Buffer.alloc(700, 0xff), ONE_MINUTE)).toBeCloseTo(60);
  });

  it.each([
    ['Xing', 'fffb9400', 36, 8],
    ['Info', 'fffb94c0', 21, 8],
    ['VBRI', 'fffb94c0', 36, 14],
  ])('takes a variable rate’s length from its %s summary', async (name, header, at, countAt) => {
    const summary = frames(header, 384, 1);
    summary.write(name, at);
    summary.writeUInt32BE(1, at + 4);
    summary.writeUInt32BE(5000, at + countAt);
    expect(await secondsOf(summary, frames('fffb14c0', 96, 2500), ONE_MINUTE)).toBeCloseTo(120);
  });

  it('finds no length in an empty file, a lone tag or noise', async () => {
    expect(await secondsOf()).toBeNull();
    expect(await secondsOf(TAG.subarray(0, 5000))).toBeNull();
    await fc.assert(
      fc.asyncProperty(fc.uint8Array({ maxLength: 4000, size: 'max' }), async (noise) => {
        expect(await secondsOf(noise)).toBeNull();
      }),
      { seed: 21 },
    );
  });
});
