export * from './ReceiptField';
