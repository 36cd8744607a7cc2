import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useMemo, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Deferred, Screen } from '@/components/ui';
import { SIZES } from '@/constants/tokens';
import { useReaderJumps } from '@/hooks/useReaderJumps';
import { useReadingChoices } from '@/hooks/useReading';
import {
  chaptersOf,
  typeset,
  type ShelfEntry,
  type Span,
  type Sutra,
  type Typeface,
} from '@/lib/sutras';
import { holdScreenAwake } from '@/services/screenAwake';
import { noteOpened } from '@/stores/reading';
import { Closing } from './Closing';
import { ContentsSheet } from './ContentsSheet';
import { ReaderControls } from './ReaderControls';
import { ReaderHeader, RunningHead, type ReaderSheet } from './ReaderHeader';
import { MARGIN, type Page } from './ReaderLine';
import { ReaderPage } from './ReaderPage';
import { SearchSheet } from './SearchSheet';

interface Props {
  entry: ShelfEntry;
  sutra: Sutra;
  typeface: Typeface;
}

/** Separate from `Reader`, because each of these effects causes another render. */
function ReaderEffects({ id }: Pick<ShelfEntry, 'id'>): null {
  useFocusEffect(holdScreenAwake);
  useEffect(() => noteOpened(id), [id]);
  return null;
}

export function Reader({ entry, sutra, typeface }: Props): ReactElement {
  const { id } = entry;
  const window = useWindowDimensions();
  const { script, size, showPinyin } = useReadingChoices();
  const { count: jumps, detour, visit, moveTo } = useReaderJumps(id);
  const [height, setHeight] = useState(window.height);
  const [controlsHeight, setControlsHeight] = useState(0);
  const [showsControls, setShowsControls] = useState(true);
  const [sheet, setSheet] = useState<ReaderSheet>();
  const [query, setQuery] = useState('');

  const width = Math.min(window.width, SIZES.content) - 2 * MARGIN;
  const highlight = detour?.to;
  const onTap = useCallback(() => setShowsControls((shows) => !shows), []);
  const chapters = useMemo(() => chaptersOf(sutra, script), [sutra, script]);
  const lines = useMemo(
    () => typeset(sutra, { script, width, size, showPinyin }),
    [sutra, script, width, size, showPinyin],
  );
  const page = useMemo(
    (): Page => ({ sutra, script, typeface, width, highlight, onTap }),
    [sutra, script, typeface, width, highlight, onTap],
  );

  const closeSheet = (): void => setSheet(undefined);
  function choose(span: Span): void {
    closeSheet();
    visit(span);
  }

  return (
    <Screen
      title={
        showsControls ? (
          <ReaderHeader id={id} onOpen={setSheet} />
        ) : (
          <RunningHead id={id} chapters={chapters} onShowControls={onTap} />
        )
      }
      scroll={false}
    >
      <View
        className="flex-1"
        // A browser gives no height to a screen that lies under another.
        onLayout={({ nativeEvent: { layout } }) => setHeight((known) => layout.height || known)}
      >
        <ReaderPage
          key={[jumps, width, size, showPinyin].join()}
          page={page}
          lines={lines}
          height={height}
          closing={<Closing id={id} clearance={controlsHeight} onRestart={() => moveTo(0)} />}
        />
      </View>
      {showsControls && (
        <ReaderControls
          entry={entry}
          hasPinyin={sutra.pinyin !== null}
          onReturn={detour && (() => moveTo(detour.from))}
          onHeight={setControlsHeight}
        />
      )}
      {sheet === 'contents' && (
        <ContentsSheet
          entry={entry}
          chapters={chapters}
          onChoose={(start) => choose({ start, end: start })}
          onClose={closeSheet}
        />
      )}
      {sheet === 'search' && (
        <SearchSheet
          sutra={sutra}
          script={script}
          chapters={chapters}
          query={query}
          onQuery={setQuery}
          onChoose={choose}
          onClose={closeSheet}
        />
      )}
      <Deferred>
        <ReaderEffects id={id} />
      </Deferred>
    </Screen>
  );
}
