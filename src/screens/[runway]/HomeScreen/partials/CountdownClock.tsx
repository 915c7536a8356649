import {AppText} from '@components/atoms/AppText';
import {getRemainingDays, type Countdown} from '@domain/runway/countdown';
import {useNow} from '@hooks/useNow';

const SECONDS_PER_DAY = 86_400;

/** Formats as days:hh:mm:ss. */
const formatClock = (dayCount: number) => {
  const secondCount = Math.floor(dayCount * SECONDS_PER_DAY);
  const timeText = new Date((secondCount % SECONDS_PER_DAY) * 1000)
    .toISOString()
    .slice(11, 19);
  return `${Math.floor(secondCount / SECONDS_PER_DAY)}:${timeText}`;
};

/** Hidden from screen readers, which get the same figure from the headline. */
export const CountdownClock = ({countdown}: {countdown: Countdown}) => (
  <AppText
    aria-hidden
    testID="countdown-clock"
    variant="heading"
    color="onBrand"
    isTabular>
    {formatClock(getRemainingDays(countdown, useNow(1000)))}
  </AppText>
);
