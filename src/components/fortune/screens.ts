import { lazyScreen } from '@/components/ui';

// Two chunks, since what several chunks share moves into the start-up script.
const people = (): Promise<typeof import('./hub')> => import('./hub');
const withVerses = (): Promise<typeof import('./verseScreens')> => import('./verseScreens');

export const FortuneScreen = lazyScreen(async () => (await people()).FortuneScreen, { tab: true });
export const NewProfileScreen = lazyScreen(async () => (await people()).NewProfileScreen);
export const EditProfileScreen = lazyScreen(async () => (await people()).EditProfileScreen);
export const ReadingScreen = lazyScreen(async () => (await withVerses()).ReadingScreen);
export const BoneTableScreen = lazyScreen(async () => (await withVerses()).BoneTableScreen);
export const ZodiacScreen = lazyScreen(async () => (await withVerses()).ZodiacScreen);
