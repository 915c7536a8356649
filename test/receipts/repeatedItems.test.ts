import {combineRepeatedItems} from '@domain/receipts/combineRepeatedItems';

const CAN = {
  name: 'Tonik 0,33l',
  quantity: 1,
  unit: 'pcs',
  unitPrice: 0.5,
  lineTotal: 0.5,
};

test('equal lines are shown as one, at the position of the first', () => {
  const bread = {...CAN, name: 'Hljeb'};

  expect(combineRepeatedItems([CAN, bread, CAN, CAN])).toEqual([
    {...CAN, quantity: 3, lineTotal: 1.5},
    bread,
  ]);
});

test.each([
  ['at another price', {unitPrice: 0.4, lineTotal: 0.4}],
  ['that was returned', {quantity: -1, lineTotal: -0.5}],
])('a line %s stays separate', (_, changes) => {
  const items = [CAN, {...CAN, ...changes}];

  expect(combineRepeatedItems(items)).toEqual(items);
});
