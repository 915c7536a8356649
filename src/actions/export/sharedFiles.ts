import {addDays, toDay} from '@domain/calendar/day';
import type {Runtime} from '../runtime';

const SHARED_DIRECTORY = 'cache/exports';

/**
 * Creates a dated, empty file for `writeContent` to append to, and returns its
 * path. Holds `writeMutex` meanwhile, so the content is a consistent snapshot.
 */
export const createSharedFile = (
  {services, writeMutex}: Runtime,
  {name, extension}: {name: string; extension: string},
  writeContent: (path: string) => Promise<void>,
): Promise<string> =>
  writeMutex.runExclusive(async () => {
    const today = toDay(services.getNow());
    const path = `${SHARED_DIRECTORY}/daysworth-${name}-${today}.${extension}`;
    try {
      await services.files.writeFile(path, '', 'utf8');
      await writeContent(path);
    } catch (error) {
      await services.files.deletePath(path);
      throw error;
    }
    return path;
  });

/** Keeps the files of today and yesterday, which a receiving app may still be reading. */
export const deleteOldSharedFiles = async ({
  services,
}: Runtime): Promise<void> => {
  const today = toDay(services.getNow());
  const keptDays = [today, addDays(today, -1)];
  const paths = await services.files.listFiles(SHARED_DIRECTORY);
  await Promise.all(
    paths
      .filter(path => !keptDays.some(day => path.includes(day)))
      .map(path => services.files.deletePath(path)),
  );
};
