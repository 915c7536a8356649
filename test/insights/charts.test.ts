import fc from 'fast-check';
import {calculateChartLayout} from '@components/organisms/TimeChart/chartLayout';
import {formatValueTicks} from '@components/organisms/TimeChart/tickLabels';
import {addDays} from '@domain/calendar/day';
import {findSliceAt} from '@domain/charts/slices';
import {downsamplePoints, splitIntoSegments} from '@domain/charts/timePoints';
import {listTimeTicks} from '@domain/charts/timeTicks';
import {listValueTicks} from '@domain/charts/valueTicks';

const createPoints = values =>
  values.map((value, index) => ({date: addDays('2027-01-01', index), value}));

const layOutDots = dots =>
  calculateChartLayout({series: [{key: 'a', tint: 'blue', dots}]}, 320, '.')
    .series[0].dots;

test.each([
  [27, 58, [20, 30, 40, 50, 60]],
  [54, 54, [52, 53, 54, 55, 56]],
  [0, 0, [0, 1]],
  [-120, 310, [-200, 0, 200, 400]],
])('values from %d to %d get the ticks %j', (min, max, expected) => {
  expect(listValueTicks(min, max)).toEqual(expected);
});

test('two to six value ticks enclose any range', () => {
  const valueArbitrary = fc.integer({min: -1e15, max: 1e15});
  fc.assert(
    fc.property(valueArbitrary, valueArbitrary, (first, second) => {
      const [min, max] = [Math.min(first, second), Math.max(first, second)];

      const ticks = listValueTicks(min, max);

      expect([2, 3, 4, 5, 6]).toContain(ticks.length);
      expect(ticks[0]).toBeLessThanOrEqual(min);
      expect(ticks.at(-1)).toBeGreaterThanOrEqual(max);
    }),
  );
});

test.each([
  [[800, 850, 900], 'EUR', ['€8.00', '€8.50', '€9.00']],
  [[800, 900], 'EUR', ['€8', '€9']],
  [[-1e6, 0, 1e6], 'USD', ['−$10k', '$0', '$10k']],
  [[4e6, 5e6], 'BTC', ['₿0.04', '₿0.05']],
  [[500, 1000], undefined, ['500', '1,000']],
])('ticks %j in %s are labelled %j', (ticks, currency, expected) => {
  expect(formatValueTicks(ticks, currency, '.')).toEqual(expected);
});

test.each([
  ['2027-06-15', 'day', ['2027-06-15', '2027-06-16']],
  ['2026-12-16', 'month', ['2027-01-01', '2027-03-01', '2027-05-01']],
  ['2017-06-16', 'year', ['2019-01-01', '2022-01-01', '2025-01-01']],
])('an axis from %s has ticks by the %s', (startDay, unit, days) => {
  expect(listTimeTicks(startDay, '2027-06-16', 4)).toEqual({unit, days});
});

test('any range from two days to ten years has two to five time ticks', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 0, max: 1500}),
      fc.oneof(fc.integer({min: 1, max: 400}), fc.integer({min: 1, max: 3653})),
      (offset, dayCount) => {
        const startDay = addDays('2015-01-01', offset);

        const {days} = listTimeTicks(startDay, addDays(startDay, dayCount), 4);

        expect([2, 3, 4, 5]).toContain(days.length);
      },
    ),
    {numRuns: 500},
  );
});

test('points are spaced by their dates', () => {
  const [first, second, third] = layOutDots(
    ['2027-01-01', '2027-01-11', '2027-02-10'].map(date => ({date, value: 5})),
  );

  expect((third.x - second.x) / (second.x - first.x)).toBeCloseTo(3);
});

test('a single point is drawn in the middle of the plot', () => {
  expect(layOutDots(createPoints([54]))).toMatchObject([{x: 171, y: 90}]);
});

test('null and infinite values split a line', () => {
  const points = createPoints([null, 3, 2, Infinity, 7]);

  expect(splitIntoSegments(points, ({value}) => value)).toEqual([
    points.slice(1, 3),
    points.slice(4),
  ]);
});

test('downsampling keeps every peak and trough of a sawtooth', () => {
  const sawtooth = Array.from({length: 3600}, (_, index) => 60 - (index % 30));

  const values = downsamplePoints(createPoints(sawtooth), 29).map(
    ({value}) => value,
  );

  expect(values.length).toBeLessThan(260);
  expect(values.filter(value => value === 60)).toHaveLength(120);
  expect(values.filter(value => value === 31)).toHaveLength(120);
});

test.each([
  [1, -80, 50],
  [80, 40, 50],
  [-40, 80, 30],
  [-1, -80, 20],
])('the offset (%d, %d) lies in the slice of %d', (x, y, amount) => {
  const slices = [{amount: 50}, {amount: 30}, {amount: 20}];

  expect(findSliceAt(slices, x, y)).toEqual({amount});
});
