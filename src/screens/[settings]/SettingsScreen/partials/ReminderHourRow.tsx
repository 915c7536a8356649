import {faClock} from '@fortawesome/free-solid-svg-icons/faClock';
import {useState} from 'react';
import {ChipGroup} from '@components/molecules/ChipGroup';
import {ListRow} from '@components/molecules/ListRow';
import {Sheet} from '@components/organisms/Sheet';
import {strings} from '@constants/languages';
import {useSettings} from '../useSettings';

const text = strings.settings;
const HOUR_OPTIONS = Array.from({length: 24}, (_, hour) => ({
  value: hour,
  label: text.hour(hour),
}));

export const ReminderHourRow = () => {
  const {settings, saveSettings} = useSettings();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={faClock}
        tint="blue"
        title={text.reminderHour}
        subtitle={text.hour(settings.reminderHour)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        title={text.reminderHour}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}>
        <ChipGroup
          label={text.reminderHour}
          options={HOUR_OPTIONS}
          value={settings.reminderHour}
          onChange={reminderHour => {
            setIsOpen(false);
            saveSettings({reminderHour});
          }}
        />
      </Sheet>
    </>
  );
};
