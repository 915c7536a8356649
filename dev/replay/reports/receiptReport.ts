import type {Runtime} from '@actions/runtime';
import {queryReceiptStats} from '@db/queries/streaks';
import {queryFirstRow} from '@db/sql';

export const reportReceipts = async ({database, store}: Runtime) => {
  const counts = await queryFirstRow<{count: number; withLink: number}>(
    database,
    `SELECT COUNT(*) AS count, COUNT(officialUrl) AS withLink
    FROM receipts WHERE status <> 'draft'`,
  );
  const {streak} = await queryReceiptStats(database, store.getState().today);
  return {receipts: {...counts, weeklyStreak: streak.current}};
};
