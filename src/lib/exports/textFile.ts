export interface TextFile {
  /** Without its extension. Never a person's words: it becomes a path. */
  name: string;
  format: 'ics' | 'csv';
  text: string;
}

export const MEDIA_TYPES = { ics: 'text/calendar', csv: 'text/csv' };
