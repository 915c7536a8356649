import {faFire} from '@fortawesome/free-solid-svg-icons/faFire';
import {AppText} from '@components/atoms/AppText';
import {Icon} from '@components/atoms/Icon';
import {Touchable} from '@components/atoms/Touchable';
import {strings} from '@constants/languages';
import {RADIUS} from '@constants/theme/metrics';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {createStylesHook} from '@hooks/useColors';
import {useStreak} from '@hooks/useStreak';

/** The flame is grey until the running period is kept. */
export const StreakPill = () => {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const streak = useStreak().data;
  if (!streak) {
    return null;
  }
  const lengthText = strings.streak.length(streak.current, streak.cadence);
  return (
    <Touchable
      aria-label={strings.streak.pill(lengthText)}
      onPress={() => navigation.popTo('Menu', {screen: 'Streak'})}
      style={styles.pill}>
      <Icon
        icon={faFire}
        color={streak.isRunningPeriodKept ? 'orange' : 'grey'}
        size={14}
      />
      <AppText variant="label" maxFontSizeMultiplier={1.2}>
        {lengthText}
      </AppText>
    </Touchable>
  );
};

const useStyles = createStylesHook(colors => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 13,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.chip,
  },
}));
