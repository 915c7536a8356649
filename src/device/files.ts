import * as fs from '@dr.pogodin/react-native-fs';
import type {FileStorage} from '@interfaces/files';
import {fromFileUri, toFileUri} from './fileUri';
import {createId} from './ids';

export const isCachePath = (path: string): boolean =>
  path.split('/')[0] === 'cache';

// Libraries keep their own files in both system directories, so the storage
// has a subdirectory in each.
const toAbsolutePath = (path: string) => {
  if (path.startsWith('/') || path.split('/').includes('..')) {
    throw new Error(`path must stay inside the file storage: ${path}`);
  }
  return isCachePath(path)
    ? `${fs.CachesDirectoryPath}/${path}`
    : `${fs.DocumentDirectoryPath}/storage/${path}`;
};

const createParentDirectory = (path: string) => {
  const absolutePath = toAbsolutePath(path);
  return fs.mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')));
};

const hasPath = (path: string) => fs.exists(toAbsolutePath(path));

export const files: FileStorage = {
  // A copy that fails halfway must not leave a truncated file at `path`.
  importFile: async (sourceUri, path) => {
    const temporaryPath = `cache/imports/${createId()}`;
    await createParentDirectory(temporaryPath);
    try {
      await fs.copyFile(fromFileUri(sourceUri), toAbsolutePath(temporaryPath));
      await files.moveFile(temporaryPath, path);
    } finally {
      await files.deletePath(temporaryPath);
    }
  },

  readFile: async (path, encoding) =>
    fs.readFile(toAbsolutePath(path), encoding),

  // Android rejects a read at the end of the file, and iOS treats a length of
  // zero as the whole file.
  readRange: async (path, byteOffset, byteCount, encoding) => {
    const {size} = await fs.stat(toAbsolutePath(path));
    const length = Math.min(byteCount, size - byteOffset);
    return length > 0
      ? fs.read(toAbsolutePath(path), length, byteOffset, encoding)
      : '';
  },

  writeFile: async (path, data, encoding) => {
    await createParentDirectory(path);
    await fs.writeFile(toAbsolutePath(path), data, encoding);
  },

  appendFile: async (path, data, encoding) => {
    await createParentDirectory(path);
    await fs.appendFile(toAbsolutePath(path), data, encoding);
  },

  moveFile: async (sourcePath, targetPath) => {
    if (!(await hasPath(sourcePath))) {
      throw new Error(`sourcePath does not exist: ${sourcePath}`);
    }
    if (sourcePath === targetPath) {
      return;
    }
    await createParentDirectory(targetPath);
    // iOS refuses to replace an existing target.
    await files.deletePath(targetPath);
    await fs.moveFile(toAbsolutePath(sourcePath), toAbsolutePath(targetPath));
  },

  deletePath: async path => {
    if (await hasPath(path)) {
      await fs.unlink(toAbsolutePath(path));
    }
  },

  getSize: async path =>
    (await hasPath(path)) ? (await fs.stat(toAbsolutePath(path))).size : null,

  listFiles: async directory => {
    if (!(await hasPath(directory))) {
      return [];
    }
    const entries = await fs.readDir(toAbsolutePath(directory));
    return entries
      .filter(entry => entry.isFile())
      .map(entry => `${directory}/${entry.name}`);
  },

  getUri: async path => toFileUri(toAbsolutePath(path)),
};
