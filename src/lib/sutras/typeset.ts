import type { Block, BlockKind, Script, Span, Sutra } from './text';
import { setPoem } from './verse';
import { columnsOf, wrap } from './wrap';

export const TEXT_SIZES = { min: 18, usual: 22, max: 34, step: 2 } as const;

export interface PageSetup {
  script: Script;
  /** Between the margins, in points. */
  width: number;
  size: number;
  showPinyin: boolean;
}

/** Lengths are in points. */
export interface Line extends Span {
  kind: BlockKind;
  size: number;
  /** The size of the syllables above the characters, or 0 for none. */
  pinyinSize: number;
  indent: number;
  /** From one character to the next. */
  pitch: number;
  /** The height of the characters' own band. */
  leading: number;
  top: number;
  /** With the pinyin above and any space below. */
  height: number;
  closesTitlePage: boolean;
}

type Setting = Omit<Line, 'leading' | 'top' | 'height' | 'closesTitlePage'>;

const LEADING = 40 / 22;
export const PINYIN_LEADING = 1.5;
const SMALLEST_SIZE = 13;
/** In ems: zhōng, the widest syllable, and a little air. */
const SYLLABLE_WIDTH = 3.15;
const TITLE_TRACKING = 1.12;
/** In ems of the text size. */
const SPACE_BETWEEN_BLOCKS = 0.6;
const SPACE_BEFORE_HEADING = 1.4;
const SPACE_AFTER_TITLE_PAGE = 1.6;

export function textSizeNear(size: number): number {
  const { min, max, step } = TEXT_SIZES;
  return Math.min(max, Math.max(min, Math.round(size / step) * step));
}

/** Titles shrink to one line down to the smallest text size, and wrap only past that. */
function setCentred(text: string, block: Block, width: number, wanted: number): Setting[] {
  const fitting = Math.floor(width / columnsOf(text, block));
  const size = Math.min(wanted, Math.max(fitting, TEXT_SIZES.min));
  return wrap(text, block, width / size).map(({ start, end }) => {
    const columns = columnsOf(text, { start, end });
    const pitch = Math.min(size * TITLE_TRACKING, width / columns);
    const indent = (width - pitch * (columns - 1) - size) / 2;
    return { start, end, kind: block.kind, size, pinyinSize: 0, indent, pitch };
  });
}

/** The lines of each block. */
function setBlocks(sutra: Sutra, { script, width, size, showPinyin }: PageSetup): Setting[][] {
  const text = sutra.body[script];
  const pinyinSize = showPinyin && sutra.pinyin ? Math.max(SMALLEST_SIZE, size / 2) : 0;
  const columns = Math.floor(width / Math.max(size, pinyinSize * SYLLABLE_WIDTH));
  const square = width / columns;

  const setProse = (block: Block): Setting[] =>
    wrap(text, block, columns).map(({ start, end }) => {
      const spread = end === block.end ? columns : columnsOf(text, { start, end });
      const pitch = pinyinSize ? square : (width - size) / Math.max(1, spread - 1);
      return { start, end, kind: 'prose', size, pinyinSize, indent: 0, pitch };
    });

  const setVerses = (verses: Block[]): Setting[][] =>
    setPoem(text, verses, columns).map((lines) =>
      lines.map(({ start, end, indent }) => ({
        start,
        end,
        kind: 'verse',
        size,
        pinyinSize,
        indent: indent * square,
        pitch: square,
      })),
    );

  const sizes = { title: size + 4, heading: size, byline: Math.round(size * 0.7) };
  const set: Setting[][] = [];
  sutra.blocks.forEach((block, i, blocks) => {
    if (block.kind === 'prose') set.push(setProse(block));
    else if (block.kind !== 'verse') set.push(setCentred(text, block, width, sizes[block.kind]));
    else if (blocks[i + 1]?.kind !== 'verse')
      set.push(...setVerses(blocks.slice(set.length, i + 1)));
  });
  return set;
}

function spaceBetween(kind: BlockKind, next?: BlockKind): number {
  if (kind === 'title' || (kind === next && kind !== 'prose')) return 0;
  if (kind === 'byline') return SPACE_AFTER_TITLE_PAGE;
  return next === 'heading' ? SPACE_BEFORE_HEADING : SPACE_BETWEEN_BLOCKS;
}

/**
 * Sets a whole text in lines. Every Chinese character is one em wide, so nothing is measured, and
 * the place of any line is known on every platform before it is drawn.
 */
export function typeset(sutra: Sutra, setup: PageSetup): Line[] {
  const lines: Line[] = [];
  let top = 0;
  setBlocks(sutra, setup).forEach((settings, i) => {
    const block = sutra.blocks[i];
    const next = sutra.blocks[i + 1]?.kind;
    const space = setup.size * spaceBetween(block.kind, next);
    for (const { start, end, kind, size, pinyinSize, indent, pitch } of settings) {
      const full = Math.round(size * LEADING);
      const below = end === block.end ? space : 0;
      const height = Math.ceil(pinyinSize * PINYIN_LEADING + full + below);
      // A syllable sits close on its own character, and the air goes between the lines.
      const leading = pinyinSize ? Math.round(size * 1.4) : full;
      const closesTitlePage = kind === 'byline' && next !== kind && end === block.end;
      lines.push({
        start,
        end,
        kind,
        size,
        pinyinSize,
        indent,
        pitch,
        leading,
        top,
        height,
        closesTitlePage,
      });
      top += height;
    }
  });
  return lines;
}
