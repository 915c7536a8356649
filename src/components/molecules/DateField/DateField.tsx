import {faCalendar} from '@fortawesome/free-solid-svg-icons/faCalendar';
import {useState} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import {strings} from '@constants/languages';
import {addDays, type Day} from '@domain/calendar/day';
import {MAX_FUTURE_DAYS} from '@domain/limits';
import {useAppStore} from '@hooks/useAppStore';
import {useRuntime} from '@hooks/useRuntime';
import type {FieldBinding} from '@interfaces/formField';
import {formatDay, getRelativeDayName} from '@utils/formatDate';
import {SelectBox} from '../SelectBox';

interface DateFieldProps<
  Values extends FieldValues,
  Output,
> extends FieldBinding<Values, Output, Day> {
  label?: string;
  hint?: string;
  minimumDay?: Day;
  /** Defaults to the latest date that an entry may have. */
  maximumDay?: Day;
}

export const DateField = <Values extends FieldValues, Output>({
  control,
  name,
  label = strings.common.fields.date,
  hint,
  minimumDay,
  maximumDay,
}: DateFieldProps<Values, Output>) => {
  const {DatePicker} = useRuntime().services.views;
  const today = useAppStore(state => state.today);
  const {field, fieldState} = useController({control, name});
  const [isOpen, setIsOpen] = useState(false);
  const dayText = formatDay(field.value, today);
  const dayName = getRelativeDayName(field.value, today);
  return (
    <>
      <SelectBox
        label={label}
        valueText={dayName ? `${dayName}, ${dayText}` : dayText}
        icon={faCalendar}
        hint={hint}
        errorMessage={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          value={field.value}
          minimumDay={minimumDay}
          maximumDay={maximumDay ?? addDays(today, MAX_FUTURE_DAYS)}
          onSelect={day => {
            setIsOpen(false);
            field.onChange(day);
          }}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
};
