import {getEndOfDay, toLocalDate} from '@domain/calendar/day';
import type {DatePickerProps} from '@interfaces/nativeViews';

const NOON = 12;

/** The native pickers compare instants, so the bounds cover whole days. */
export const toPickerDates = ({
  value,
  minimumDay,
  maximumDay,
}: Pick<DatePickerProps, 'value' | 'minimumDay' | 'maximumDay'>) => ({
  value: toLocalDate(value, NOON),
  minimumDate: minimumDay ? toLocalDate(minimumDay) : undefined,
  maximumDate: maximumDay ? new Date(getEndOfDay(maximumDay) - 1) : undefined,
});
