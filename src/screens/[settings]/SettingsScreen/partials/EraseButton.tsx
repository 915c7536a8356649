import {faTrashCan} from '@fortawesome/free-solid-svg-icons/faTrashCan';
import {useState} from 'react';
import {eraseEverything} from '@actions/backup/eraseEverything';
import {Button} from '@components/atoms/Button';
import {Notice} from '@components/molecules/Notice';
import {ConfirmSheet} from '@components/organisms/ConfirmSheet';
import {strings} from '@constants/languages';
import {useAction} from '@hooks/useAction';
import {useRuntime} from '@hooks/useRuntime';
import {useLastBackupText} from '../useLastBackupText';

const {erase} = strings.settings;

export const EraseButton = () => {
  const runtime = useRuntime();
  const {runAction, isRunning} = useAction();
  const lastBackupText = useLastBackupText();
  const [isOpen, setIsOpen] = useState(false);
  const confirmErase = () => {
    setIsOpen(false);
    runAction(async () => {
      await eraseEverything(runtime);
      return {message: erase.done, detail: erase.doneDetail};
    });
  };
  return (
    <>
      <Button
        label={erase.label}
        icon={faTrashCan}
        variant="danger"
        isBusy={isRunning}
        onPress={() => setIsOpen(true)}
      />
      <ConfirmSheet
        title={erase.title}
        message={erase.message}
        confirmLabel={erase.confirm}
        cancelLabel={erase.cancel}
        isDestructive
        isOpen={isOpen}
        onConfirm={confirmErase}
        onClose={() => setIsOpen(false)}>
        <Notice tone="warning" message={lastBackupText} />
      </ConfirmSheet>
    </>
  );
};
