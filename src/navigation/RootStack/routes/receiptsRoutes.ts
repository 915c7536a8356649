import {OfficialCopyScreen} from '@screens/[receipts]/OfficialCopyScreen';
import {PasteLinkScreen} from '@screens/[receipts]/PasteLinkScreen';
import {ReceiptCleanupScreen} from '@screens/[receipts]/ReceiptCleanupScreen';
import {ReceiptDetailScreen} from '@screens/[receipts]/ReceiptDetailScreen';
import {ReceiptEditorScreen} from '@screens/[receipts]/ReceiptEditorScreen';
import {ReceiptPhotoScreen} from '@screens/[receipts]/ReceiptPhotoScreen';
import {ReceiptPreviewScreen} from '@screens/[receipts]/ReceiptPreviewScreen';
import {RenameShopScreen} from '@screens/[receipts]/RenameShopScreen';
import {ScannerScreen} from '@screens/[receipts]/ScannerScreen';
import {WarrantyEditorScreen} from '@screens/[receipts]/WarrantyEditorScreen';

export const RECEIPTS_ROUTES = {
  OfficialCopy: OfficialCopyScreen,
  PasteLink: PasteLinkScreen,
  ReceiptCleanup: ReceiptCleanupScreen,
  ReceiptDetail: ReceiptDetailScreen,
  ReceiptEditor: ReceiptEditorScreen,
  ReceiptPhoto: ReceiptPhotoScreen,
  ReceiptPreview: ReceiptPreviewScreen,
  RenameShop: RenameShopScreen,
  Scanner: ScannerScreen,
  WarrantyEditor: WarrantyEditorScreen,
};
