import { useEffect } from 'react';
import { useStore } from 'zustand';
import { scriptFor, TEXT_SIZES, textSizeNear, type PageSetup, type SutraId } from '@/lib/sutras';
import { useLanguage } from '@/providers/LanguageProvider';
import { markOf, readingStore, type ReadingMark } from '@/stores/reading';
import { useLayout } from './useLayout';

// The place changes with every line read, so each hook follows only the little that it needs.

export function useReadingLoaded(): boolean {
  useEffect(() => void readingStore.load(), []);
  return useStore(readingStore, ({ status }) => status !== 'loading');
}

export function useLastRead(): SutraId | undefined {
  return useStore(readingStore, ({ value }) => value.marks.at(0)?.sutraId);
}

export function useMark<Fact>(id: SutraId, select: (mark: ReadingMark) => Fact): Fact {
  return useStore(readingStore, ({ value }) => select(markOf(id, value)));
}

export function useReadingChoices(): Omit<PageSetup, 'width'> {
  const language = useLanguage();
  const { scale } = useLayout();
  const size = useStore(readingStore, ({ value }) => value.size);
  const script = useStore(readingStore, ({ value }) => value.script);
  const showPinyin = useStore(readingStore, ({ value }) => value.showPinyin);
  return {
    size: textSizeNear(size ?? TEXT_SIZES.usual * scale),
    script: script ?? scriptFor(language),
    // Taiwan's schools teach zhuyin, not pinyin.
    showPinyin: showPinyin ?? language !== 'zh-Hant',
  };
}
