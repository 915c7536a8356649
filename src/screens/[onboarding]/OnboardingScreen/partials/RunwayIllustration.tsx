import {View} from 'react-native';
import {RADIUS, SPACING} from '@constants/theme/metrics';
import {createStylesHook} from '@hooks/useColors';

/** In percent: a balance that runs down, with two incomes on the way. */
const BAR_HEIGHTS = [100, 91, 83, 72, 86, 77, 66, 57, 46, 58, 47, 36, 25, 15];
const PAST_BAR_COUNT = 5;

export const RunwayIllustration = () => {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.chart}>
      {BAR_HEIGHTS.map((height, index) => (
        <View key={index} style={styles.column}>
          <View style={{flexGrow: 100 - height}} />
          <View
            style={[
              styles.bar,
              index < PAST_BAR_COUNT && styles.pastBar,
              {flexGrow: height},
            ]}
          />
        </View>
      ))}
    </View>
  );
};

const useStyles = createStylesHook(colors => ({
  chart: {flexGrow: 1, flexDirection: 'row', gap: SPACING.sm, minHeight: 64},
  column: {flex: 1},
  bar: {borderRadius: RADIUS.pill, backgroundColor: colors.accent},
  pastBar: {backgroundColor: colors.brandHighlight},
}));
