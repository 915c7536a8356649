import type {Day} from '@domain/calendar/day';
import type {Receipt} from '@domain/receipts/receipt';
import type {Database, SqlStatement} from '@interfaces/database';

export interface CleanupCounts {
  fileCount: number;
  linkCount: number;
}

// A receipt without a total consists only of its file, so it is never purged.
const IS_EXPIRED = `date < ? AND warrantyUntil IS NULL AND total IS NOT NULL
  AND status NOT IN ('draft', 'pending')
  AND COALESCE(officialUrl, imagePath, pdfPath) IS NOT NULL`;

export const listFilePaths = ({
  imagePath,
  pdfPath,
}: Pick<Receipt, 'imagePath' | 'pdfPath'>): string[] =>
  [imagePath, pdfPath].filter(path => path !== null);

export const queryReceiptFilePaths = async (
  database: Database,
): Promise<string[]> => {
  const rows = await database.query<Pick<Receipt, 'imagePath' | 'pdfPath'>>(
    `SELECT imagePath, pdfPath FROM receipts
    WHERE imagePath IS NOT NULL OR pdfPath IS NOT NULL`,
  );
  return rows.flatMap(listFilePaths);
};

export const queryCleanupCounts = async (
  database: Database,
  oldestKeptDay: Day,
): Promise<CleanupCounts> => {
  const [counts] = await database.query<CleanupCounts>(
    `SELECT COUNT(imagePath) + COUNT(pdfPath) AS fileCount,
      COUNT(officialUrl) AS linkCount
    FROM receipts WHERE ${IS_EXPIRED}`,
    [oldestKeptDay],
  );
  return counts!;
};

/** Keeps `fiscalId`, so that a purged receipt still counts as a duplicate. */
export const buildReceiptPurge = (
  oldestKeptDay: Day,
  now: number,
): SqlStatement => ({
  sql: `UPDATE receipts SET purgedAt = ?,
    qrText = NULL, officialUrl = NULL, imagePath = NULL, pdfPath = NULL
    WHERE ${IS_EXPIRED}`,
  params: [now, oldestKeptDay],
});
