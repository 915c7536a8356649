import {queryReceiptIdByFiscalId} from '@db/queries/receipts';
import {findReceiptLink} from '@domain/receipts/link';
import type {Runtime} from './runtime';
import {updateSettings} from './settings';

/**
 * Returns the receipt link in `clipboardText` and marks it as offered. Returns
 * null if there is none, or if it was already offered or saved.
 */
export const claimCopiedLink = async (
  runtime: Runtime,
  clipboardText: string,
): Promise<string | null> => {
  const result = findReceiptLink(clipboardText);
  if (result.status !== 'supported') {
    return null;
  }
  const {fiscalId, officialUrl} = result.link;
  const savedReceiptId = await queryReceiptIdByFiscalId(
    runtime.database,
    result.link,
  );
  if (
    savedReceiptId ||
    runtime.store.getState().settings.lastOfferedFiscalId === fiscalId
  ) {
    return null;
  }
  await updateSettings(runtime, {lastOfferedFiscalId: fiscalId});
  return officialUrl;
};
