import {groupBy, sumBy} from '../collections';
import type {ResolvedItem} from './resolvedReceipt';

// The sign keeps a returned item apart from its purchase.
const getRepeatKey = ({name, unit, unitPrice, quantity}: ResolvedItem) =>
  `${Math.sign(quantity)} ${unit} ${unitPrice} ${name}`;

/** Some tills print five cans as five lines. Keeps the order of first appearance. */
export const combineRepeatedItems = (
  items: readonly ResolvedItem[],
): ResolvedItem[] =>
  [...groupBy(items, getRepeatKey).values()].map(group => ({
    ...group[0]!,
    quantity: sumBy(group, item => item.quantity),
    lineTotal: sumBy(group, item => item.lineTotal),
  }));
