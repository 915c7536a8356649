import {View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {TextLink} from '@components/atoms/TextLink';
import {toTintBackground} from '@constants/colors/colors';
import {strings} from '@constants/languages';
import {SPACING} from '@constants/theme/metrics';
import {countDaysBetween} from '@domain/calendar/day';
import {MIN_HISTORY_DAYS} from '@domain/runway/burn';
import {useAppStore} from '@hooks/useAppStore';
import {createStylesHook} from '@hooks/useColors';
import {usePathNavigation} from '@hooks/usePathNavigation';

const text = strings.path;

/** Explains a runway of "—" on the next-step card, and offers the quickest remedy. */
export const NoRunwayNote = () => {
  const styles = useStyles();
  const {openStep, openEarlierBalance} = usePathNavigation();
  const hasEnoughDays = useAppStore(
    ({runway, today}) =>
      countDaysBetween(runway.startDay ?? today, today) >= MIN_HISTORY_DAYS,
  );
  const action = hasEnoughDays
    ? {label: text.showRunway, onPress: () => openStep('balance')}
    : {label: text.addEarlierBalance, onPress: openEarlierBalance};
  return (
    <View style={styles.note}>
      <AppText variant="caption" color="onAccent">
        {hasEnoughDays ? text.runwayIsReady : text.noRunway}
      </AppText>
      <TextLink color="onAccent" {...action} />
    </View>
  );
};

const useStyles = createStylesHook(colors => ({
  note: {
    marginHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: toTintBackground(colors.onAccent),
  },
}));
