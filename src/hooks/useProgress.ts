import {useRef, useState} from 'react';
import type {ProgressListener} from '@interfaces/progress';

class CancellationError extends Error {}

/** Tracks one long, cancellable task. `runWithProgress` resolves to null on cancel. */
export const useProgress = () => {
  const [percent, setPercent] = useState(0);
  const isCancelledRef = useRef(false);

  const reportProgress: ProgressListener = fraction => {
    if (isCancelledRef.current) {
      throw new CancellationError('The user cancelled the task');
    }
    setPercent(Math.floor(fraction * 100));
  };
  const runWithProgress = async <Result>(
    runTask: (onProgress: ProgressListener) => Promise<Result>,
  ) => {
    isCancelledRef.current = false;
    setPercent(0);
    try {
      return await runTask(reportProgress);
    } catch (error) {
      if (error instanceof CancellationError) {
        return null;
      }
      throw error;
    }
  };
  const cancelTask = () => {
    isCancelledRef.current = true;
  };
  return {percent, runWithProgress, cancelTask};
};
