import '../support/nativeModules';
import {files} from '@device/files';
import {
  containerDirectory,
  writeExternalFile,
} from '../support/fileSystemModule';

const writeText = (path, text) => files.writeFile(path, text, 'utf8');
const readText = path => files.readFile(path, 'utf8');

it('creates missing parent directories', async () => {
  await writeText('receipts/2027/a.txt', 'Ćevapi €');

  expect(await readText('receipts/2027/a.txt')).toBe('Ćevapi €');
});

it('appends to a file that does not exist yet', async () => {
  await files.appendFile('cache/export/a.csv', 'one,', 'utf8');
  await files.appendFile('cache/export/a.csv', 'two', 'utf8');

  expect(await readText('cache/export/a.csv')).toBe('one,two');
});

it.each([
  ['receipts/a b.jpg', 'Documents/storage/receipts/a%20b.jpg'],
  ['cache/card.png', 'Caches/cache/card.png'],
])('stores %s at %s', async (path, expected) => {
  expect(await files.getUri(path)).toBe(
    `file://${containerDirectory}/${expected}`,
  );
});

it.each(['../ledger.db', 'receipts/../../a', '/a'])(
  'refuses the path %s',
  async path => {
    await expect(writeText(path, '')).rejects.toThrow(
      'inside the file storage',
    );
  },
);

describe('importFile', () => {
  it('decodes a percent-encoded file URI', async () => {
    const sourcePath = writeExternalFile('Inbox/Račun 50%.pdf', 'pdf');
    await files.importFile(`file://${encodeURI(sourcePath)}`, 'a.pdf');

    expect(await readText('a.pdf')).toBe('pdf');
  });

  it('passes a content URI on undecoded', async () => {
    writeExternalFile('mail/raw%3A1', 'pdf');
    await files.importFile('content://mail/raw%3A1', 'a.pdf');

    expect(await readText('a.pdf')).toBe('pdf');
  });

  it('replaces an existing file', async () => {
    await writeText('a.pdf', 'old');
    await files.importFile(writeExternalFile('b.pdf', 'new'), 'a.pdf');

    expect(await readText('a.pdf')).toBe('new');
  });

  it('keeps the existing file when the source is unreadable', async () => {
    await writeText('a.pdf', 'old');

    await expect(
      files.importFile('content://revoked', 'a.pdf'),
    ).rejects.toThrow('ENOENT');
    expect(await readText('a.pdf')).toBe('old');
  });
});

describe('moveFile', () => {
  it('keeps the target when the source is missing', async () => {
    await writeText('b', 'old');

    await expect(files.moveFile('a', 'b')).rejects.toThrow('does not exist');
    expect(await readText('b')).toBe('old');
  });

  it('keeps a file that is moved onto itself', async () => {
    await writeText('a', 'text');
    await files.moveFile('a', 'a');

    expect(await readText('a')).toBe('text');
  });
});

it.each([
  [1, 2, 'bc'],
  [3, 9, 'de'],
  [5, 1, ''],
  [0, 0, ''],
])('reads offset %i, length %i as %p', async (offset, length, expected) => {
  await writeText('a', 'abcde');

  expect(await files.readRange('a', offset, length, 'utf8')).toBe(expected);
});

it('lists files but not subdirectories', async () => {
  await writeText('receipts/a', '');
  await writeText('receipts/nested/b', '');

  expect(await files.listFiles('receipts')).toEqual(['receipts/a']);
});

it('lists a missing directory as empty', async () => {
  expect(await files.listFiles('missing')).toEqual([]);
});

it('reports the size in bytes', async () => {
  await writeText('a', '€');

  expect(await files.getSize('a')).toBe(3);
});

it('deletes a directory tree', async () => {
  await writeText('receipts/nested/a', 'text');
  await files.deletePath('receipts');

  expect(await files.getSize('receipts/nested/a')).toBeNull();
});

it('ignores the deletion of a missing path', async () => {
  await expect(files.deletePath('missing')).resolves.toBeUndefined();
});
