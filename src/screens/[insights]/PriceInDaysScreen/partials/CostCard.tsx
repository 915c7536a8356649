import {AppText} from '@components/atoms/AppText';
import {FittedText} from '@components/atoms/FittedText';
import {FigureCard} from '@components/molecules/FigureCard';
import {strings} from '@constants/languages';
import {formatNumber} from '@domain/money/formatMoney';
import type {DecimalMark} from '@domain/money/parseAmount';
import {useLens} from '@hooks/useLens';
import {formatDecimalDays, formatDuration} from '@utils/formatDays';

interface CostCardProps {
  homeAmount: number;
  burnPerDay: number;
}

const text = strings.insights.priceInDays;

const formatHours = (dayCount: number, decimalMark: DecimalMark) => {
  const hourCount = dayCount * 24;
  return hourCount < 10
    ? formatDuration(dayCount, decimalMark)
    : text.hours(formatNumber(hourCount, 0, decimalMark));
};

/** Shows a price in days and hours; without a price, what one day costs. */
export const CostCard = ({homeAmount, burnPerDay}: CostCardProps) => {
  const {decimalMark, formatAmount, toHomeMoney} = useLens();
  const burnText = formatAmount(toHomeMoney(burnPerDay));
  const dayCount = homeAmount / burnPerDay;
  const hasPrice = homeAmount > 0;
  return (
    <FigureCard label={hasPrice ? text.cost : text.dayCost} aria-live="polite">
      <FittedText variant="hero" color="accent">
        {hasPrice ? formatDecimalDays(dayCount, decimalMark) : burnText}
      </FittedText>
      {hasPrice && (
        <AppText variant="strong" color="onBrand">
          {text.atBurn(formatHours(dayCount, decimalMark), burnText)}
        </AppText>
      )}
    </FigureCard>
  );
};
