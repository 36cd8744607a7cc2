export const WIDGET_SIZES = ['small', 'medium'] as const;
export type WidgetSize = (typeof WIDGET_SIZES)[number];

// Native class names. Renaming one removes that widget from every home screen.
export const ANDROID_WIDGET_NAMES = { small: 'SinanSmall', medium: 'SinanMedium' } as const;
export const IOS_WIDGET_NAME = 'SinanAlmanac';

export const TODAY_URL = 'sinan://';

/** The dimensions, in points, that the layouts are designed for. */
export const REFERENCE_DIMENSIONS = {
  small: { width: 158, height: 158 },
  medium: { width: 338, height: 158 },
} as const;

/** The dial's image name, as a file and in the iOS asset catalog, is this plus a direction. */
export const DIAL_IMAGE_PREFIX = 'dial-';
