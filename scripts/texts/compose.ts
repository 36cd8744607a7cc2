import { hanCharacters, type Block, type Sutra } from '@/lib/sutras';
import { toSimplified, toTraditional } from './convert';
import type { SourceText } from './manifest';
import { bodyLines, parse, type Paragraph } from './parse';
import type { Sources } from './sources';

const joined = (paragraphs: Paragraph[]): string => paragraphs.map(({ text }) => text).join('\n');

function blocksOf(paragraphs: Paragraph[]): Block[] {
  let start = 0;
  return paragraphs.map(({ kind, text }) => {
    const block = { kind, start, end: start + text.length };
    start = block.end + 1;
    return block;
  });
}

/** A text as the reader holds it: its title and translator, then its body, in both scripts. */
export function compose(text: SourceText, sources: Sources): Sutra {
  const lines = text.files.flatMap((file) => bodyLines(sources[file.name], file));
  const { paragraphs, syllables } = parse(lines, text.layout);
  const titlePage = [
    ...text.title.map((line): Paragraph => ({ kind: 'title', text: line })),
    ...text.byline.map((line): Paragraph => ({ kind: 'byline', text: line })),
  ];
  const head = `${joined(titlePage)}\n`;
  const body = joined(paragraphs);

  return {
    id: text.id,
    body: {
      Hant: head + (text.script === 'Hant' ? body : toTraditional(body)),
      // The Simplified sources hold stray Traditional characters too.
      Hans: toSimplified(head + body),
    },
    blocks: blocksOf([...titlePage, ...paragraphs]),
    pinyin: syllables
      ? Object.fromEntries(
          hanCharacters(body).map(({ offset }, i) => [head.length + offset, syllables[i]]),
        )
      : null,
  };
}
