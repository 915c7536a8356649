import DateTimePicker from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {Modal, Pressable, StyleSheet, View} from 'react-native';
import {Button, useTheme} from 'react-native-paper';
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
    <Modal transparent animationType="fade" onRequestClose={onDismiss}>
      <View
        style={[styles.backdrop, {backgroundColor: colors.backdrop}]}
        onAccessibilityEscape={onDismiss}>
        <Pressable
          accessible={false}
          style={StyleSheet.absoluteFill}
          onPress={onDismiss}
        />
        <View style={[styles.dialog, {backgroundColor: colors.surface}]}>
          <DateTimePicker
            {...toPickerDates({...days, value: selectedDay})}
            mode="date"
            display="inline"
            accentColor={colors.primary}
            themeVariant={dark ? 'dark' : 'light'}
            onValueChange={(_event, date) => setSelectedDay(toDay(date))}
          />
          <View style={styles.buttons}>
            <Button contentStyle={styles.button} onPress={onDismiss}>
              {strings.common.cancel}
            </Button>
            <Button
              mode="contained"
              contentStyle={styles.button}
              onPress={() => onSelect(selectedDay)}>
              {strings.device.confirmDate}
            </Button>
          </View>
        </View>
      </View>
    </Modal>
  );
};

const styles = StyleSheet.create({
  backdrop: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  dialog: {maxWidth: '100%', borderRadius: 20, paddingTop: 8},
  buttons: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: 8,
    padding: 16,
  },
  button: {minHeight: 44},
});
