import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, useTapGesture} from 'react-native-gesture-handler';
import {PieChart} from 'react-native-gifted-charts/dist/PieChart';
import type {Tint} from '@constants/colors/colors';
import {findSliceAt} from '@domain/charts/slices';
import {useColors} from '@hooks/useColors';

export interface DonutSlice {
  /** Must be positive. */
  amount: number;
  tint: Tint;
  onPress(): void;
}

interface BreakdownDonutProps extends PropsWithChildren {
  slices: readonly DonutSlice[];
  /** Read by screen readers in place of the ring. */
  label: string;
}

const OUTER_RADIUS = 98;
const INNER_RADIUS = 70;
const GAP_WIDTH = 2;
const CENTER = OUTER_RADIUS + GAP_WIDTH / 2;
const MAX_TAP_DISTANCE = 8;

/** Shows `children` in the centre of the ring. */
export const BreakdownDonut = ({
  slices,
  label,
  children,
}: BreakdownDonutProps) => {
  const colors = useColors();
  const data = slices.map(({amount, tint}) => ({
    value: amount,
    color: colors[tint],
  }));
  // PieChart remounts its own Pressable on every render, which can drop a press.
  const tap = useTapGesture({
    runOnJS: true,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({x, y}) => {
      const radius = Math.hypot(x - CENTER, y - CENTER);
      if (
        radius >= INNER_RADIUS - MAX_TAP_DISTANCE &&
        radius <= OUTER_RADIUS + MAX_TAP_DISTANCE
      ) {
        findSliceAt(slices, x - CENTER, y - CENTER)?.onPress();
      }
    },
  });
  return (
    <View style={styles.chart}>
      <GestureDetector gesture={tap}>
        <View accessible role="img" aria-label={label} style={styles.ring}>
          <PieChart
            donut
            data={data.length > 0 ? data : [{value: 1, color: colors.chip}]}
            radius={OUTER_RADIUS}
            innerRadius={INNER_RADIUS}
            innerCircleColor={colors.surface}
            strokeColor={colors.surface}
            strokeWidth={GAP_WIDTH}
          />
        </View>
      </GestureDetector>
      <View accessible style={styles.center}>
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  chart: {alignItems: 'center', justifyContent: 'center'},
  ring: {pointerEvents: 'box-only'},
  center: {position: 'absolute', width: INNER_RADIUS * 1.8},
});
