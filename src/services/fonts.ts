import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { FONT_FILES } from '@/constants/fonts';

export function loadFonts(): Promise<void> {
  return loadAsync({ ...FONT_FILES, ...Ionicons.font });
}
