import {fork} from 'node:child_process';
import {once} from 'node:events';
import type {ReceiptLinkResult} from '@domain/receipts/link';
import {ApiError} from '../errors';
import type {WorkerReply} from './worker';

/**
 * Reads one file in a new process. A thread alone cannot enforce `timeoutMs`:
 * `Worker.terminate` waits for a native canvas call, which can take minutes.
 */
export const runPdfReader = async (
  fileBytes: Uint8Array,
  timeoutMs: number,
): Promise<ReceiptLinkResult> => {
  const reader = fork(require.resolve('./readerProcess'), {
    execArgv: ['--require', require.resolve('tsx/cjs')],
    stdio: ['pipe', 'ignore', 'inherit', 'ipc'],
    timeout: timeoutMs,
    killSignal: 'SIGKILL',
  });
  // A write fails only if the process has ended, which is reported below.
  reader.stdin?.on('error', () => {}).end(fileBytes);

  let reply: WorkerReply | undefined;
  reader.once('message', (message: WorkerReply) => {
    reply = message;
    reader.kill('SIGKILL');
  });
  const [exitCode, signal] = await once(reader, 'exit');

  if (!reply) {
    throw signal === 'SIGKILL'
      ? new ApiError(
          'pdfTooComplex',
          `Reading the PDF exceeded ${timeoutMs} ms or the memory limit.`,
        )
      : new Error(`The PDF reader exited with ${signal ?? exitCode}.`);
  }
  if (reply.status === 'encrypted') {
    throw new ApiError('pdfEncrypted', 'The PDF requires a password.');
  }
  if (reply.status === 'malformed') {
    throw new ApiError('pdfMalformed', 'The PDF is damaged or truncated.');
  }
  return reply;
};
