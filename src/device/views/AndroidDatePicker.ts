import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';
import {toDay} from '@domain/calendar/day';
import type {DatePickerProps} from '@interfaces/nativeViews';
import {toPickerDates} from './toPickerDates';

export const AndroidDatePicker = ({
  onSelect,
  onDismiss,
  ...days
}: DatePickerProps) => {
  // Opening again on a later render would reset the user's selection.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...toPickerDates(days),
      mode: 'date',
      onValueChange: (_event, date) => onSelect(toDay(date)),
      onDismiss,
      onError: () => onDismiss(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
};
