export * from './ReceiptItemRows';
