import {BackupError} from '@domain/backup/BackupError';
import {INITIAL_CHECKSUM, updateChecksum} from '@domain/backup/checksum';
import {
  encodeLine,
  MAX_BACKUP_BYTES,
  MAX_LINE_LENGTH,
  type BackupHeader,
  type BackupRecord,
} from '@domain/backup/format';
import type {FileStorage} from '@interfaces/files';
import {appendBytes} from './byteStrings';

/** Enforces the reader's limits, so that every finished backup can be restored. */
export const createLineWriter = (files: FileStorage, path: string) => {
  let checksum = INITIAL_CHECKSUM;
  let byteCount = 0;
  const writeLine = async (value: BackupHeader | BackupRecord) => {
    const line = encodeLine(value);
    byteCount += line.length + 1;
    if (byteCount > MAX_BACKUP_BYTES || line.length >= MAX_LINE_LENGTH) {
      throw new BackupError('tooMuchData');
    }
    checksum = updateChecksum(checksum, line);
    await appendBytes(files, path, `${line}\n`);
  };
  return {writeLine, writeEnd: () => writeLine({type: 'end', checksum})};
};
