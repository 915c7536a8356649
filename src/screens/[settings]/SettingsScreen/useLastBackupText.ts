import {strings} from '@constants/languages';
import {toDay} from '@domain/calendar/day';
import {useAppStore} from '@hooks/useAppStore';
import {formatRelativeDay} from '@utils/formatDate';

export const useLastBackupText = (): string =>
  useAppStore(({settings: {lastBackupAt}, today}) =>
    lastBackupAt === null
      ? strings.settings.noBackup
      : strings.settings.lastBackup(
          formatRelativeDay(toDay(lastBackupAt), today),
        ),
  );
