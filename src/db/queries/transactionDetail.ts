import type {HistoryLine} from '@domain/history/historyLine';
import type {NamedPart} from '@domain/ledger/transaction';
import type {Database} from '@interfaces/database';
import {queryValue} from '../sql';
import {queryHistoryPage} from './history';
import {queryNamedParts} from './namedParts';
import {queryTransaction, type StoredTransaction} from './transactions';

/** What a linked transaction is to the one on screen. */
export type LinkRelation =
  | 'original'
  | 'reversal'
  | 'correction'
  | 'cause'
  | 'adjustedUpdate'
  | 'adjustment'
  | 'receivedAdjustment';

export interface TransactionDetail {
  transaction: StoredTransaction;
  /** The primary account's line. */
  line: HistoryLine;
  /** The primary account's line, then the target account's. */
  accountLines: HistoryLine[];
  parts: NamedPart[];
  links: {relation: LinkRelation; line: HistoryLine}[];
  /** Null if the receipt has been deleted. */
  receiptId: string | null;
}

/** Keeps the linked lines within one page of History. */
const MAX_RECEIVED_ADJUSTMENT_COUNT = 20;

const queryLinkedIds = async (
  database: Database,
  transaction: StoredTransaction,
) => {
  const {id, reversesId} = transaction;
  const original =
    reversesId === null
      ? transaction
      : await queryTransaction(database, reversesId);
  const adjustments = await database.query<{id: number}>(
    "SELECT id FROM transactions WHERE kind = 'adjustment' AND causeId = ?",
    [id],
  );
  const receivedAdjustments = await database.query<{id: number}>(
    `SELECT id FROM transactions WHERE date = ? AND adjustsId = ?
    ORDER BY id DESC LIMIT ${MAX_RECEIVED_ADJUSTMENT_COUNT}`,
    [transaction.date, id],
  );
  const linkedIds: [LinkRelation, number | null][] = [
    ['original', reversesId ?? transaction.correctsId],
    ['reversal', transaction.reversedById],
    ['correction', original.correctedById],
    ['cause', transaction.causeId],
    ['adjustedUpdate', transaction.adjustsId],
  ];
  adjustments.forEach(adjustment =>
    linkedIds.push(['adjustment', adjustment.id]),
  );
  receivedAdjustments.forEach(adjustment =>
    linkedIds.push(['receivedAdjustment', adjustment.id]),
  );
  return linkedIds.flatMap(([relation, transactionId]) =>
    transactionId === null ? [] : {relation, transactionId},
  );
};

export const queryTransactionDetail = async (
  database: Database,
  id: number,
): Promise<TransactionDetail> => {
  const transaction = await queryTransaction(database, id);
  const [linkedIds, parts, receiptId] = await Promise.all([
    queryLinkedIds(database, transaction),
    queryNamedParts(database, id),
    queryValue<string>(
      database,
      'SELECT id AS value FROM receipts WHERE id = ?',
      [transaction.receiptId],
    ),
  ]);
  const {lines} = await queryHistoryPage(database, {
    transactionIds: [id, ...linkedIds.map(link => link.transactionId)],
  });
  const getTransactionLines = (transactionId: number) =>
    lines
      .filter(line => line.transactionId === transactionId)
      .sort((left, right) => left.id - right.id);
  const accountLines = getTransactionLines(id);
  const primaryLine = accountLines[0]!;
  const links = linkedIds.map(({relation, transactionId}) => {
    const sides = getTransactionLines(transactionId);
    const ownSide = sides.find(
      line => line.accountId === primaryLine.accountId,
    );
    return {relation, line: ownSide ?? sides[0]!};
  });
  return {
    transaction,
    line: primaryLine,
    accountLines,
    parts,
    links,
    receiptId,
  };
};
