/** MPEG-1 Layer III, 32 kbit/s, 48 kHz, mono: 96 bytes that last 24 ms. */
const SILENT_FRAME = Buffer.concat([Buffer.from([0xff, 0xfb, 0x14, 0xc0]), Buffer.alloc(92)]);
const FRAME_SEC = 0.024;

/** A real MP3 of silence, which any decoder plays for that long. */
export function sampleMp3(seconds: number): Buffer {
  return Buffer.alloc(Math.round(seconds / FRAME_SEC) * SILENT_FRAME.length, SILENT_FRAME);
}

/** What a failed download leaves under an MP3's name. */
export const DAMAGED = Buffer.from('<html><body>404 Not Found</body></html>'.repeat(40));
export const EMPTY = Buffer.alloc(0);
