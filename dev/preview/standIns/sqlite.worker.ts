import initSqlite from '@sqlite.org/sqlite-wasm';
import type {SqlStatement} from '@interfaces/database';

export type WorkerCommand =
  | {type: 'query'; statement: SqlStatement}
  | {type: 'batch'; statements: SqlStatement[]}
  /** Deletes the database, and imports the file at `sourceUrl` if given. */
  | {type: 'replace'; sourceUrl?: string};

export interface WorkerReply {
  requestId: number;
  rows?: unknown[];
  errorMessage?: string;
}

const FILE_NAME = '/daysworth.db';

// At start-up, SQLite warns that a file system which is not used here is unavailable.
Object.assign(globalThis, {sqlite3ApiConfig: {warn: console.debug}});

// The file pool is exclusive, so the lock is held until this worker ends.
const acquireFileLock = () =>
  new Promise<void>(resolve => {
    navigator.locks.request(FILE_NAME, () => {
      resolve();
      return new Promise(() => {});
    });
  });

const createCommandRunner = async () => {
  const [sqlite] = await Promise.all([initSqlite(), acquireFileLock()]);
  const pool = await sqlite.installOpfsSAHPoolVfs({});
  const openConnection = () =>
    new pool.OpfsSAHPoolDb(FILE_NAME).exec(
      'PRAGMA foreign_keys = ON; PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL',
    );
  let connection = openConnection();
  const runStatement = ({sql, params}: SqlStatement) =>
    connection.selectObjects(sql, params?.length ? params : undefined);

  return async (command: WorkerCommand) => {
    if (command.type === 'query') {
      return runStatement(command.statement);
    }
    if (command.type === 'batch') {
      connection.transaction(() => command.statements.forEach(runStatement));
    } else {
      connection.close();
      pool.getFileNames().forEach(name => pool.unlink(name));
      if (command.sourceUrl) {
        const response = await fetch(command.sourceUrl);
        await pool.importDb(FILE_NAME, await response.arrayBuffer());
      }
      connection = openConnection();
    }
    return [];
  };
};

const commandRunner = createCommandRunner();

self.onmessage = async ({
  data,
}: MessageEvent<WorkerCommand & {requestId: number}>) => {
  const reply: WorkerReply = {requestId: data.requestId};
  try {
    const runCommand = await commandRunner;
    reply.rows = await runCommand(data);
  } catch (error) {
    reply.errorMessage = String(error);
  }
  self.postMessage(reply);
};
