/** Returns `count` with its noun, such as "1 day" or "3 days". */
export const formatCount = (
  count: number,
  singular: string,
  plural = `${singular}s`,
): string => `${count} ${count === 1 ? singular : plural}`;
