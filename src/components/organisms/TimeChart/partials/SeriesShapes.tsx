import {memo} from 'react';
import {G, Path} from 'react-native-svg';
import {sumBy} from '@domain/collections';
import {useColors} from '@hooks/useColors';
import {PLOT_BOTTOM, type PlotPoint, type PlotSeries} from '../chartLayout';

const DOT_RADIUS = 4;
const DENSE_DOT_RADIUS = 2.5;
const MAX_SPARSE_DOT_COUNT = 20;
const MAX_SPARSE_POINT_COUNT = 200;

const formatPosition = ({x, y}: PlotPoint) => `${x.toFixed(1)} ${y.toFixed(1)}`;

const buildLinePath = (points: PlotPoint[]) =>
  `M${points.map(formatPosition).join('L')}`;

const buildAreaPath = (points: PlotPoint[]) =>
  `${buildLinePath(points)}V${PLOT_BOTTOM}H${points[0]!.x.toFixed(1)}Z`;

const buildDotPath = (point: PlotPoint, radius: number) => {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${formatPosition(point)}m${-radius} 0${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
};

/** Draws a series as at most three paths, however many points it has. */
export const SeriesShapes = memo(({series}: {series: PlotSeries}) => {
  const {segments, dots, hasArea, tint} = series;
  const color = useColors()[tint];
  const lines = segments.filter(({length}) => length > 1);
  const isolatedPoints = segments.filter(({length}) => length === 1).flat();
  const endPoints = dots.length > 0 ? [] : (segments.at(-1)?.slice(-1) ?? []);
  const markers = [...dots, ...isolatedPoints, ...endPoints];
  const radius =
    markers.length > MAX_SPARSE_DOT_COUNT ? DENSE_DOT_RADIUS : DOT_RADIUS;
  const isDense = sumBy(lines, ({length}) => length) > MAX_SPARSE_POINT_COUNT;
  return (
    <G>
      {hasArea && (
        <Path
          d={lines.map(buildAreaPath).join('')}
          fill={color}
          fillOpacity={0.14}
        />
      )}
      <Path
        d={lines.map(buildLinePath).join('')}
        fill="none"
        stroke={color}
        strokeWidth={isDense ? 1.75 : 2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path
        d={markers.map(point => buildDotPath(point, radius)).join('')}
        fill={color}
      />
    </G>
  );
});
