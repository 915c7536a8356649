import {useState} from 'react';
import {ChipGroup} from '@components/molecules/ChipGroup';
import {strings} from '@constants/languages';
import {findEarliestDay, toMonth, type Month} from '@domain/calendar/day';
import {useAppStore} from '@hooks/useAppStore';
import {formatMonth} from '@utils/formatDate';
import {FilterChip} from './FilterChip';

interface MonthFilterChipProps {
  value: Month | undefined;
  onChange(month: Month | undefined): void;
}

const text = strings.history.filters;
const getYear = (month: Month) => Number(month.slice(0, 4));
const createDescendingRange = (max: number, min: number) =>
  Array.from({length: max - min + 1}, (_, index) => max - index);

/** Offers the months since the first opening, one year at a time. */
export const MonthFilterChip = ({value, onChange}: MonthFilterChipProps) => {
  const {firstMonth, lastMonth} = useAppStore(({accounts, today}) => ({
    firstMonth: toMonth(
      findEarliestDay([today, ...accounts.map(({openingDay}) => openingDay)])!,
    ),
    lastMonth: toMonth(today),
  }));
  const [shownYear, setShownYear] = useState(getYear(lastMonth));
  const years = createDescendingRange(getYear(lastMonth), getYear(firstMonth));
  const months = createDescendingRange(12, 1)
    .map(monthNumber => `${shownYear}-${String(monthNumber).padStart(2, '0')}`)
    .filter(month => month >= firstMonth && month <= lastMonth);
  return (
    <FilterChip
      title={text.month}
      allTitle={text.allMonths}
      options={months.map(month => ({value: month, title: formatMonth(month)}))}
      value={value}
      valueTitle={value && formatMonth(value)}
      onChange={onChange}>
      {years.length > 1 && (
        <ChipGroup
          label={text.year}
          options={years.map(year => ({value: year, label: String(year)}))}
          value={shownYear}
          onChange={setShownYear}
        />
      )}
    </FilterChip>
  );
};
