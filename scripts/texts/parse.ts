import { hanCharacters, PHRASE_GAP, type BlockKind } from '@/lib/sutras';
import type { Layout, SourceFile } from './manifest';

export interface Paragraph {
  kind: BlockKind;
  text: string;
}

export interface Parsed {
  paragraphs: Paragraph[];
  /** One for each Han character, in order. */
  syllables?: string[];
}

/** The body of a file, corrected. */
export function bodyLines(source: string, { name, body, corrections }: SourceFile): string[] {
  const lines = source.split('\n');
  for (const { line, from, to, count } of corrections) {
    const parts = lines[line - 1].split(from);
    if (parts.length - 1 !== count) {
      throw new Error(`${name}:${line} has "${from}" ${parts.length - 1} times, not ${count}`);
    }
    lines[line - 1] = parts.join(to);
  }
  return lines.slice(body.from - 1, body.to).flatMap((line) => line.split('\n'));
}

const MARKDOWN_HEADING = '### ';
/** The Diamond Sutra's sections, such as 法會因由分第一. */
const PLAIN_HEADING = /^.{4}分第[一二三四五六七八九十]+$/;

function paragraphOf(line: string): Paragraph {
  if (line.startsWith(MARKDOWN_HEADING)) {
    return { kind: 'heading', text: line.slice(MARKDOWN_HEADING.length).trim() };
  }
  const text = line
    .replace(/<\/?a\b[^>]*>/g, '')
    .replace(/(&nbsp;|\u3000)+/g, PHRASE_GAP)
    .trim();
  if (PLAIN_HEADING.test(text)) return { kind: 'heading', text };
  return { kind: text.includes(PHRASE_GAP) ? 'verse' : 'prose', text };
}

const DIGITS = ['', ...'一二三四五六七八九'];

function chapterName(chapter: number): string {
  if (chapter === 0) return '經序';
  const tens = Math.floor(chapter / 10);
  return `第${tens > 1 ? DIGITS[tens] : ''}${tens > 0 ? '十' : ''}${DIGITS[chapter % 10]}章`;
}

/** A preface and then a chapter to a paragraph, wrapped mid-sentence and without headings. */
function wrappedChapters(lines: string[]): Paragraph[] {
  return lines
    .join('\n')
    .trim()
    .split(/\n\s*\n/)
    .flatMap((paragraph, chapter): Paragraph[] => [
      { kind: 'heading', text: chapterName(chapter) },
      { kind: 'prose', text: paragraph.replace(/\s/g, '') },
    ]);
}

/** Lines of pinyin and of characters in turn. Their line breaks mean nothing. */
function withPinyin(lines: string[], kind: BlockKind, opens: (phrase: number) => boolean): Parsed {
  const alternate = (parity: number): string => lines.filter((_, i) => i % 2 === parity).join(' ');
  const syllables =
    alternate(0)
      .normalize('NFC')
      .match(/\p{L}+/gu) ?? [];
  const characters = alternate(1).replace(/\s/g, '');
  const count = hanCharacters(characters).length;
  if (count !== syllables.length) {
    throw new Error(`${syllables.length} pinyin syllables for ${count} characters`);
  }

  const paragraphs: Paragraph[] = [];
  characters.split(/(?<=。)/).forEach((text, i) => {
    if (i === 0 || opens(i + 1)) paragraphs.push({ kind, text });
    else paragraphs[paragraphs.length - 1].text += text;
  });
  return { paragraphs, syllables };
}

export function parse(lines: string[], layout: Layout): Parsed {
  const filled = lines.filter((line) => line.trim());
  switch (layout.format) {
    case 'lines':
      return { paragraphs: filled.map(paragraphOf) };
    case 'wrapped-chapters':
      return { paragraphs: wrappedChapters(lines) };
    case 'pinyin-prose':
      return withPinyin(filled, 'prose', (phrase) => layout.paragraphsAt.includes(phrase));
    case 'pinyin-verse':
      return withPinyin(filled, 'verse', (phrase) => !layout.runOn.includes(phrase));
  }
}
