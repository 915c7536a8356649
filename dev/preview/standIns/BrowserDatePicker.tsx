import {useState} from 'react';
import {Button} from '@components/atoms/Button';
import {Sheet} from '@components/organisms/Sheet';
import {isValidDay} from '@domain/calendar/day';
import type {DatePickerProps} from '@interfaces/nativeViews';

export const BrowserDatePicker = ({
  value,
  minimumDay,
  maximumDay,
  onSelect,
  onDismiss,
}: DatePickerProps) => {
  const [day, setDay] = useState(value);
  const isAllowed =
    isValidDay(day) && day >= (minimumDay ?? day) && day <= (maximumDay ?? day);
  return (
    <Sheet title="Choose a date" isOpen onClose={onDismiss}>
      <input
        type="date"
        className="date-input"
        aria-label="Day"
        value={day}
        min={minimumDay}
        max={maximumDay}
        onChange={event => setDay(event.target.value)}
      />
      <Button
        label="Done"
        disabled={!isAllowed}
        onPress={() => onSelect(day)}
      />
    </Sheet>
  );
};
