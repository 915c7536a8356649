import {readFile} from 'node:fs/promises';
import {parseArgs} from 'node:util';
import {exportJournal} from '@actions/export/exportJournal';
import {replayInNode} from '../node/replayInNode';

const replayFile = async (filePath: string, printsJournal: boolean) => {
  const scenario = JSON.parse(await readFile(filePath, 'utf8'));
  const {runtime, report} = await replayInNode(scenario);
  if (printsJournal) {
    const journalPath = await exportJournal(runtime);
    process.stdout.write(
      await runtime.services.files.readFile(journalPath, 'utf8'),
    );
  } else {
    console.log(JSON.stringify(report));
  }
};

const runCli = async () => {
  const {positionals: filePaths, values: options} = parseArgs({
    allowPositionals: true,
    options: {journal: {type: 'boolean', default: false}},
  });
  if (filePaths.length === 0) {
    throw new Error('Usage: npm run -s replay -- [--journal] FILE...');
  }
  for (const filePath of filePaths) {
    await replayFile(filePath, options.journal).catch((error: Error) => {
      throw new Error(`${filePath}: ${error.message}`);
    });
  }
};

runCli().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
