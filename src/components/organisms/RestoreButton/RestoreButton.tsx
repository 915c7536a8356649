import {Button} from '@components/atoms/Button';
import {Notice} from '@components/molecules/Notice';
import {TaskProgress} from '@components/molecules/TaskProgress';
import {strings} from '@constants/languages';
import {useAppStore} from '@hooks/useAppStore';
import {describeError} from '@utils/describeError';
import {Sheet} from '../Sheet';
import {RestoreConfirmation} from './RestoreConfirmation';
import {useRestoreFlow} from './useRestoreFlow';

const TITLES = {
  confirming: strings.backup.restoreTitle,
  restoring: strings.backup.restoring,
  refused: strings.backup.refusedTitle,
};

/** Picks a backup, confirms and restores it. The app then reopens on Home. */
export const RestoreButton = () => {
  const today = useAppStore(state => state.today);
  const {
    step,
    isOpen,
    isRunning,
    percent,
    pickBackup,
    confirmRestore,
    closeSheet,
  } = useRestoreFlow();
  return (
    <>
      <Button
        label={strings.backup.restore}
        variant="text"
        isBusy={isRunning}
        onPress={pickBackup}
      />
      <Sheet
        title={TITLES[step?.name ?? 'confirming']}
        isOpen={isOpen}
        onClose={closeSheet}>
        {step?.name === 'confirming' && (
          <RestoreConfirmation
            backup={step.backup}
            isDisabled={!isOpen}
            onConfirm={() => confirmRestore(step.backup)}
            onCancel={closeSheet}
          />
        )}
        {step?.name === 'restoring' && (
          <TaskProgress
            label={TITLES.restoring}
            percent={percent}
            onCancel={closeSheet}
          />
        )}
        {step?.name === 'refused' && (
          <>
            <Notice tone="error" message={describeError(step.error, today)} />
            <Button
              label={strings.backup.chooseAnother}
              isBusy={isRunning}
              disabled={!isOpen}
              onPress={pickBackup}
            />
          </>
        )}
      </Sheet>
    </>
  );
};
