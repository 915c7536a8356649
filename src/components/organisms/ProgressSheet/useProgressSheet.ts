import {useRef, useState} from 'react';
import {useProgress} from '@hooks/useProgress';

/**
 * `runInSheet` resolves once the sheet is hidden, to null on cancel. On iOS, a
 * sheet that closes beneath the share sheet stays presented and blocks touches.
 */
export const useProgressSheet = () => {
  const {percent, runWithProgress, cancelTask} = useProgress();
  const [isOpen, setIsOpen] = useState(false);
  const resolveHiddenRef = useRef<() => void>(undefined);

  const runInSheet: typeof runWithProgress = async runTask => {
    setIsOpen(true);
    const result = await runWithProgress(runTask).finally(() =>
      setIsOpen(false),
    );
    await new Promise<void>(resolve => {
      resolveHiddenRef.current = resolve;
    });
    return result;
  };

  return {
    runInSheet,
    sheetProps: {
      percent,
      isOpen,
      onClose: cancelTask,
      onHidden: () => resolveHiddenRef.current?.(),
    },
  };
};
