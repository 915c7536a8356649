import {faBoxArchive} from '@fortawesome/free-solid-svg-icons/faBoxArchive';
import type {BackupFile} from '@actions/backup/readBackup';
import {Button} from '@components/atoms/Button';
import {ListRow} from '@components/molecules/ListRow';
import {Notice} from '@components/molecules/Notice';
import {strings} from '@constants/languages';
import {toDay} from '@domain/calendar/day';
import {useAppStore} from '@hooks/useAppStore';
import {formatDay} from '@utils/formatDate';
import {describeBackup} from './useRestoreFlow';

interface RestoreConfirmationProps {
  backup: BackupFile;
  isDisabled: boolean;
  onConfirm(): void;
  onCancel(): void;
}

export const RestoreConfirmation = ({
  backup,
  isDisabled,
  onConfirm,
  onCancel,
}: RestoreConfirmationProps) => {
  const today = useAppStore(state => state.today);
  const hasData = useAppStore(({accounts}) => accounts.length > 0);
  return (
    <>
      <ListRow
        icon={faBoxArchive}
        tint="green"
        title={strings.backup.summaryTitle(
          formatDay(toDay(backup.header.createdAt), today),
        )}
        subtitle={describeBackup(backup)}
      />
      {hasData && (
        <Notice tone="warning" message={strings.backup.replaceWarning} />
      )}
      <Button
        label={
          hasData
            ? strings.backup.confirmReplace
            : strings.backup.confirmRestore
        }
        variant={hasData ? 'danger' : 'primary'}
        disabled={isDisabled}
        onPress={onConfirm}
      />
      <Button label={strings.common.cancel} variant="text" onPress={onCancel} />
    </>
  );
};
