export type BackupErrorCode =
  | 'foreign'
  | 'newer'
  | 'oversized'
  | 'truncated'
  | 'damaged'
  | 'unknownSchema'
  | 'unsafePath'
  | 'unbalanced'
  /** The data would make a backup that is over the size limit. */
  | 'tooMuchData'
  /** The rows were replaced; files and preferences follow at the next start. */
  | 'unfinished';

export class BackupError extends Error {
  readonly code: BackupErrorCode;

  constructor(code: BackupErrorCode, cause?: unknown) {
    super(`Backup error: ${code}`, {cause});
    this.code = code;
  }
}
