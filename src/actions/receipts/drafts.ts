import {listFilePaths} from '@db/queries/receiptFiles';
import {queryReceiptsByStatus} from '@db/queries/receipts';
import {buildDelete, buildInserts} from '@db/sql';
import {toDay} from '@domain/calendar/day';
import {findReceiptLink} from '@domain/receipts/link';
import {canLookUp} from '@domain/receipts/lookup';
import type {ResolvedReceipt} from '@domain/receipts/resolvedReceipt';
import {commitWrite} from '../commitWrite';
import {recordActivity} from '../recordActivity';
import type {Runtime} from '../runtime';
import {deleteUnusedFiles, importReceiptFile, type ReceiptFile} from './files';
import {ScanRefusedError, type DuplicateOptions} from './refusals';
import {
  buildStatusChange,
  prepareLinkColumns,
  prepareResolvedWrite,
  writeReceipt,
} from './writeReceipt';

export type ScanInput = {source: 'qr' | 'link'; text: string} | ReceiptFile;

const getSupportedLink = (text: string) => {
  const result = findReceiptLink(text);
  if (result.status !== 'supported') {
    throw new ScanRefusedError(result.status);
  }
  return result.link;
};

/** Stores `input` before any request is sent, and returns the draft's id. */
export const createDraft = async (
  runtime: Runtime,
  input: ScanInput,
  options: DuplicateOptions = {},
): Promise<string> => {
  const {busyReceiptIds, database, services} = runtime;
  const id = services.createId();
  const createdAt = services.getNow();
  const row = {
    id,
    status: 'draft',
    source: input.source,
    country: 'other',
    date: toDay(createdAt),
    createdAt,
  };
  await commitWrite(runtime, async () => {
    const columns = await ('text' in input
      ? prepareLinkColumns(database, id, getSupportedLink(input.text), options)
      : importReceiptFile(runtime, input));
    busyReceiptIds.add(id);
    return buildInserts('receipts', [{...row, ...columns}]);
  });
  return id;
};

/** Saves a draft with its items, or as pending while `resolved` is still null. */
export const saveDraft = async (
  runtime: Runtime,
  receiptId: string,
  resolved: ResolvedReceipt | null,
): Promise<void> => {
  const previousReceipt = await writeReceipt(
    runtime,
    receiptId,
    async receipt => {
      if (resolved && receipt.status !== 'saved') {
        return prepareResolvedWrite(runtime, receipt, resolved);
      }
      return receipt.status === 'draft'
        ? [buildStatusChange(receipt, {status: 'pending'})]
        : [];
    },
  );
  if (previousReceipt?.status === 'draft') {
    await recordActivity(runtime, 'receiptSaved');
  }
};

/** Deletes the receipt only if it was never saved. */
export const discardDraft = async (
  runtime: Runtime,
  receiptId: string,
): Promise<void> => {
  const previousReceipt = await writeReceipt(
    runtime,
    receiptId,
    async ({status}) =>
      status === 'draft' ? [buildDelete('receipts', receiptId)] : [],
  );
  if (previousReceipt?.status === 'draft') {
    await deleteUnusedFiles(runtime, listFilePaths(previousReceipt));
  }
};

/** Keeps the drafts that were on screen when the app was closed. */
export const recoverDrafts = (runtime: Runtime): Promise<void> =>
  commitWrite(runtime, async () => {
    const drafts = await queryReceiptsByStatus(runtime.database, 'draft');
    return drafts
      .filter(({id}) => !runtime.busyReceiptIds.has(id))
      .map(draft =>
        buildStatusChange(draft, {
          status: canLookUp(draft) ? 'pending' : 'unresolved',
        }),
      );
  });
