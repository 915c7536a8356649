import {format} from 'date-fns/format';
import {AppText} from '@components/atoms/AppText';
import {FigureCard} from '@components/molecules/FigureCard';
import {strings} from '@constants/languages';
import {countDaysBetween, toDay, type Day} from '@domain/calendar/day';
import {useAppStore} from '@hooks/useAppStore';
import {formatDay, formatRelativeDay} from '@utils/formatDate';

const {backup, common} = strings;

const describeLastBackup = (lastBackupAt: number | null, today: Day) => {
  if (lastBackupAt === null) {
    return {headline: backup.never, caption: backup.neverHint};
  }
  const day = toDay(lastBackupAt);
  const dayCount = countDaysBetween(day, today);
  return {
    headline:
      dayCount > 1 ? common.daysAgo(dayCount) : formatRelativeDay(day, today),
    caption: backup.madeAt(
      formatDay(day, today),
      format(lastBackupAt, 'HH:mm'),
    ),
  };
};

export const LastBackupCard = () => {
  const {headline, caption} = useAppStore(({settings, today}) =>
    describeLastBackup(settings.lastBackupAt, today),
  );
  return (
    <FigureCard label={backup.lastBackup}>
      <AppText variant="display" color="accent">
        {headline}
      </AppText>
      <AppText variant="caption" color="onBrandMuted">
        {caption}
      </AppText>
    </FigureCard>
  );
};
