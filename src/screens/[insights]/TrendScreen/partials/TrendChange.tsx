import {AppText} from '@components/atoms/AppText';
import {FittedText} from '@components/atoms/FittedText';
import {strings} from '@constants/languages';
import type {Day} from '@domain/calendar/day';
import {roundAmount} from '@domain/money/money';
import {formatShortDay} from '@utils/formatDate';
import type {TrendLine} from '../useTrendLine';

const text = strings.insights.trend;

const describePeriod = (firstDay: Day, lastDay: Day, today: Day) => {
  const firstText = formatShortDay(firstDay, today);
  if (firstDay === lastDay) {
    return text.singleFigure(firstText);
  }
  return lastDay === today
    ? text.since(firstText)
    : text.between(firstText, formatShortDay(lastDay, today));
};

const getHeadline = ({points, formatValue}: TrendLine) => {
  const lastValue = points.at(-1)!.value;
  if (points.length === 1) {
    return {label: formatValue(lastValue), color: 'text'} as const;
  }
  const change = roundAmount(lastValue) - roundAmount(points[0]!.value);
  if (change === 0) {
    return {label: text.noChange, color: 'text'} as const;
  }
  return change > 0
    ? ({label: `+${formatValue(change)}`, color: 'positive'} as const)
    : ({label: `−${formatValue(-change)}`, color: 'negative'} as const);
};

/** `line` must have a point. With only one, it shows that point's value. */
export const TrendChange = ({line, today}: {line: TrendLine; today: Day}) => {
  const {points, currency} = line;
  const {label, color} = getHeadline(line);
  const period = describePeriod(points[0]!.date, points.at(-1)!.date, today);
  return (
    <>
      <FittedText variant="title" color={color}>
        {label}
      </FittedText>
      <AppText variant="caption" color="textMuted">
        {currency ? text.moneyLeft(period) : period}
      </AppText>
    </>
  );
};
