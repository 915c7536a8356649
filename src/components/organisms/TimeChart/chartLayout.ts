import type {Tint} from '@constants/colors/colors';
import {toDayIndex, type Day} from '@domain/calendar/day';
import type {TimePoint} from '@domain/charts/timePoints';
import {listTimeTicks} from '@domain/charts/timeTicks';
import {listValueTicks} from '@domain/charts/valueTicks';
import type {DecimalMark} from '@domain/money/parseAmount';
import {formatTimeTick, formatValueTicks} from './tickLabels';

export interface TimeSeries {
  key: string;
  /** Names the series in the read-out. */
  label?: string;
  tint: Tint;
  /** Lines with gaps between them, each ascending by date. */
  segments?: readonly (readonly TimePoint[])[];
  /** If given, the read-out selects these instead of the points of `segments`. */
  dots?: readonly TimePoint[];
  hasArea?: boolean;
}

export interface ChartData {
  series: readonly TimeSeries[];
  /** Marks the values as minor units of this currency. */
  currency?: string;
  /** Extend the time axis beyond the dates of the points. */
  startDay?: Day;
  endDay?: Day;
  /** Greater values do not extend the value axis, and run off its top. */
  maxValue?: number;
}

export interface PlotPoint extends TimePoint {
  x: number;
  y: number;
}

export interface PlotSeries extends TimeSeries {
  segments: PlotPoint[][];
  dots: PlotPoint[];
}

export interface ChartLayout {
  width: number;
  plotLeft: number;
  valueTicks: {y: number; label: string}[];
  timeTicks: {x: number; label: string}[];
  series: PlotSeries[];
}

export const CHART_HEIGHT = 196;
export const PLOT_TOP = 10;
export const PLOT_BOTTOM = CHART_HEIGHT - 26;
/** Leaves room for a dot at either end of the time axis. */
const PLOT_INSET = 8;
const CHARACTER_WIDTH = 7;
const MIN_TIME_TICK_SPACING = 48;

/** A domain of one value maps to the middle of the range. */
const createScale =
  (domainStart: number, domainEnd: number, start: number, end: number) =>
  (value: number) =>
    domainStart === domainEnd
      ? (start + end) / 2
      : start +
        ((value - domainStart) / (domainEnd - domainStart)) * (end - start);

/** Returns null if no series has a point. */
export const calculateChartLayout = (
  {series, currency, startDay, endDay, maxValue = Infinity}: ChartData,
  width: number,
  decimalMark: DecimalMark,
): ChartLayout | null => {
  const points = series.flatMap(({segments = [], dots = []}) =>
    dots.concat(...segments),
  );
  if (points.length === 0) {
    return null;
  }
  const values = points.map(({value}) => Math.min(value, maxValue));
  const ticks = listValueTicks(Math.min(...values), Math.max(...values));
  const labels = formatValueTicks(ticks, currency, decimalMark);
  const toY = createScale(ticks[0]!, ticks.at(-1)!, PLOT_BOTTOM, PLOT_TOP);
  const plotLeft =
    Math.max(...labels.map(({length}) => length)) * CHARACTER_WIDTH +
    PLOT_INSET;

  const days = [startDay, ...points.map(({date}) => date), endDay]
    .filter(day => day !== undefined)
    .sort();
  const firstDay = days[0]!;
  const lastDay = days.at(-1)!;
  const toX = createScale(
    toDayIndex(firstDay),
    toDayIndex(lastDay),
    plotLeft + PLOT_INSET,
    width - PLOT_INSET,
  );
  const timeTicks = listTimeTicks(
    firstDay,
    lastDay,
    Math.max(3, Math.floor((width - plotLeft) / MIN_TIME_TICK_SPACING)),
  );
  const toPlotPoint = ({date, value}: TimePoint) => ({
    date,
    value,
    x: toX(toDayIndex(date)),
    y: Math.max(-PLOT_INSET, toY(value)),
  });

  return {
    width,
    plotLeft,
    valueTicks: ticks.map((tick, index) => ({
      y: toY(tick),
      label: labels[index]!,
    })),
    timeTicks: timeTicks.days.map(day => {
      const label = formatTimeTick(day, timeTicks.unit);
      const maxX = width - (label.length * CHARACTER_WIDTH) / 2;
      return {x: Math.min(toX(toDayIndex(day)), maxX), label};
    }),
    series: series.map(({segments = [], dots = [], ...appearance}) => ({
      ...appearance,
      segments: segments
        .filter(segment => segment.length > 0)
        .map(segment => segment.map(toPlotPoint)),
      dots: dots.map(toPlotPoint),
    })),
  };
};
