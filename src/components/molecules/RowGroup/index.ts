export * from './RowGroup';
