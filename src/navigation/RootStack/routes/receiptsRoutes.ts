import {ReceiptDetailScreen} from '@screens/[receipts]/ReceiptDetailScreen';
import {ReceiptPreviewScreen} from '@screens/[receipts]/ReceiptPreviewScreen';
import {ScannerScreen} from '@screens/[receipts]/ScannerScreen';

export const RECEIPTS_ROUTES = {
  ReceiptDetail: ReceiptDetailScreen,
  ReceiptPreview: ReceiptPreviewScreen,
  Scanner: ScannerScreen,
};
