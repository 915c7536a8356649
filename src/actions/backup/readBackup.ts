import {SCHEMA_VERSION} from '@db/creation/migrations';
import {BackupError} from '@domain/backup/BackupError';
import {INITIAL_CHECKSUM, updateChecksum} from '@domain/backup/checksum';
import {
  hasEndRecord,
  hasSignature,
  MAX_BACKUP_BYTES,
  MAX_LINE_LENGTH,
  parseHeader,
  parseRecord,
  type BackupHeader,
  type ContentRecord,
} from '@domain/backup/format';
import type {FileStorage} from '@interfaces/files';
import {readBytes} from './byteStrings';

const CHUNK_BYTES = 256 * 1024;
const TAIL_BYTES = 1024;
const BYTE_ORDER_MARK_PATTERN = /^\xef\xbb\xbf/;

export interface BackupFile {
  path: string;
  size: number;
  header: BackupHeader;
  headerChecksum: number;
  /** The offset of the first line after the header. */
  contentOffset: number;
}

/** Reads only the start and the end, so that most bad files are refused at once. */
export const inspectBackup = async (
  files: FileStorage,
  path: string,
): Promise<BackupFile> => {
  const size = (await files.getSize(path)) ?? 0;
  if (size > MAX_BACKUP_BYTES) {
    throw new BackupError('oversized');
  }
  const [firstLine = ''] = (await readBytes(files, path, 0, CHUNK_BYTES)).split(
    '\n',
    1,
  );
  const headerLine = firstLine.replace(BYTE_ORDER_MARK_PATTERN, '').trim();
  if (!hasSignature(headerLine)) {
    throw new BackupError('foreign');
  }
  if (firstLine.length === size) {
    throw new BackupError('truncated');
  }
  const header = parseHeader(headerLine, SCHEMA_VERSION);
  const tailOffset = Math.max(0, size - TAIL_BYTES);
  if (!hasEndRecord(await readBytes(files, path, tailOffset, TAIL_BYTES))) {
    throw new BackupError('truncated');
  }
  return {
    path,
    size,
    header,
    headerChecksum: updateChecksum(INITIAL_CHECKSUM, headerLine),
    contentOffset: firstLine.length + 1,
  };
};

const forEachLineChunk = async (
  files: FileStorage,
  {path, size, contentOffset}: BackupFile,
  onChunk: (lines: string[], fraction: number) => Promise<void>,
) => {
  let partialLine = '';
  for (let offset = contentOffset; offset < size; offset += CHUNK_BYTES) {
    const endOffset = Math.min(offset + CHUNK_BYTES, size);
    const bytes = await readBytes(files, path, offset, CHUNK_BYTES);
    const lines = (partialLine + bytes).split('\n');
    partialLine = endOffset < size ? lines.pop()! : '';
    if (partialLine.length > MAX_LINE_LENGTH) {
      throw new BackupError('damaged');
    }
    await onChunk(
      lines.map(line => line.trim()).filter(line => line !== ''),
      endOffset / size,
    );
  }
};

/** The records are verified only once this resolves, as the checksum comes last. */
export const forEachRecordChunk = async (
  files: FileStorage,
  backup: BackupFile,
  onChunk: (records: ContentRecord[], fraction: number) => Promise<void>,
): Promise<void> => {
  let checksum = backup.headerChecksum;
  let isVerified = false;
  await forEachLineChunk(files, backup, (lines, fraction) => {
    const records: ContentRecord[] = [];
    for (const line of lines) {
      const record = parseRecord(line);
      isVerified = record.type === 'end' && record.checksum === checksum;
      checksum = updateChecksum(checksum, line);
      if (record.type !== 'end') {
        records.push(record);
      }
    }
    return onChunk(records, fraction);
  });
  if (!isVerified) {
    throw new BackupError('damaged');
  }
};
