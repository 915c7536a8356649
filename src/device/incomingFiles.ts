import {files} from './files';
import {createId} from './ids';

/**
 * Returns the URI of a copy of another app's file, as the system revokes `uri`
 * after a while. The copy is in the file storage, where an erase deletes it.
 */
export const cacheIncomingFile = async (uri: string): Promise<string> => {
  const path = `cache/incoming/${createId()}`;
  await files.importFile(uri, path);
  return files.getUri(path);
};
