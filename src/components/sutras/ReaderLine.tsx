import { memo, type ReactElement, type ReactNode } from 'react';
import { Pressable, Text, View, type TextStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useMark } from '@/hooks/useReading';
import {
  PINYIN_LEADING,
  type BlockKind,
  type FaceRole,
  type Line,
  type Script,
  type Span,
  type Sutra,
  type Typeface,
} from '@/lib/sutras';
import type { ColourName } from '@/constants/tokens';
import { useLook } from '@/providers/LookProvider';
import { readerFont } from '@/services/sutras';

export const MARGIN = 24;
const RIBBON = { width: 18, height: 16, path: 'M0 0H12L18 8L12 16H0Z' };

const LOOKS: Record<BlockKind, { face: FaceRole; tone: ColourName }> = {
  title: { face: 'bold', tone: 'text' },
  byline: { face: 'body', tone: 'soft' },
  heading: { face: 'bold', tone: 'accent' },
  prose: { face: 'body', tone: 'text' },
  verse: { face: 'body', tone: 'text' },
};

/** The line is already set, at a size that allows for the system's. */
const AS_SET = { allowFontScaling: false, numberOfLines: 1, ellipsizeMode: 'clip' } as const;

/** What all the lines of a page have in common. */
export interface Page {
  sutra: Sutra;
  script: Script;
  typeface: Typeface;
  width: number;
  highlight?: Span;
  onTap: () => void;
}

interface Props {
  page: Page;
  line: Line;
  /** Where the next line starts. */
  until: number;
}

function Characters({ page, line }: Omit<Props, 'until'>): ReactElement {
  const { sutra, script, typeface, highlight } = page;
  const { colours } = useLook();
  const { face, tone } = LOOKS[line.kind];
  const type: TextStyle = {
    fontFamily: readerFont(script, face),
    fontSize: line.size,
    lineHeight: line.leading,
    color: colours[tone],
  };
  const characters = Array.from(
    sutra.body[script].slice(line.start, line.end).matchAll(/./gu),
    (match) => ({ character: match[0], offset: line.start + match.index }),
  );

  function draw({ character, offset }: (typeof characters)[number]): ReactNode {
    const isBorrowed = typeface.borrowed.includes(character);
    const isLacking = typeface.lacking.includes(character);
    const isFound = highlight && highlight.start <= offset && offset < highlight.end;
    if (!isBorrowed && !isLacking && !isFound) return character;
    const style = [
      isBorrowed && { fontFamily: readerFont(script, 'spare') },
      isLacking && { fontFamily: 'System' },
      isFound && { color: colours.accent, backgroundColor: colours.tint },
    ];
    return (
      <Text key={offset} style={style}>
        {character}
      </Text>
    );
  }

  if (line.pinyinSize === 0) {
    // Room for the spacing after the last character, or the platform would cut that character off.
    const minWidth = line.pitch * characters.length + line.size / 2;
    return (
      <Text
        {...AS_SET}
        {...(face === 'bold' && { role: 'heading', 'aria-level': 2 })}
        lang={`zh-${script}`}
        style={[type, { minWidth, marginLeft: line.indent, letterSpacing: line.pitch - line.size }]}
      >
        {characters.map(draw)}
      </Text>
    );
  }

  const syllable: TextStyle = {
    ...type,
    fontSize: line.pinyinSize,
    lineHeight: line.pinyinSize * PINYIN_LEADING,
    height: line.pinyinSize * PINYIN_LEADING,
    color: colours.soft,
  };
  return (
    <View style={{ flexDirection: 'row', marginLeft: line.indent }}>
      {characters.map((each) => (
        <View key={each.offset} style={{ width: line.pitch, alignItems: 'center' }}>
          <Text {...AS_SET} aria-hidden style={syllable}>
            {sutra.pinyin?.[each.offset]}
          </Text>
          <Text {...AS_SET} lang={`zh-${script}`} style={type}>
            {draw(each)}
          </Text>
        </View>
      ))}
    </View>
  );
}

export const ReaderLine = memo(function ReaderLine({ page, line, until }: Props): ReactElement {
  const { colours } = useLook();
  const isMarked = useMark(
    page.sutra.id,
    ({ offset }) => offset > 0 && line.start <= offset && offset < until,
  );
  return (
    <Pressable
      accessibilityLanguage={`zh-${page.script}`}
      tabIndex={-1}
      onPress={page.onTap}
      style={{ height: line.height, alignItems: 'center' }}
    >
      <View style={{ width: page.width }}>
        <Characters page={page} line={line} />
        {line.closesTitlePage && <View className="mt-3 h-1 border-y border-accent" />}
        {isMarked && (
          <View
            aria-hidden
            style={{
              position: 'absolute',
              left: -MARGIN,
              bottom: (line.leading - RIBBON.height) / 2,
            }}
          >
            <Svg width={RIBBON.width} height={RIBBON.height}>
              <Path d={RIBBON.path} fill={colours.accent} />
            </Svg>
          </View>
        )}
      </View>
    </Pressable>
  );
});
