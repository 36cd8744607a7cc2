import { Asset } from 'expo-asset';
import { FONT_FILES } from '@/constants/fonts';

/** A browser fetches a declared face only once text uses it, and paints without waiting. */
export async function loadFonts(): Promise<void> {
  for (const [name, file] of Object.entries(FONT_FILES)) {
    const source = `url("${Asset.fromModule(file).uri}")`;
    document.fonts.add(new FontFace(name, source, { display: 'swap' }));
  }
}
