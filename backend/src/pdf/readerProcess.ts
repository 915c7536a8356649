// Reads the file from stdin in a worker thread, while this thread limits memory.
import {buffer} from 'node:stream/consumers';
import {Worker} from 'node:worker_threads';

// V8's heap limit covers neither decompressed streams nor canvases.
const MAX_RSS_BYTES = 768 * 1024 * 1024;
const MEMORY_CHECK_INTERVAL_MS = 20;

// `process.exit` would wait for the worker's native call to return.
const killProcess = () => process.kill(process.pid, 'SIGKILL');

process.once('disconnect', killProcess);

setInterval(() => {
  if (process.memoryUsage.rss() > MAX_RSS_BYTES) {
    killProcess();
  }
}, MEMORY_CHECK_INTERVAL_MS).unref();

buffer(process.stdin).then(workerData => {
  const worker = new Worker(require.resolve('./worker'), {workerData});
  worker.once('message', reply => process.send?.(reply));
});
