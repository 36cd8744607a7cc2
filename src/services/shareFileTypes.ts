import { MEDIA_TYPES, type TextFile } from '@/lib/exports/textFile';

/** Android and browsers identify a format by its MIME type, iOS by its UTI. */
export const FILE_TYPES = {
  ics: { mimeType: MEDIA_TYPES.ics, UTI: 'com.apple.ical.ics' },
  csv: { mimeType: MEDIA_TYPES.csv, UTI: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
};

export interface SharedFile extends Omit<TextFile, 'format'> {
  format: keyof typeof FILE_TYPES;
}
