import {existsSync} from 'node:fs';
import * as fs from 'node:fs/promises';
import {dirname, join} from 'node:path';
import {pathToFileURL} from 'node:url';
import type {FileStorage} from '@interfaces/files';

/** Real files under `rootDirectory`, for data that is too large to keep in memory. */
export const createDiskFileStorage = (rootDirectory: string): FileStorage => {
  const resolvePath = (path: string) => join(rootDirectory, path);
  const prepareTarget = async (path: string) => {
    await fs.mkdir(dirname(resolvePath(path)), {recursive: true});
    return resolvePath(path);
  };
  return {
    importFile: async (sourceUri, path) =>
      fs.copyFile(new URL(sourceUri), await prepareTarget(path)),
    readFile: (path, encoding) => fs.readFile(resolvePath(path), encoding),
    readRange: async (path, position, byteCount, encoding) => {
      const file = await fs.open(resolvePath(path));
      const {buffer, bytesRead} = await file
        .read({buffer: Buffer.alloc(byteCount), position})
        .finally(() => file.close());
      return buffer.toString(encoding, 0, bytesRead);
    },
    writeFile: async (path, data, encoding) =>
      fs.writeFile(await prepareTarget(path), data, encoding),
    appendFile: async (path, data, encoding) =>
      fs.appendFile(await prepareTarget(path), data, encoding),
    moveFile: async (sourcePath, targetPath) =>
      fs.rename(resolvePath(sourcePath), await prepareTarget(targetPath)),
    deletePath: path =>
      fs.rm(resolvePath(path), {recursive: true, force: true}),
    getSize: async path =>
      existsSync(resolvePath(path))
        ? (await fs.stat(resolvePath(path))).size
        : null,
    listFiles: async directory => {
      const entries = existsSync(resolvePath(directory))
        ? await fs.readdir(resolvePath(directory), {withFileTypes: true})
        : [];
      return entries
        .filter(entry => entry.isFile())
        .map(({name}) => `${directory}/${name}`);
    },
    getUri: async path => pathToFileURL(resolvePath(path)).href,
  };
};
