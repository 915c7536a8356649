import {faChevronLeft} from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {IconButton} from '@components/atoms/IconButton';
import {strings} from '@constants/languages';
import {SPACING} from '@constants/theme/metrics';
import {offsetMonth, type Month} from '@domain/calendar/day';
import {formatMonth} from '@utils/formatDate';

interface MonthStepperProps {
  month: Month;
  hasPrevious: boolean;
  hasNext: boolean;
  onChange(month: Month): void;
}

const text = strings.insights.breakdown;

export const MonthStepper = ({
  month,
  hasPrevious,
  hasNext,
  onChange,
}: MonthStepperProps) => (
  <View style={styles.stepper}>
    <IconButton
      icon={faChevronLeft}
      size={15}
      label={text.previousMonth}
      disabled={!hasPrevious}
      onPress={() => onChange(offsetMonth(month, -1))}
    />
    <AppText
      role="heading"
      aria-live="polite"
      variant="button"
      isCentered
      style={styles.month}>
      {formatMonth(month)}
    </AppText>
    <IconButton
      icon={faChevronRight}
      size={15}
      label={text.nextMonth}
      disabled={!hasNext}
      onPress={() => onChange(offsetMonth(month, 1))}
    />
  </View>
);

const styles = StyleSheet.create({
  // The buttons' touch targets reach into the card's padding.
  stepper: {flexDirection: 'row', alignItems: 'center', margin: -SPACING.sm},
  month: {flex: 1},
});
