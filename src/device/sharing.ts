import Share from 'react-native-share';
import type {Sharing} from '@interfaces/files';
import {files, isCachePath} from './files';

// Android's file provider exposes only the cache directory to other apps.
const getShareableUri = async (path: string) => {
  if (isCachePath(path)) {
    return files.getUri(path);
  }
  const cachePath = `cache/outgoing/${path}`;
  await files.importFile(await files.getUri(path), cachePath);
  return files.getUri(cachePath);
};

export const sharing: Sharing = {
  shareFiles: async (paths, mimeType) => {
    const urls = await Promise.all(paths.map(getShareableUri));
    const {success} = await Share.open({
      // `urls` selects ACTION_SEND_MULTIPLE, which fewer Android apps accept.
      ...(urls.length === 1 ? {url: urls[0]} : {urls}),
      type: mimeType,
      failOnCancel: false,
    });
    return success;
  },
};
