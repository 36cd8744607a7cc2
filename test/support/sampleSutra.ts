import type { BlockKind, Sutra, SutraId } from '@/lib/sutras';

export type SampleLine = [kind: BlockKind, traditional: string, simplified?: string];

/** A text made of the given lines, which need be no scripture. */
export function sampleSutra(lines: SampleLine[], id: SutraId = 'diamond'): Sutra {
  let end = -1;
  return {
    id,
    body: {
      Hant: lines.map(([, traditional]) => traditional).join('\n'),
      Hans: lines.map(([, traditional, simplified = traditional]) => simplified).join('\n'),
    },
    blocks: lines.map(([kind, text]) => ({ kind, start: end + 1, end: (end += text.length + 1) })),
    pinyin: null,
  };
}
