import {queryReceipt, queryReceiptIdByFiscalId} from '@db/queries/receipts';
import {buildDelete, buildUpdate} from '@db/sql';
import {parseReceiptLink, type ReceiptLink} from '@domain/receipts/link';
import {
  canLookUp,
  getFailureFields,
  isPlausibleReply,
  isTemporaryFailure,
} from '@domain/receipts/lookup';
import type {LookupFailure, Receipt} from '@domain/receipts/receipt';
import type {ResolvedReceipt} from '@domain/receipts/resolvedReceipt';
import {recordActivity} from '../recordActivity';
import type {Runtime} from '../runtime';
import {discardDraft} from './drafts';
import {
  assertNewPurchase,
  ScanRefusedError,
  type DuplicateOptions,
} from './refusals';
import {
  buildStatusChange,
  prepareLinkColumns,
  prepareResolvedWrite,
  writeReceipt,
} from './writeReceipt';

interface Lookup extends DuplicateOptions {
  runtime: Runtime;
  receiptId: string;
}

const storeFailure = async (
  {runtime, receiptId}: Lookup,
  failure: LookupFailure,
): Promise<null> => {
  const previousReceipt = await writeReceipt(
    runtime,
    receiptId,
    async receipt => {
      if (receipt.status === 'draft' && !isTemporaryFailure(failure)) {
        throw new ScanRefusedError(failure);
      }
      const now = runtime.services.getNow();
      return canLookUp(receipt)
        ? [buildStatusChange(receipt, getFailureFields(receipt, failure, now))]
        : [];
    },
  );
  if (previousReceipt?.status === 'draft') {
    await recordActivity(runtime, 'receiptSaved');
  }
  return null;
};

const buildDuplicateMerge = (
  {id, pdfPath, imagePath, warrantyUntil}: Receipt,
  existingId: string,
) => [
  buildDelete('receipts', id),
  {
    sql: `UPDATE receipts SET pdfPath = ?, imagePath = COALESCE(imagePath, ?),
      warrantyUntil = COALESCE(warrantyUntil, ?) WHERE id = ?`,
    params: [pdfPath, imagePath, warrantyUntil, existingId],
  },
];

const storePdfLink = (
  {runtime, receiptId, isDifferentPurchase}: Lookup,
  link: ReceiptLink,
) =>
  writeReceipt(runtime, receiptId, async receipt => {
    // The user saved typed details while the PDF was being read.
    if (receipt.status === 'saved') {
      return [];
    }
    const {database} = runtime;
    // A PDF that is no longer a draft cannot be refused, so it is merged into
    // its duplicate.
    const isKept = receipt.status !== 'draft';
    const existingId =
      isKept && (await queryReceiptIdByFiscalId(database, link));
    if (existingId) {
      return buildDuplicateMerge(receipt, existingId);
    }
    const columns = await prepareLinkColumns(database, receiptId, link, {
      isDifferentPurchase: isKept || isDifferentPurchase,
    });
    return [buildUpdate('receipts', receiptId, columns)];
  });

const storeReply = async (lookup: Lookup, resolved: ResolvedReceipt) => {
  const {runtime, receiptId} = lookup;
  const previousReceipt = await writeReceipt(
    runtime,
    receiptId,
    async receipt => {
      if (receipt.status === 'draft') {
        // A new shop's name is known only now, and may match a photo receipt's.
        const shopName = receipt.shopName ?? resolved.shop.name;
        await assertNewPurchase(
          runtime.database,
          {...receipt, shopName},
          lookup,
        );
        return [];
      }
      return canLookUp(receipt)
        ? prepareResolvedWrite(runtime, receipt, resolved)
        : [];
    },
  );
  return previousReceipt?.status === 'draft' ? resolved : null;
};

const runLookup = async (lookup: Lookup): Promise<ResolvedReceipt | null> => {
  const {database, services} = lookup.runtime;
  const receipt = await queryReceipt(database, lookup.receiptId);
  if (!receipt || !canLookUp(receipt)) {
    return null;
  }
  const {country, pdfPath, qrText} = receipt;

  if (qrText === null) {
    const pdfResult = await services.resolver.extractPdfLink(pdfPath!);
    if (pdfResult.status !== 'found') {
      return storeFailure(lookup, pdfResult.status);
    }
    const linkResult = parseReceiptLink(pdfResult.url);
    if (linkResult.status !== 'supported') {
      return storeFailure(lookup, 'noLink');
    }
    await storePdfLink(lookup, linkResult.link);
    return runLookup(lookup);
  }

  const result = await services.resolver.resolveReceipt({country, qrText});
  if (result.status === 'resolved') {
    return isPlausibleReply(result.receipt, receipt)
      ? storeReply(lookup, result.receipt)
      : storeFailure(lookup, 'unavailable');
  }
  // The link was valid on the phone, so `notReceipt` is a server error.
  return storeFailure(
    lookup,
    result.status === 'notReceipt' ? 'unavailable' : result.status,
  );
};

/**
 * Asks the backend for a receipt's items. For a draft, returns them unsaved, or
 * discards the draft and throws a `ScanRefusedError`. In every other case it
 * stores the outcome and returns null.
 */
export const lookUpReceipt = async (
  runtime: Runtime,
  receiptId: string,
  options: DuplicateOptions = {},
): Promise<ResolvedReceipt | null> => {
  let resolved: ResolvedReceipt | null = null;
  runtime.busyReceiptIds.add(receiptId);
  try {
    resolved = await runLookup({runtime, receiptId, ...options});
    return resolved;
  } catch (error) {
    if (error instanceof ScanRefusedError) {
      await discardDraft(runtime, receiptId);
    }
    throw error;
  } finally {
    // A resolved draft stays in `busyReceiptIds` until Save or Cancel.
    if (!resolved) {
      runtime.busyReceiptIds.delete(receiptId);
    }
  }
};
