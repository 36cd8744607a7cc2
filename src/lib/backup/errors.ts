import type { SectionName } from './sections';

export type BackupErrorCode =
  'too-large' | 'empty' | 'not-utf8' | 'foreign' | 'damaged' | 'newer' | 'storage-unreachable';

/** Screens choose their text by `code`. The message never contains file content. */
export class BackupError extends Error {
  readonly code: BackupErrorCode;
  /** With `damaged`: the section that failed validation, if the file's structure is intact. */
  readonly section?: SectionName;

  constructor(code: BackupErrorCode, section?: SectionName) {
    super(code);
    this.name = 'BackupError';
    this.code = code;
    this.section = section;
  }
}
