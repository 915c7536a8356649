import {faFire} from '@fortawesome/free-solid-svg-icons/faFire';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {Button} from '@components/atoms/Button';
import {Icon} from '@components/atoms/Icon';
import {Panel} from '@components/atoms/Panel';
import {strings} from '@constants/languages';
import {SPACING} from '@constants/theme/metrics';
import {getPeriodLastDay} from '@domain/habit/period';
import type {Streak} from '@domain/habit/streak';
import {useAppStore} from '@hooks/useAppStore';
import {useQuickActions} from '@hooks/useQuickActions';
import {formatDay} from '@utils/formatDate';

const text = strings.streak;

export const StreakSummary = ({streak}: {streak: Streak}) => {
  const {cadence, current, best, isRunningPeriodKept, runningIndex} = streak;
  const today = useAppStore(state => state.today);
  const {balance} = useQuickActions();
  const lastDay = getPeriodLastDay(runningIndex, cadence);
  return (
    <Panel tone="brand" style={styles.card}>
      <View style={styles.topLine}>
        <View accessible style={styles.figures}>
          <AppText color="onBrandMuted">{text.current}</AppText>
          <AppText testID="current-streak" variant="display" color="accent">
            {text.length(current, cadence)}
          </AppText>
          <AppText variant="strong" color="onBrand">
            {text.bestLength(text.length(best, cadence))}
          </AppText>
        </View>
        <Icon
          icon={faFire}
          color={isRunningPeriodKept ? 'accent' : 'brandHighlight'}
          size={64}
        />
      </View>
      <AppText color="onBrandMuted">
        {isRunningPeriodKept
          ? text.kept(cadence)
          : text.open(
              cadence,
              lastDay === today ? null : formatDay(lastDay, today),
            )}
      </AppText>
      {!isRunningPeriodKept && (
        <Button
          variant="accent"
          label={balance.title}
          onPress={balance.onPress}
        />
      )}
    </Panel>
  );
};

const styles = StyleSheet.create({
  card: {gap: SPACING.md, padding: SPACING.xl},
  topLine: {flexDirection: 'row', alignItems: 'center'},
  figures: {flex: 1},
});
