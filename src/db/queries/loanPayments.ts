import type {Day} from '@domain/calendar/day';
import type {Database} from '@interfaces/database';
import {queryValue} from '../sql';

export const queryLastPaymentDay = (
  database: Database,
  loanId: string,
): Promise<Day | null> =>
  queryValue<Day>(
    database,
    `SELECT date AS value FROM lines
    WHERE accountId = ?
      AND EXISTS (SELECT 1 FROM active_transactions
        WHERE active_transactions.id = lines.transactionId
          AND kind = 'payment' AND NOT isOneOff)
    ORDER BY date DESC LIMIT 1`,
    [loanId],
  );
