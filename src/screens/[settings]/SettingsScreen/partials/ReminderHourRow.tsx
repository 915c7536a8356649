import {faClock} from '@fortawesome/free-solid-svg-icons/faClock';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Chip} from '@components/atoms/Chip';
import {ListRow} from '@components/molecules/ListRow';
import {Sheet} from '@components/organisms/Sheet';
import {strings} from '@constants/languages';
import {SPACING} from '@constants/theme/metrics';
import {useSettings} from '../useSettings';

const text = strings.settings;
const HOURS = Array.from({length: 24}, (_, hour) => hour);

export const ReminderHourRow = () => {
  const {settings, saveSettings} = useSettings();
  const [isOpen, setIsOpen] = useState(false);
  const selectHour = (reminderHour: number) => {
    setIsOpen(false);
    saveSettings({reminderHour});
  };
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
        <View
          role="radiogroup"
          aria-label={text.reminderHour}
          style={styles.grid}>
          {HOURS.map(hour => (
            <View key={hour} style={styles.cell}>
              <Chip
                role="radio"
                aria-checked={hour === settings.reminderHour}
                isSelected={hour === settings.reminderHour}
                label={text.hour(hour)}
                onPress={() => selectHour(hour)}
              />
            </View>
          ))}
        </View>
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.sm},
  cell: {minWidth: '25%', paddingHorizontal: 3},
});
