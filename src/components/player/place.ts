import { Platform } from 'react-native';

/** A browser plays files that were picked; a phone plays its folder. */
export const PICKS_FILES = Platform.OS === 'web';
