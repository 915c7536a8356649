import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

export const containerDirectory = fs.mkdtempSync(
  path.join(os.tmpdir(), 'daysworth-'),
);

afterEach(() => fs.rmSync(containerDirectory, {recursive: true, force: true}));

/** Writes a file as another app or library would, and returns its path. */
export const writeExternalFile = (relativePath, text) => {
  const filePath = path.join(containerDirectory, relativePath);
  fs.mkdirSync(path.dirname(filePath), {recursive: true});
  fs.writeFileSync(filePath, text);
  return filePath;
};

// `content://mail/1` stands for the external file `mail/1`.
const resolveContentUri = source =>
  source.replace('content:/', containerDirectory);

/** react-native-fs's native side, with the stricter platform's rule per call. */
export const fileSystemModule = {
  getConstants: () => ({
    CachesDirectoryPath: `${containerDirectory}/Caches`,
    DocumentDirectoryPath: `${containerDirectory}/Documents`,
    FileTypeDirectory: 'directory',
    FileTypeRegular: 'file',
  }),
  exists: async target => fs.existsSync(target),
  mkdir: async target => fs.mkdirSync(target, {recursive: true}),
  stat: async target => fs.statSync(target),
  unlink: async target => fs.rmSync(target, {recursive: true}),
  readFile: async target => fs.readFileSync(target, 'base64'),
  writeFile: async (target, data) => fs.writeFileSync(target, data, 'base64'),
  appendFile: async (target, data) => fs.appendFileSync(target, data, 'base64'),
  copyFile: async (source, target) =>
    fs.copyFileSync(
      resolveContentUri(source),
      target,
      fs.constants.COPYFILE_EXCL,
    ),
  moveFile: async (source, target) => {
    if (fs.existsSync(target)) {
      throw new Error(`target exists: ${target}`);
    }
    fs.renameSync(source, target);
  },
  read: async (target, length, position) => {
    const content = fs.readFileSync(target);
    if (position >= content.length) {
      throw new Error(`position ${position} is past the end of ${target}`);
    }
    const end = length === 0 ? content.length : position + length;
    return content.toString('base64', position, end);
  },
  readDir: async target =>
    fs.readdirSync(target, {withFileTypes: true}).map(entry => ({
      name: entry.name,
      type: entry.isFile() ? 'file' : 'directory',
    })),
};
