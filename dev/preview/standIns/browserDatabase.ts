import type {Database} from '@interfaces/database';
import {usePreviewState} from '../previewState';
import type {WorkerCommand, WorkerReply} from './sqlite.worker';

const OPEN_TIMEOUT_MS = 15_000;

const pendingRequests = new Map<number, (reply: WorkerReply) => void>();
let nextRequestId = 0;
let worker: Worker | undefined;

const startWorker = () => {
  const newWorker = new Worker(new URL('./sqlite.worker.ts', import.meta.url), {
    type: 'module',
  });
  newWorker.onmessage = ({data}: MessageEvent<WorkerReply>) => {
    pendingRequests.get(data.requestId)?.(data);
    pendingRequests.delete(data.requestId);
  };
  return newWorker;
};

const sendCommand = async <Row>(command: WorkerCommand) => {
  const requestId = nextRequestId++;
  const {rows, errorMessage} = await new Promise<WorkerReply>(resolve => {
    pendingRequests.set(requestId, resolve);
    worker ??= startWorker();
    worker.postMessage({...command, requestId});
  });
  if (errorMessage) {
    throw new Error(errorMessage);
  }
  return rows as Row[];
};

const database: Database = {
  query: (sql, params) =>
    sendCommand({type: 'query', statement: {sql, params}}),
  batch: async statements => {
    if (usePreviewState.getState().isDiskFull) {
      throw new Error('SQLITE_FULL: database or disk is full');
    }
    await sendCommand({type: 'batch', statements});
  },
};

export const openBrowserDatabase = async (): Promise<Database> => {
  if (usePreviewState.getState().isDatabaseCorrupt) {
    throw new Error('SQLITE_CORRUPT: database disk image is malformed');
  }
  await new Promise((resolve, reject) => {
    setTimeout(
      reject,
      OPEN_TIMEOUT_MS,
      new Error('The preview is open in another tab'),
    );
    database.query('SELECT 1').then(resolve, reject);
  });
  return database;
};

export const replaceBrowserDatabase = (sourceUrl?: string): Promise<unknown> =>
  sendCommand({type: 'replace', sourceUrl});
