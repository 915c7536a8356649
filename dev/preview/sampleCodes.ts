import {
  createSampleQrText,
  type SampleReceiptId,
} from '../backend/sampleReceipts';
import {getPreviewNow} from './previewState';
import {browserPreferences} from './standIns/browserPreferences';

/**
 * A sample keeps the timestamp of its first use, so that a second scan is a
 * duplicate.
 */
export const getSampleQrText = async (
  sampleId: SampleReceiptId,
): Promise<string> => {
  // Stored with the preferences, because loading other data then resets it.
  const key = `sampleReceiptTime:${sampleId}`;
  const issuedAt =
    (await browserPreferences.getItem(key)) ?? String(getPreviewNow());
  await browserPreferences.setItem(key, issuedAt);
  return createSampleQrText(sampleId, Number(issuedAt));
};
