/** Up to `length` bytes of a file, from `offset`. */
export type ReadBytes = (offset: number, length: number) => Promise<Uint8Array>;

interface Frame {
  at: number;
  bytes: number;
  seconds: number;
  /** Where an encoder's Xing or Info summary would start. */
  summaryAt: number;
}

// Layer III of MPEG-1 (ISO 11172-3), and of MPEG-2 (ISO 13818-3) and 2.5.
const MPEG_1 = {
  kbps: [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320],
  samples: 1152,
  sideInfo: { mono: 17, stereo: 32 },
};
const MPEG_2 = {
  kbps: [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160],
  samples: 576,
  sideInfo: { mono: 9, stereo: 17 },
};
const VERSIONS = [
  { ...MPEG_2, hertz: [11025, 12000, 8000] },
  null,
  { ...MPEG_2, hertz: [22050, 24000, 16000] },
  { ...MPEG_1, hertz: [44100, 48000, 32000] },
];

const FRAME_HEADER = 4;
const TAG_HEADER = 10;
const VBRI_AT = 36;
const WINDOW = 32_768;
/** One header can be chance; this many in a row are sound. */
const SURE_RUN = 4;

function hasText(bytes: Uint8Array, at: number, text: string): boolean {
  return String.fromCharCode(...bytes.subarray(at, at + text.length)) === text;
}

function numberAt(bytes: Uint8Array, at: number, base = 256): number {
  return bytes.subarray(at, at + 4).reduce((sum, byte) => sum * base + byte, 0);
}

function frameAt(bytes: Uint8Array, at: number): Frame | null {
  const isLayerThree = bytes[at] === 0xff && (bytes[at + 1] & 0xe6) === 0xe2;
  const version = isLayerThree && VERSIONS[(bytes[at + 1] >> 3) & 3];
  if (!version) return null;
  const kbps = version.kbps[bytes[at + 2] >> 4];
  const hertz = version.hertz[(bytes[at + 2] >> 2) & 3];
  if (!kbps || !hertz) return null;
  const padding = (bytes[at + 2] >> 1) & 1;
  return {
    at,
    bytes: Math.floor((version.samples * kbps * 125) / hertz) + padding,
    seconds: version.samples / hertz,
    summaryAt: at + FRAME_HEADER + version.sideInfo[bytes[at + 3] >> 6 === 3 ? 'mono' : 'stereo'],
  };
}

function firstRun(bytes: Uint8Array): Frame[] | null {
  for (let at = bytes.indexOf(0xff); at >= 0; at = bytes.indexOf(0xff, at + 1)) {
    const run: Frame[] = [];
    for (let frame = frameAt(bytes, at); frame; frame = frameAt(bytes, frame.at + frame.bytes)) {
      run.push(frame);
    }
    if (run.length >= SURE_RUN) return run;
  }
  return null;
}

/** The number of frames that the encoder wrote into the first one, or 0. */
function statedFrames(bytes: Uint8Array, { at, summaryAt }: Frame): number {
  if (hasText(bytes, at + VBRI_AT, 'VBRI')) return numberAt(bytes, at + VBRI_AT + 14);
  const hasSummary = hasText(bytes, summaryAt, 'Xing') || hasText(bytes, summaryAt, 'Info');
  return hasSummary && numberAt(bytes, summaryAt + 4) & 1 ? numberAt(bytes, summaryAt + 8) : 0;
}

async function afterTags(read: ReadBytes, offset: number): Promise<number> {
  const header = await read(offset, TAG_HEADER);
  if (!hasText(header, 0, 'ID3')) return offset;
  return afterTags(read, offset + TAG_HEADER + numberAt(header, 6, 128));
}

/** An MP3's length in seconds, from its first frames alone; null where none are found. */
export async function mp3Seconds(read: ReadBytes, size: number): Promise<number | null> {
  const start = await afterTags(read, 0);
  const bytes = await read(start, WINDOW);
  const run = firstRun(bytes);
  if (!run) return null;
  const [first] = run;
  const meanBytes = run.reduce((sum, frame) => sum + frame.bytes, 0) / run.length;
  return (statedFrames(bytes, first) || (size - start - first.at) / meanBytes) * first.seconds;
}
