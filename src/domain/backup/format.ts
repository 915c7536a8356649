import {z} from 'zod';
import {MAX_DAY} from '../limits';
import {BackupError} from './BackupError';

export const FORMAT_NAME = 'daysworth-backup';
export const FORMAT_VERSION = 1;
/** Android's file module takes a read offset as a 32-bit integer. */
export const MAX_BACKUP_BYTES = 2_000_000_000;
export const MAX_LINE_LENGTH = 8_000_000;

const SIGNATURE = `{"format":"${FORMAT_NAME}",`;

// Names from the file become part of SQL statements.
const identifierSchema = z.string().regex(/^[a-z]\w{0,62}$/i);

const tableSchema = z.object({
  name: identifierSchema,
  columns: z
    .array(z.object({name: identifierSchema, type: z.string()}))
    .min(1)
    .max(200),
  rowCount: z.int().nonnegative(),
});

const versionSchema = z.object({
  format: z.literal(FORMAT_NAME),
  formatVersion: z.int().positive(),
  schemaVersion: z.int().positive(),
});

const headerSchema = versionSchema.extend({
  createdAt: z.number().nonnegative().max(Date.parse(MAX_DAY)),
  /** A table follows the tables that it references. */
  tables: z.array(tableSchema).max(200),
  settings: z.looseObject({}),
  pathProgress: z.looseObject({}),
});

const recordSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('rows'),
    table: z.string(),
    rows: z.custom<unknown[]>(Array.isArray),
  }),
  /** One base64 chunk. A file's chunks are in order. */
  z.object({type: z.literal('file'), path: z.string(), data: z.string()}),
  /** `checksum` covers every earlier line, without its line ending. */
  z.object({type: z.literal('end'), checksum: z.int()}),
]);

export type BackupTable = z.infer<typeof tableSchema>;
export type BackupHeader = z.infer<typeof headerSchema>;
export type BackupRecord = z.infer<typeof recordSchema>;
export type ContentRecord = Exclude<BackupRecord, {type: 'end'}>;

const escapeCharacter = (character: string) =>
  `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;

/** Returns ASCII-only JSON, so that no byte range can split a character. */
export const encodeLine = (value: BackupHeader | BackupRecord): string =>
  JSON.stringify(value).replace(/[\u007f-\uffff]/g, escapeCharacter);

const parseLine = <Value>(line: string, schema: z.ZodType<Value>) => {
  try {
    return schema.parse(JSON.parse(line));
  } catch (error) {
    throw new BackupError('damaged', error);
  }
};

export const hasSignature = (firstBytes: string): boolean =>
  firstBytes.startsWith(SIGNATURE);

export const hasEndRecord = (lastBytes: string): boolean =>
  /\n\{"type":"end","checksum":\d+\}\s*$/.test(lastBytes);

export const parseHeader = (
  line: string,
  maxSchemaVersion: number,
): BackupHeader => {
  const {formatVersion, schemaVersion} = parseLine(line, versionSchema);
  if (formatVersion > FORMAT_VERSION || schemaVersion > maxSchemaVersion) {
    throw new BackupError('newer');
  }
  return parseLine(line, headerSchema);
};

export const parseRecord = (line: string): BackupRecord =>
  parseLine(line, recordSchema);

export const getRowCount = (header: BackupHeader, tableName: string): number =>
  header.tables.find(({name}) => name === tableName)?.rowCount ?? 0;
