import { setStringAsync } from 'expo-clipboard';
import type { TextShared } from './shareText';

/** Most desktop browsers have no share sheet; there the text is copied. */
export async function shareText(text: string): Promise<TextShared> {
  if (!navigator.share) {
    if (await setStringAsync(text)) return 'copied';
    throw new Error('The clipboard refused the text');
  }
  await navigator.share({ text }).catch((error: Error) => {
    if (error.name !== 'AbortError') throw error;
  });
  return 'offered';
}
