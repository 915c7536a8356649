import type {FileEncoding, FileStorage} from '@interfaces/files';

/** Blobs by path: in memory under Node, and persistent in the browser. */
export interface BlobStore {
  get(path: string): Promise<Blob | undefined>;
  set(path: string, blob: Blob): Promise<unknown>;
  delete(path: string): Promise<unknown>;
  listPaths(): Promise<string[]>;
}

export const createMemoryBlobStore = (): BlobStore => {
  const blobs = new Map<string, Blob>();
  return {
    get: async path => blobs.get(path),
    set: async (path, blob) => blobs.set(path, blob),
    delete: async path => blobs.delete(path),
    listPaths: async () => [...blobs.keys()],
  };
};

const decodeData = (data: string, encoding: FileEncoding) =>
  encoding === 'utf8'
    ? data
    : Uint8Array.from(atob(data), character => character.charCodeAt(0));

const encodeBlob = async (blob: Blob, encoding: FileEncoding) => {
  const bytes = new Uint8Array(await blob.arrayBuffer());
  return encoding === 'utf8'
    ? new TextDecoder('utf-8', {ignoreBOM: true}).decode(bytes)
    : btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));
};

/** Creates a file storage that returns and imports `blob:` or `data:` URIs. */
export const createBlobFileStorage = (store: BlobStore): FileStorage => {
  const getBlob = async (path: string) => {
    const blob = await store.get(path);
    if (!blob) {
      throw new Error(`ENOENT: no file at path ${path}`);
    }
    return blob;
  };
  const listPathsUnder = async (directory: string) =>
    (await store.listPaths()).filter(path => path.startsWith(`${directory}/`));

  return {
    importFile: async (sourceUri, path) => {
      if (!/^(blob|data):/.test(sourceUri)) {
        throw new Error(`ENOENT: no file at sourceUri ${sourceUri}`);
      }
      await store.set(path, await (await fetch(sourceUri)).blob());
    },
    readFile: async (path, encoding) =>
      encodeBlob(await getBlob(path), encoding),
    readRange: async (path, byteOffset, byteCount, encoding) => {
      const blob = await getBlob(path);
      return encodeBlob(
        blob.slice(byteOffset, byteOffset + byteCount),
        encoding,
      );
    },
    writeFile: async (path, data, encoding) => {
      await store.set(path, new Blob([decodeData(data, encoding)]));
    },
    appendFile: async (path, data, encoding) => {
      const existingBlob = (await store.get(path)) ?? '';
      await store.set(
        path,
        new Blob([existingBlob, decodeData(data, encoding)]),
      );
    },
    moveFile: async (sourcePath, targetPath) => {
      await store.set(targetPath, await getBlob(sourcePath));
      await store.delete(sourcePath);
    },
    deletePath: async path => {
      const paths = [path, ...(await listPathsUnder(path))];
      await Promise.all(paths.map(filePath => store.delete(filePath)));
    },
    getSize: async path => (await store.get(path))?.size ?? null,
    listFiles: async directory =>
      (await listPathsUnder(directory)).filter(
        path => !path.includes('/', directory.length + 1),
      ),
    getUri: async path => URL.createObjectURL(await getBlob(path)),
  };
};
