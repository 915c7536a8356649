import {useState} from 'react';
import {
  SAMPLE_RECEIPTS,
  type SampleReceiptId,
} from '../../backend/sampleReceipts';
import {OLD_RECEIPT_SAMPLE} from '../../samples/receiptSamples';
import {usePreviewState} from '../previewState';
import {getSampleQrText} from '../sampleCodes';
import {sendEntryEvent} from '../standIns/browserEvents';

const createPdfUri = async (qrText: string) => {
  const [{PDFDocument}, {toDataURL}] = await Promise.all([
    import('pdf-lib'),
    import('qrcode'),
  ]);
  const pdf = await PDFDocument.create();
  const image = await pdf.embedPng(await toDataURL(qrText));
  pdf.addPage().drawImage(image, {x: 200, y: 500, width: 200, height: 200});
  return pdf.saveAsBase64({dataUri: true});
};

const DELIVERY_METHODS: Record<string, (qrText: string) => unknown> = {
  'Scan it': presentedQrText => {
    usePreviewState.setState({presentedQrText});
    sendEntryEvent({type: 'url', url: 'app://scan'});
  },
  'Copy its link': clipboardText => usePreviewState.setState({clipboardText}),
  'Share its PDF': async qrText =>
    sendEntryEvent({type: 'pdf', uri: await createPdfUri(qrText)}),
};

export const ReceiptControls = ({
  onOpenSample,
}: {
  onOpenSample(sampleId: string): void;
}) => {
  const [sampleId, setSampleId] = useState<SampleReceiptId>('groceries');
  return (
    <>
      <h2>Sample receipts</h2>
      <div className="buttons">
        <select
          className="wide"
          aria-label="Sample receipt"
          value={sampleId}
          onChange={event =>
            setSampleId(event.target.value as SampleReceiptId)
          }>
          {SAMPLE_RECEIPTS.map(({id, label}) => (
            <option key={id} value={id}>
              {label}
            </option>
          ))}
        </select>
        {Object.entries(DELIVERY_METHODS).map(([label, deliverCode]) => (
          <button
            key={label}
            onClick={async () => deliverCode(await getSampleQrText(sampleId))}>
            {label}
          </button>
        ))}
        <button onClick={() => onOpenSample(OLD_RECEIPT_SAMPLE.id)}>
          Start over with a 13-month-old receipt
        </button>
      </div>
    </>
  );
};
