import type {Day} from '@domain/calendar/day';
import type {Warranty} from '@domain/habit/reminders';
import type {Database} from '@interfaces/database';

export const queryUnexpiredWarranties = (
  database: Database,
  today: Day,
): Promise<Warranty[]> =>
  database.query(
    `SELECT receipts.id AS receiptId, shops.name AS shopName, warrantyUntil
    FROM receipts LEFT JOIN shops ON shops.id = receipts.shopId
    WHERE warrantyUntil >= ? ORDER BY warrantyUntil`,
    [today],
  );
