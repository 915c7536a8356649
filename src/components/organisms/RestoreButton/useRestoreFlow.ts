import {useState} from 'react';
import type {BackupFile} from '@actions/backup/readBackup';
import {
  discardImportedBackup,
  importBackup,
  restoreBackup,
} from '@actions/backup/restoreBackup';
import {strings} from '@constants/languages';
import {BackupError} from '@domain/backup/BackupError';
import {getRowCount} from '@domain/backup/format';
import {useAction} from '@hooks/useAction';
import {useProgress} from '@hooks/useProgress';
import {useRuntime} from '@hooks/useRuntime';

type RestoreStep =
  | {name: 'confirming'; backup: BackupFile}
  | {name: 'restoring'}
  | {name: 'refused'; error: unknown};

export const describeBackup = ({header}: BackupFile): string =>
  strings.backup.summary(
    getRowCount(header, 'accounts'),
    getRowCount(header, 'transactions'),
    getRowCount(header, 'receipts'),
  );

/** Every step shares one sheet, because iOS cannot open a modal while another closes. */
export const useRestoreFlow = () => {
  const runtime = useRuntime();
  const {runAction, isRunning} = useAction();
  const {percent, runWithProgress, cancelTask} = useProgress();
  const [step, setStep] = useState<RestoreStep | null>(null);
  const [isOpen, setIsOpen] = useState(false);

  const showStep = (nextStep: RestoreStep) => {
    setStep(nextStep);
    setIsOpen(true);
  };
  const showRefusal = (error: unknown) => {
    // By then this component is unmounted, so the error goes to a toast.
    if (error instanceof BackupError && error.code === 'unfinished') {
      throw error;
    }
    showStep({name: 'refused', error});
  };

  const pickBackup = () =>
    runAction(async () => {
      const file = await runtime.services.filePicker.pickDocument('any');
      if (file) {
        showStep({
          name: 'confirming',
          backup: await importBackup(runtime, file.uri),
        });
      }
    }, showRefusal);

  const runRestore = async (backup: BackupFile) => {
    showStep({name: 'restoring'});
    const feedback = await runWithProgress(async onProgress => {
      await restoreBackup(runtime, backup, onProgress);
      return {message: strings.backup.restored, detail: describeBackup(backup)};
    });
    setIsOpen(false);
    return feedback ?? undefined;
  };
  const confirmRestore = (backup: BackupFile) =>
    runAction(() => runRestore(backup).catch(showRefusal));

  const closeSheet = () => {
    if (step?.name === 'restoring') {
      cancelTask();
    } else {
      setIsOpen(false);
      discardImportedBackup(runtime);
    }
  };

  return {
    step,
    isOpen,
    isRunning,
    percent,
    pickBackup,
    confirmRestore,
    closeSheet,
  };
};
