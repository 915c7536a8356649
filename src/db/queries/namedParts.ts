import type {NamedPart} from '@domain/ledger/transaction';
import type {Database} from '@interfaces/database';
import type {SqlRow} from '../sql';

export const queryNamedParts = async (
  database: Database,
  transactionId: number,
): Promise<NamedPart[]> => {
  const rows = await database.query<SqlRow<NamedPart>>(
    'SELECT * FROM named_parts WHERE transactionId = ? ORDER BY amount DESC',
    [transactionId],
  );
  return rows.map(row => ({...row, isOneOff: row.isOneOff === 1}));
};
