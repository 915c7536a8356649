import {ChipGroup} from '@components/molecules/ChipGroup';
import {strings} from '@constants/languages';
import {PERIODS, type Period} from '@domain/prices/period';

const text = strings.products;
const PERIOD_OPTIONS = PERIODS.map(value => ({
  value,
  label: text.periods[value],
}));

interface PeriodChipsProps {
  value: Period;
  onChange(period: Period): void;
}

export const PeriodChips = (props: PeriodChipsProps) => (
  <ChipGroup label={text.period} options={PERIOD_OPTIONS} {...props} />
);
