import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {Svg} from 'react-native-svg';
import {useRuntime} from '@hooks/useRuntime';
import {
  calculateChartLayout,
  CHART_HEIGHT,
  type ChartData,
} from './chartLayout';
import {ChartAxes} from './partials/ChartAxes';
import {ChartReadout} from './partials/ChartReadout';
import {SeriesShapes} from './partials/SeriesShapes';
import {useChartSelection} from './useChartSelection';

interface TimeChartProps extends ChartData {
  /** Read by screen readers in place of the drawing. */
  summary: string;
  /** Formats a point's value for the read-out. */
  formatValue(value: number): string;
}

/** Lines and dots on a linear time axis, with a touch read-out. */
export const TimeChart = ({
  series,
  currency,
  startDay,
  endDay,
  maxValue,
  summary,
  formatValue,
}: TimeChartProps) => {
  const {decimalMark} = useRuntime().services;
  const [width, setWidth] = useState(0);
  const layout = useMemo(
    () =>
      width > 0
        ? calculateChartLayout(
            {series, currency, startDay, endDay, maxValue},
            width,
            decimalMark,
          )
        : null,
    [currency, decimalMark, endDay, maxValue, series, startDay, width],
  );
  const {gesture, selection} = useChartSelection(layout);
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={summary}
        // A hidden screen reports a width of zero.
        onLayout={({nativeEvent}) =>
          setWidth(nativeEvent.layout.width || width)
        }
        style={styles.chart}>
        {layout && (
          <View style={styles.drawing}>
            <Svg width={width} height={CHART_HEIGHT}>
              <ChartAxes layout={layout} />
              {layout.series.map(plotSeries => (
                <SeriesShapes key={plotSeries.key} series={plotSeries} />
              ))}
            </Svg>
            {selection && (
              <ChartReadout
                {...selection}
                valueText={formatValue(selection.point.value)}
                chartWidth={width}
              />
            )}
          </View>
        )}
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  chart: {height: CHART_HEIGHT},
  drawing: {position: 'absolute', pointerEvents: 'none'},
});
