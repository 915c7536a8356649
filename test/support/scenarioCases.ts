import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

const SCENARIO_DIRECTORY = path.join(__dirname, '../scenarios');

export const readScenario = relativePath =>
  JSON.parse(readFileSync(path.join(SCENARIO_DIRECTORY, relativePath), 'utf8'));

export const SCENARIO_PATHS = readdirSync(SCENARIO_DIRECTORY, {
  recursive: true,
}).filter(name => name.endsWith('.json'));
