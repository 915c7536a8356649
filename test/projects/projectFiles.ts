import fs from 'node:fs';
import path from 'node:path';
import {XMLParser} from 'fast-xml-parser';
import {parse as parsePlist} from 'plist';

export const ANDROID_MAIN = 'android/app/src/main';

// Build tools create these inside ios/ and android/.
const GENERATED_PATH = /(^|\/)(Pods|build|DerivedData)\//;

export const toAbsolutePath = relativePath =>
  path.resolve(__dirname, '../..', relativePath);

export const readText = relativePath =>
  fs.readFileSync(toAbsolutePath(relativePath), 'utf8');

export const findFiles = (directory, pattern) =>
  fs
    .readdirSync(toAbsolutePath(directory), {recursive: true})
    .filter(file => pattern.test(file) && !GENERATED_PATH.test(file))
    .map(file => `${directory}/${file}`)
    .sort();

export const readPlist = relativePath => parsePlist(readText(relativePath));

/** Every element becomes an array; attributes lose their namespace prefix. */
export const readXml = relativePath =>
  new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  }).parse(readText(relativePath));
