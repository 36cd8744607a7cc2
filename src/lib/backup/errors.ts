export type BackupErrorCode =
  'too-large' | 'empty' | 'not-utf8' | 'foreign' | 'damaged' | 'newer' | 'storage-unreachable';

/** Screens choose their text by `code`. The message never contains file content. */
export class BackupError extends Error {
  readonly code: BackupErrorCode;

  constructor(code: BackupErrorCode) {
    super(code);
    this.name = 'BackupError';
    this.code = code;
  }
}
