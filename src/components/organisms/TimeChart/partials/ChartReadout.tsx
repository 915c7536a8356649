import {View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {RADIUS, SPACING} from '@constants/theme/metrics';
import {useAppStore} from '@hooks/useAppStore';
import {createStylesHook, useColors} from '@hooks/useColors';
import {formatShortDay, getRelativeDayName} from '@utils/formatDate';
import {CHART_HEIGHT, PLOT_BOTTOM, PLOT_TOP} from '../chartLayout';
import type {ChartSelection} from '../useChartSelection';

interface ChartReadoutProps extends ChartSelection {
  valueText: string;
  chartWidth: number;
}

const MARKER_SIZE = 14;

/** Drawn with views above the chart, so that a drag does not redraw the SVG. */
export const ChartReadout = ({
  series,
  point: {x, y, date},
  valueText,
  chartWidth,
}: ChartReadoutProps) => {
  const styles = useStyles();
  const backgroundColor = useColors()[series.tint];
  const today = useAppStore(state => state.today);
  const dayText =
    getRelativeDayName(date, today) ?? formatShortDay(date, today);
  // The bubble takes the corner opposite the point, so that it never covers it.
  const bubblePosition = [
    x > chartWidth / 2
      ? {right: chartWidth - x + SPACING.sm}
      : {left: x + SPACING.sm},
    y > PLOT_BOTTOM / 2
      ? {top: PLOT_TOP}
      : {bottom: CHART_HEIGHT - PLOT_BOTTOM + SPACING.xs},
  ];
  return (
    <>
      <View style={[styles.cursor, {left: x}]} />
      <View style={[styles.marker, {left: x, top: y, backgroundColor}]} />
      <View testID="chart-readout" style={[styles.bubble, bubblePosition]}>
        <AppText variant="strong" color="accent" isTabular>
          {valueText}
        </AppText>
        <AppText variant="small" color="onBrandMuted" numberOfLines={2}>
          {series.label ? `${dayText} · ${series.label}` : dayText}
        </AppText>
      </View>
    </>
  );
};

const useStyles = createStylesHook(colors => ({
  cursor: {
    position: 'absolute',
    top: PLOT_TOP,
    width: 1,
    height: PLOT_BOTTOM - PLOT_TOP,
    marginLeft: -0.5,
    backgroundColor: colors.inputBorder,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
    borderColor: colors.surface,
  },
  bubble: {
    position: 'absolute',
    maxWidth: '50%',
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADIUS.input,
    backgroundColor: colors.brand,
  },
}));
