export const sumBy = <Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): number => items.reduce((sum, item) => sum + getValue(item), 0);

export const groupBy = <Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> => {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
};

/**
 * Returns the index of the last item dated on or before `date`, or -1.
 * `items` must be sorted by date.
 */
export const findLastIndexByDate = (
  items: readonly {date: string}[],
  date: string,
): number => {
  let lowIndex = 0;
  let highIndex = items.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (items[middleIndex]!.date <= date) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex - 1;
};
