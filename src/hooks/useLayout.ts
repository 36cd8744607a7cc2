import { useWindowDimensions } from 'react-native';
import { SIZES, TEXT_SCALES } from '@/constants/tokens';
import { useLook } from '@/providers/LookProvider';

export interface Layout {
  /** Between the page's edges. */
  contentWidth: number;
  /** The app's text size times the system's. */
  scale: number;
  /** The text is so large for the screen that columns become rows. */
  stacked: boolean;
  /** Less room than a 360 px phone has at the standard size. */
  narrow: boolean;
}

export function useLayout(): Layout {
  const { width, fontScale } = useWindowDimensions();
  const scale = useLook().textScale * fontScale;
  const contentWidth = Math.min(width, SIZES.content) - 2 * SIZES.edge;
  const room = contentWidth / scale;
  return {
    contentWidth,
    scale,
    stacked: scale >= TEXT_SCALES.largest || room < 270,
    narrow: room < 328,
  };
}
