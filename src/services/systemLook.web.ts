import '../document.css';
import { PALETTES } from '@/constants/tokens';
import type { Look } from './systemLook';

export function applySystemLook({ theme, language }: Look): void {
  const page = document.documentElement;
  // The language picks the regional glyph forms, and the screen reader's voice.
  page.lang = language;
  page.style.colorScheme = theme === 'night' ? 'dark' : 'light';
  page.style.backgroundColor = PALETTES[theme].canvas;
  // Sheets and menus mount outside the app's root, so the colours are set above it.
  for (const [name, colour] of Object.entries(PALETTES[theme])) {
    page.style.setProperty(`--${name}`, colour);
  }
}
