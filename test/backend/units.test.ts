import {normalizeQuantity} from '../../backend/src/receipts/units';

test.each([
  ['HLJEB', 2, 'KOM', {quantity: 2, unit: 'pcs'}],
  ['Bukë', 1, 'Copë', {quantity: 1, unit: 'pcs'}],
  ['POSTELJINA', 1, 'gar', {quantity: 1, unit: 'pcs'}],
  ['KESA', 1, '', {quantity: 1, unit: 'pcs'}],
  ['Domate', 1.5, 'Kg.', {quantity: 1.5, unit: 'kg'}],
  ['Јабуке', 2, 'КГ', {quantity: 2, unit: 'kg'}],
  ['ORADA 300-400G', 1, 'KGM', {quantity: 1, unit: 'kg'}],
  ['SIR 100G', 250, 'gr', {quantity: 0.25, unit: 'kg'}],
  ['BMB 95', 20, 'LIT', {quantity: 20, unit: 'l'}],
  ['VINO 1L', 1.5, 'L', {quantity: 1.5, unit: 'l'}],
  ['PARFEM', 50, 'ml', {quantity: 0.05, unit: 'l'}],
  ['SLADOLED 4x60m', 1, 'L', {quantity: 1, unit: 'pcs'}],
  ['KEKS 150G', 2, 'GR', {quantity: 2, unit: 'pcs'}],
])('normalizes %s, %d %s', (name, quantity, unit, expected) => {
  expect(normalizeQuantity({name, quantity, unit})).toEqual(expected);
});
