import type {Day} from '../calendar/day';

export interface TimePoint {
  date: Day;
  value: number;
}

/** Splits `items` into runs of points, wherever a value is null or infinite. */
export const splitIntoSegments = <Item extends {date: Day}>(
  items: readonly Item[],
  getValue: (item: Item) => number | null,
): TimePoint[][] => {
  const segments: TimePoint[][] = [];
  let segment: TimePoint[] | null = null;
  for (const item of items) {
    const value = getValue(item);
    if (value === null || !Number.isFinite(value)) {
      segment = null;
    } else if (segment) {
      segment.push({date: item.date, value});
    } else {
      segment = [{date: item.date, value}];
      segments.push(segment);
    }
  }
  return segments;
};

/**
 * Keeps both ends, and the lowest and highest of every `bucketSize` points.
 * Keeping every nth point instead would alias a periodic series.
 */
export const downsamplePoints = (
  points: readonly TimePoint[],
  bucketSize: number,
): TimePoint[] => {
  const keptPoints = new Set([points[0], points.at(-1)]);
  for (let index = 0; index < points.length; index += bucketSize) {
    let minPoint = points[index]!;
    let maxPoint = minPoint;
    for (const point of points.slice(index, index + bucketSize)) {
      minPoint = point.value < minPoint.value ? point : minPoint;
      maxPoint = point.value >= maxPoint.value ? point : maxPoint;
    }
    keptPoints.add(minPoint).add(maxPoint);
  }
  return points.filter(point => keptPoints.has(point));
};
