import {addDays, toDay} from '@domain/calendar/day';
import type {Runtime} from '../runtime';

const SHARED_DIRECTORY = 'cache/exports';

/**
 * Creates a dated, empty file for `writeContent` to append to, and returns its
 * path. The write queue waits meanwhile, so the content is one consistent state.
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

/** Keeps today's and yesterday's, which a receiving app may still be reading. */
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
