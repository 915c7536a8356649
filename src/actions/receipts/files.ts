import {queryReceiptFilePaths} from '@db/queries/receiptFiles';
import type {Runtime} from '../runtime';

export const RECEIPT_DIRECTORY = 'receipts';

export interface ReceiptFile {
  source: 'photo' | 'pdf';
  uri: string;
}

/**
 * Copies a file into storage and returns its column. Call it inside the write
 * that references the file, so that `deleteOrphanFiles` cannot run in between.
 */
export const importReceiptFile = async (
  {services}: Runtime,
  {source, uri}: ReceiptFile,
): Promise<{imagePath: string} | {pdfPath: string}> => {
  const extension = source === 'pdf' ? 'pdf' : 'jpg';
  const path = `${RECEIPT_DIRECTORY}/${services.createId()}.${extension}`;
  await services.files.importFile(uri, path);
  return source === 'pdf' ? {pdfPath: path} : {imagePath: path};
};

/** Never rejects: a file that remains is an orphan, which the next sweep deletes. */
export const deleteUnusedFiles = async (
  {services}: Runtime,
  paths: readonly string[],
): Promise<void> => {
  await Promise.allSettled(paths.map(path => services.files.deletePath(path)));
};

export const deleteOrphanFiles = async (runtime: Runtime): Promise<void> => {
  const {database, services, writeMutex} = runtime;
  const storedPaths = await services.files.listFiles(RECEIPT_DIRECTORY);
  await writeMutex.runExclusive(async () => {
    const usedPaths = new Set(await queryReceiptFilePaths(database));
    await deleteUnusedFiles(
      runtime,
      storedPaths.filter(path => !usedPaths.has(path)),
    );
  });
};
