import {mkdirSync, readdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {SCHEMA_VERSION} from '@db/creation/migrations';
import {FORMAT_VERSION} from '@domain/backup/format';

const FIXTURE_DIRECTORY = path.join(__dirname, 'fixtures');

export const CURRENT_FIXTURE_NAME = `schema-${SCHEMA_VERSION}-backup-${FORMAT_VERSION}`;

export const listFixtureNames = () =>
  readdirSync(FIXTURE_DIRECTORY).filter(name => name.startsWith('schema-'));

export const readFixture = name => {
  const directory = path.join(FIXTURE_DIRECTORY, name);
  const readFile = (filePath, encoding?) =>
    readFileSync(path.join(directory, filePath), encoding);
  const {now, report} = JSON.parse(readFile('expected.json', 'utf8'));
  const filePaths = readdirSync(path.join(directory, 'receipts')).map(
    fileName => `receipts/${fileName}`,
  );
  const snapshot = {
    now,
    databaseBytes: readFile('daysworth.db'),
    preferences: JSON.parse(readFile('preferences.json', 'utf8')),
    files: Object.fromEntries(
      filePaths.map(filePath => [filePath, readFile(filePath, 'base64')]),
    ),
  };
  return {snapshot, backupText: readFile('backup.jsonl', 'utf8'), report};
};

/** Throws if the fixture exists, because a released format never changes. */
export const writeFixture = (name, {snapshot, backupText, report}) => {
  const directory = path.join(FIXTURE_DIRECTORY, name);
  const writeFile = (filePath, data, encoding?) =>
    writeFileSync(path.join(directory, filePath), data, encoding);
  const writeJson = (filePath, value) =>
    writeFile(filePath, `${JSON.stringify(value, null, 2)}\n`);
  mkdirSync(directory);
  mkdirSync(path.join(directory, 'receipts'));
  writeFile('daysworth.db', snapshot.databaseBytes);
  writeFile('backup.jsonl', backupText);
  writeJson('preferences.json', snapshot.preferences);
  writeJson('expected.json', {now: snapshot.now, report});
  for (const [filePath, data] of Object.entries(snapshot.files)) {
    writeFile(filePath, data, 'base64');
  }
};
