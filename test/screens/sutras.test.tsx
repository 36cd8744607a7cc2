import AsyncStorage from '@react-native-async-storage/async-storage';
import { loadAsync } from 'expo-font';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { ScrollView } from 'react-native';
import { shelf } from '@/services/sutras';
import { readingStore } from '@/stores/reading';
import { renderApp } from '../support/renderApp';
import { sampleSutra } from '../support/sampleSutra';

jest.mock('../../assets/generated/sutras', () => ({ __esModule: true, default: {} }));
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
  loadAsync: jest.fn(async () => {}),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

/** Verse n starts at offset 10n, and at size 22 lies 40n points down. */
const verses = Array.from({ length: 300 }, (_, n) =>
  n === 250
    ? ['verse', '雲開見月　風定聞鐘', '云开见月　风定闻钟']
    : ['verse', '山高水長　月明星稀'],
);
const LONG = sampleSutra([...verses, ['heading', '歸山品'], ['prose', '客名阿㝹，歸山。']]);
const SHORT = { ...sampleSutra([['prose', '山高。']], 'heart'), pinyin: { 0: 'shān', 1: 'gāo' } };

const scroller = () =>
  screen.UNSAFE_getAllByType(ScrollView).find(({ props }) => props.role === 'document');
const settle = () => act(() => jest.advanceTimersByTimeAsync(100));
const saved = async () => JSON.parse(await AsyncStorage.getItem('sinan.reading')).value.marks[0];

async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

async function open(path, offset) {
  const marks = offset ? [{ sutraId: 'diamond', offset, recitations: 0 }] : [];
  await readingStore.update(() => ({ ...readingStore.format.initial, marks, size: 22 }));
  await renderApp(path);
  await settle();
}

async function scrollTo(y) {
  const layoutMeasurement = { width: 390, height: 700 };
  const contentSize = { width: 390, height: 13_000 };
  fireEvent.scroll(scroller(), {
    nativeEvent: { contentOffset: { x: 0, y }, layoutMeasurement, contentSize },
  });
  await settle();
}

beforeEach(() => {
  jest.clearAllMocks();
  const typeface = { borrowed: '㝹', lacking: '', files: () => ({ body: 1, bold: 2, spare: 3 }) };
  Object.assign(shelf, {
    shortfall: null,
    typefaces: { Hant: typeface, Hans: typeface },
    entries: [LONG, SHORT].map((sutra) => ({
      id: sutra.id,
      characters: 2406,
      length: sutra.body.Hant.length,
      load: jest.fn(async () => ({ default: sutra })),
    })),
  });
});

it('lists translator, length and progress', async () => {
  await open('/sutras', 1510);
  expect(screen.getByRole('button', { name: /鳩摩羅什/ })).toHaveTextContent(/2,406 字50%/);
});

it('names the text read last on More, without loading a text or a font', async () => {
  await open('/more', 1510);
  expect(screen.getByText('上次讀到《金剛經》')).toBeOnTheScreen();
  expect(shelf.entries[0].load).not.toHaveBeenCalled();
  expect(JSON.stringify(loadAsync.mock.calls)).not.toContain('Reader');
});

it('has the phone scroll to the saved line, and is not misled by the top on the way', async () => {
  await open('/sutras/diamond', 2503);
  expect(screen.getByText('雲開見月　風定聞鐘')).toBeOnTheScreen();

  const page = scroller();
  fireEvent(page, 'contentSizeChange', 390, 13_000);
  expect(page.instance.scrollTo).toHaveBeenCalledWith({ y: 10_000, animated: false });
  await scrollTo(0);
  await scrollTo(10_000);
  expect(await saved()).toMatchObject({ offset: 2503 });
});

it('saves the first whole line as one reads, in either direction', async () => {
  await open('/sutras/diamond');
  await scrollTo(420);
  expect(await saved()).toMatchObject({ sutraId: 'diamond', offset: 110 });
  await scrollTo(0);
  expect(await saved()).toMatchObject({ offset: 0 });
});

it('keeps the way back through a search and then a chapter', async () => {
  await open('/sutras/diamond', 55);
  await press('搜尋經文');
  fireEvent.changeText(screen.getByLabelText('要找的字句'), '大海');
  expect(screen.getByText('這部經裡找不到')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('要找的字句'), '见月 风定');
  await press(/見月/);
  expect(await saved()).toMatchObject({ offset: 2502 });

  await press('目錄');
  await press(/歸山品/);
  expect(screen.getByText('㝹')).toHaveStyle({ fontFamily: 'Reader-Hant-spare' });
  await press('回到原處');
  expect(await saved()).toMatchObject({ offset: 55 });
});

it('switches pinyin on and off', async () => {
  await open('/sutras/heart');
  await press('拼音', 'checkbox');
  expect(screen.getByText('shān', { includeHiddenElements: true })).toBeOnTheScreen();
  await press('拼音', 'checkbox');
  expect(screen.queryByText('shān', { includeHiddenElements: true })).toBeNull();
});

it('counts recitations, and takes back a slip', async () => {
  await open('/sutras/heart');
  expect(screen.getByRole('button', { name: '少記一遍' })).toBeDisabled();
  await press('記一遍，回到開頭');
  await press('多記一遍');
  await press('多記一遍');
  await press('少記一遍');
  expect(await saved()).toEqual({ sutraId: 'heart', offset: 0, recitations: 2 });
});

it('keeps the screen awake only while the reader is in front', async () => {
  await open('/sutras/heart');
  const [[tag]] = activateKeepAwakeAsync.mock.calls;
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  act(() => router.push('/sutras'));
  await settle();
  expect(deactivateKeepAwake).toHaveBeenCalledWith(tag);
});

it('offers to try again when a text fails to load', async () => {
  shelf.entries[1].load.mockRejectedValueOnce(new Error('offline'));
  await open('/sutras/heart');
  await press(/再試|重試/);
  expect(screen.getByText('山高。')).toBeOnTheScreen();
});

it('says that a link names no sutra', async () => {
  await open('/sutras/lotus');
  expect(screen.getByText('沒有這部經。')).toBeOnTheScreen();
});

it.each([
  ['/sutras', 'unreachable', /下載不到經文/],
  ['/sutras/heart', 'altered', /與原本不符/],
])('says at %s why a build has no texts', async (path, shortfall, reason) => {
  Object.assign(shelf, { shortfall, entries: [] });
  await open(path);
  expect(screen.getByText(reason)).toBeOnTheScreen();
});
