import {readFile} from 'node:fs/promises';
import {parseArgs} from 'node:util';
import {replayInNode} from '../node/replayInNode';

const replayFile = async (filePath: string) => {
  const scenario = JSON.parse(await readFile(filePath, 'utf8'));
  const {report} = await replayInNode(scenario);
  console.log(JSON.stringify(report));
};

const runCli = async () => {
  const {positionals: filePaths} = parseArgs({allowPositionals: true});
  if (filePaths.length === 0) {
    throw new Error('Usage: npm run -s replay -- FILE...');
  }
  for (const filePath of filePaths) {
    await replayFile(filePath).catch((error: Error) => {
      throw new Error(`${filePath}: ${error.message}`);
    });
  }
};

runCli().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
