import DateTimePicker from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {Button} from '@components/atoms/Button';
import {Sheet} from '@components/organisms/Sheet';
import {strings} from '@constants/languages';
import {toDay} from '@domain/calendar/day';
import type {DatePickerProps} from '@interfaces/nativeViews';
import {toPickerDates} from './toPickerDates';

export const IosDatePicker = ({
  onSelect,
  onDismiss,
  ...days
}: DatePickerProps) => {
  const {colors, dark} = useTheme();
  // The month and year wheels also change the value, so it needs confirming.
  const [selectedDay, setSelectedDay] = useState(days.value);

  return (
    <Sheet isOpen title={strings.common.fields.date} onClose={onDismiss}>
      <DateTimePicker
        {...toPickerDates({...days, value: selectedDay})}
        mode="date"
        display="inline"
        accentColor={colors.primary}
        themeVariant={dark ? 'dark' : 'light'}
        style={styles.calendar}
        onValueChange={(_event, date) => setSelectedDay(toDay(date))}
      />
      <Button
        label={strings.device.confirmDate}
        onPress={() => onSelect(selectedDay)}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  calendar: {alignSelf: 'center', maxWidth: '100%'},
});
