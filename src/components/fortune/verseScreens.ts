export { BoneTableScreen } from './bones/BoneTableScreen';
export { ReadingScreen } from './reading/ReadingScreen';
export { ZodiacScreen } from './zodiac/ZodiacScreen';
