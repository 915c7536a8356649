import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {PieChart} from 'react-native-gifted-charts/dist/PieChart';
import type {Tint} from '@constants/colors/colors';
import {useColors} from '@hooks/useColors';

export interface DonutSlice {
  /** Must be positive. */
  amount: number;
  tint: Tint;
  onPress(): void;
}

interface DonutChartProps extends PropsWithChildren {
  slices: readonly DonutSlice[];
}

const OUTER_RADIUS = 98;
const INNER_RADIUS = 70;

/** Shows `children` in the centre. Screen readers skip the ring, so list its slices too. */
export const DonutChart = ({slices, children}: DonutChartProps) => {
  const colors = useColors();
  const data = slices.map(({amount, tint, onPress}) => ({
    value: amount,
    color: colors[tint],
    onPress,
  }));
  return (
    <View style={styles.chart}>
      <View aria-hidden testID="donut-ring">
        <PieChart
          donut
          data={data.length > 0 ? data : [{value: 1, color: colors.chip}]}
          radius={OUTER_RADIUS}
          innerRadius={INNER_RADIUS}
          innerCircleColor={colors.surface}
          strokeColor={colors.surface}
          strokeWidth={2}
        />
      </View>
      <View accessible style={styles.center}>
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  chart: {alignItems: 'center', justifyContent: 'center'},
  center: {position: 'absolute', width: INNER_RADIUS * 1.8},
});
