import {SERIES_TINTS, type Tint} from '@constants/colors/colors';
import type {TintedIcon} from '@constants/icons/tintedIcon';

export interface BreakdownRow extends TintedIcon {
  key: string;
  title: string;
  /** Follows the row's share of the month. */
  detail?: string;
  /** In the breakdown's currency. Only a positive amount gets a slice. */
  amount: number;
  /** Keeps `tint`, which is otherwise only a preference. */
  hasFixedTint?: boolean;
  onPress(): void;
}

const SLICE_TINTS: Tint[] = [...SERIES_TINTS, 'red'];

/**
 * Gives each row its preferred tint unless an earlier row has it. Once all
 * tints are used they repeat, but never on neighbouring slices of the ring.
 */
export const assignDistinctTints = (
  rows: readonly BreakdownRow[],
): BreakdownRow[] => {
  const preferredTints = rows
    .slice(0, SLICE_TINTS.length)
    .map(({tint}) => tint);
  const assignedTints: Tint[] = [];
  return rows.map(row => {
    if (row.hasFixedTint) {
      return row;
    }
    const recentTints = assignedTints.slice(2 - SLICE_TINTS.length);
    const freeTints = SLICE_TINTS.filter(
      tint => tint !== assignedTints[0] && !recentTints.includes(tint),
    );
    const tint = freeTints.includes(row.tint)
      ? row.tint
      : (freeTints.find(free => !preferredTints.includes(free)) ??
        freeTints[0]!);
    assignedTints.push(tint);
    return {...row, tint};
  });
};
