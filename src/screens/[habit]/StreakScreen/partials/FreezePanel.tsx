import {faSnowflake} from '@fortawesome/free-solid-svg-icons/faSnowflake';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {IconTile} from '@components/atoms/IconTile';
import {Panel} from '@components/atoms/Panel';
import {SegmentBar} from '@components/atoms/SegmentBar';
import {strings} from '@constants/languages';
import {SPACING} from '@constants/theme/metrics';
import {
  MAX_FREEZE_COUNT,
  PERIODS_PER_FREEZE,
  type Streak,
} from '@domain/habit/streak';

const text = strings.streak;

export const FreezePanel = ({streak}: {streak: Streak}) => {
  const {cadence, freezeCount, freezeProgress} = streak;
  const isFull = freezeCount === MAX_FREEZE_COUNT;
  return (
    <Panel style={styles.panel}>
      <View style={styles.topLine}>
        <View accessible style={styles.count}>
          <AppText variant="caption" color="textMuted">
            {text.freezes}
          </AppText>
          <AppText testID="freeze-count" variant="figure">
            {text.freezeCount(freezeCount, MAX_FREEZE_COUNT)}
          </AppText>
        </View>
        {Array.from({length: MAX_FREEZE_COUNT}, (_, index) => (
          <View key={index} style={index >= freezeCount && styles.emptySlot}>
            <IconTile
              icon={faSnowflake}
              tint={index < freezeCount ? 'blue' : 'grey'}
            />
          </View>
        ))}
      </View>
      {!isFull && (
        <SegmentBar
          segments={Array.from({length: PERIODS_PER_FREEZE}, (_, index) =>
            index < freezeProgress ? 'blue' : 'chip',
          )}
        />
      )}
      <View>
        <AppText variant="strong">
          {isFull
            ? text.freezesFull
            : text.nextFreeze(PERIODS_PER_FREEZE - freezeProgress, cadence)}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {text.freezeRule(PERIODS_PER_FREEZE, cadence)}
        </AppText>
      </View>
    </Panel>
  );
};

const styles = StyleSheet.create({
  panel: {gap: SPACING.md},
  topLine: {flexDirection: 'row', alignItems: 'center', gap: 6},
  count: {flex: 1},
  emptySlot: {opacity: 0.45},
});
