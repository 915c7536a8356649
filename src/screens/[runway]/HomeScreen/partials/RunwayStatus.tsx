import {AppText} from '@components/atoms/AppText';
import {SplitRow} from '@components/atoms/SplitRow';
import {strings} from '@constants/languages';
import {toDay} from '@domain/calendar/day';
import {
  getRemainingDays,
  getRunOutTime,
  type CurrentRunway,
} from '@domain/runway/countdown';
import {useLens} from '@hooks/useLens';
import {formatShortDay} from '@utils/formatDate';
import {CountdownClock} from './CountdownClock';

const text = strings.home;

const getReasonForNoClock = (
  {estimate: countdown, startDay}: CurrentRunway,
  now: number,
) => {
  if (!countdown) {
    return startDay === null
      ? strings.runwayDetail.noAccounts.message
      : text.noHistory;
  }
  if (countdown.dayCount === Infinity) {
    return text.infinite;
  }
  if (countdown.dayCount === 0) {
    return text.nothingLeft;
  }
  return getRemainingDays(countdown, now) === 0 ? text.ranOut : null;
};

/** Shows the clock, run-out date and burn, or why there is nothing to count down. */
export const RunwayStatus = ({now}: {now: number}) => {
  const {context, formatAmount, toHomeMoney} = useLens();
  const countdown = context.runway.estimate;
  const reason = getReasonForNoClock(context.runway, now);
  if (!countdown || reason) {
    return <AppText color="onBrandMuted">{reason}</AppText>;
  }
  const runOutTime = getRunOutTime(countdown);
  return (
    <SplitRow>
      <CountdownClock countdown={countdown} />
      <AppText variant="caption" color="onBrandMuted">
        {runOutTime !== null &&
          `${text.until(formatShortDay(toDay(runOutTime), toDay(now)))} · `}
        {text.perDay(formatAmount(toHomeMoney(countdown.burnPerDay)))}
      </AppText>
    </SplitRow>
  );
};
