import {faFire} from '@fortawesome/free-solid-svg-icons/faFire';
import {HeaderPill} from '@components/atoms/HeaderPill';
import {strings} from '@constants/languages';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useStreak} from '@hooks/useStreak';

/** The flame is grey until the running period is kept. */
export const StreakPill = () => {
  const navigation = useAppNavigation();
  const streak = useStreak().data;
  if (!streak) {
    return null;
  }
  const lengthText = strings.streak.length(streak.current, streak.cadence);
  return (
    <HeaderPill
      tone="neutral"
      icon={faFire}
      iconColor={streak.isRunningPeriodKept ? 'orange' : 'grey'}
      label={lengthText}
      aria-label={strings.streak.pill(lengthText)}
      onPress={() => navigation.popTo('Menu', {screen: 'Streak'})}
    />
  );
};
