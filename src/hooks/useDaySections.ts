import {useMemo} from 'react';
import type {Day} from '@domain/calendar/day';
import {groupBy} from '@domain/collections';
import {formatRelativeDay} from '@utils/formatDate';
import {useAppStore} from './useAppStore';

/** Groups `items` into a `GroupedList` section per date, keeping their order. */
export const useDaySections = <Item extends {date: Day}>(
  items: readonly Item[] | undefined,
) => {
  const today = useAppStore(state => state.today);
  return useMemo(
    () =>
      [...groupBy(items ?? [], item => item.date)].map(([day, data]) => ({
        key: day,
        title: formatRelativeDay(day, today),
        data,
      })),
    [items, today],
  );
};
