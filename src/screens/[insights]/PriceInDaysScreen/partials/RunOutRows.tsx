import {faHourglassHalf} from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import {faTag} from '@fortawesome/free-solid-svg-icons/faTag';
import {AppText} from '@components/atoms/AppText';
import {ListRow} from '@components/molecules/ListRow';
import {RowGroup} from '@components/molecules/RowGroup';
import type {TintedIcon} from '@constants/icons/tintedIcon';
import {strings} from '@constants/languages';
import {toDay} from '@domain/calendar/day';
import {
  getRemainingDays,
  getRunOutTime,
  type Countdown,
} from '@domain/runway/countdown';
import {applyPurchase} from '@domain/runway/purchase';
import {useNow} from '@hooks/useNow';
import {useRuntime} from '@hooks/useRuntime';
import {formatDay} from '@utils/formatDate';
import {formatRunwayDays} from '@utils/formatDays';

interface RunOutRowProps extends TintedIcon {
  title: string;
  countdown: Countdown;
  now: number;
}

const text = strings.insights.priceInDays;
const TICK_INTERVAL_MS = 10_000;

const describeRunOut = (countdown: Countdown, now: number) => {
  const runOutTime = getRunOutTime(countdown);
  if (runOutTime === null) {
    return text.overCentury;
  }
  return getRemainingDays(countdown, now) > 0
    ? text.lastsUntil(formatDay(toDay(runOutTime), toDay(now)))
    : text.nothingLeft;
};

const RunOutRow = ({countdown, now, ...rowProps}: RunOutRowProps) => {
  const {decimalMark} = useRuntime().services;
  return (
    <ListRow
      {...rowProps}
      subtitle={describeRunOut(countdown, now)}
      trailing={
        <AppText variant="strong" isTabular>
          {formatRunwayDays(getRemainingDays(countdown, now), decimalMark)}
        </AppText>
      }
    />
  );
};

interface RunOutRowsProps {
  countdown: Countdown;
  homeAmount: number;
}

export const RunOutRows = ({countdown, homeAmount}: RunOutRowsProps) => {
  const now = useNow(TICK_INTERVAL_MS);
  return (
    <RowGroup>
      <RunOutRow
        icon={faHourglassHalf}
        tint="green"
        title={text.before}
        countdown={countdown}
        now={now}
      />
      <RunOutRow
        icon={faTag}
        tint="violet"
        title={text.after}
        countdown={applyPurchase(countdown, homeAmount)}
        now={now}
      />
    </RowGroup>
  );
};
