import type {FilePicker, PickedFile, Sharing} from '@interfaces/files';
import {createBlobFileStorage} from '../../fakes/blobFileStorage';
import {usePreviewState} from '../previewState';

const CACHE_NAME = 'files';

const openCache = () => caches.open(CACHE_NAME);
const toCacheKey = (path: string) => `/${encodeURIComponent(path)}`;

export const browserFiles = createBlobFileStorage({
  get: async path =>
    (await (await openCache()).match(toCacheKey(path)))?.blob(),
  set: async (path, blob) => {
    if (usePreviewState.getState().isDiskFull) {
      throw new Error('ENOSPC: no space left on device');
    }
    await (await openCache()).put(toCacheKey(path), new Response(blob));
  },
  delete: async path => (await openCache()).delete(toCacheKey(path)),
  listPaths: async () => {
    const requests = await (await openCache()).keys();
    return requests.map(({url}) =>
      decodeURIComponent(new URL(url).pathname.slice(1)),
    );
  },
});

export const eraseBrowserFiles = (): Promise<boolean> =>
  caches.delete(CACHE_NAME);

const pickFile = (accept: string) =>
  new Promise<PickedFile | null>(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
    });
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? {uri: URL.createObjectURL(file), name: file.name} : null);
    };
    input.click();
  });

export const browserFilePicker: FilePicker = {
  pickImage: () => pickFile('image/*'),
  pickDocument: type => pickFile(type === 'pdf' ? 'application/pdf' : ''),
};

/** Sharing a file downloads it. */
export const browserSharing: Sharing = {
  shareFiles: async paths => {
    for (const path of paths) {
      const link = document.createElement('a');
      link.href = await browserFiles.getUri(path);
      link.download = path.slice(path.lastIndexOf('/') + 1);
      link.click();
    }
    return true;
  },
};
