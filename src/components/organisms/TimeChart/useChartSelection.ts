import {useState} from 'react';
import {
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import type {ChartLayout, PlotPoint, PlotSeries} from './chartLayout';

interface Position {
  x: number;
  y: number;
}

export interface ChartSelection {
  series: PlotSeries;
  point: PlotPoint;
}

/** A vertical drag fails the pan gesture, which leaves it to the scroll view. */
const DRAG_THRESHOLD = 8;

// A line is read by date alone; dots can share a date, so their height counts too.
const findNearestPoint = (layout: ChartLayout, touch: Position) => {
  let selection: ChartSelection | null = null;
  let minDistance = Infinity;
  for (const series of layout.series) {
    const hasDots = series.dots.length > 0;
    for (const point of hasDots ? series.dots : series.segments.flat()) {
      const distance = Math.hypot(
        point.x - touch.x,
        hasDots ? point.y - touch.y : 0,
      );
      if (distance < minDistance) {
        minDistance = distance;
        selection = {series, point};
      }
    }
  }
  return selection;
};

/** A sideways drag selects until the finger lifts; a tap, until the next tap nearby. */
export const useChartSelection = (layout: ChartLayout | null) => {
  const [touch, setTouch] = useState<Position | null>(null);
  const pan = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    failOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onUpdate: ({x, y}) => setTouch({x, y}),
    onDeactivate: () => setTouch(null),
  });
  const tap = useTapGesture({
    runOnJS: true,
    maxDistance: DRAG_THRESHOLD,
    onActivate: ({x, y}) => {
      const isRepeated =
        touch !== null &&
        Math.hypot(touch.x - x, touch.y - y) < 2 * DRAG_THRESHOLD;
      setTouch(isRepeated ? null : {x, y});
    },
  });
  return {
    gesture: useCompetingGestures(pan, tap),
    selection: layout && touch && findNearestPoint(layout, touch),
  };
};
