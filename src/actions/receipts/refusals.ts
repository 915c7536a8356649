import {strings} from '@constants/languages';
import {
  queryReceiptIdByFiscalId,
  querySimilarReceiptId,
  type Purchase,
} from '@db/queries/receipts';
import type {ReceiptLink} from '@domain/receipts/link';
import {ValidationError} from '@domain/ValidationError';
import type {Database} from '@interfaces/database';

export type RefusalReason = keyof typeof strings.scan.refusals;

/** A scan that was not kept. */
export class ScanRefusedError extends ValidationError {
  readonly reason: RefusalReason;
  /** The stored receipt, for the reasons `duplicate` and `similar`. */
  readonly existingId?: string;

  constructor(reason: RefusalReason, existingId?: string) {
    super(strings.scan.refusals[reason].title);
    this.reason = reason;
    this.existingId = existingId;
  }
}

export interface DuplicateOptions {
  /** The user's answer to a receipt with the same shop, total and minute. */
  isDifferentPurchase?: boolean;
}

export const assertNewFiscalId = async (
  database: Database,
  link: ReceiptLink,
): Promise<void> => {
  const existingId = await queryReceiptIdByFiscalId(database, link);
  if (existingId) {
    throw new ScanRefusedError('duplicate', existingId);
  }
};

export const assertNewPurchase = async (
  database: Database,
  purchase: Purchase,
  {isDifferentPurchase}: DuplicateOptions,
): Promise<void> => {
  const existingId =
    !isDifferentPurchase && (await querySimilarReceiptId(database, purchase));
  if (existingId) {
    throw new ScanRefusedError('similar', existingId);
  }
};
