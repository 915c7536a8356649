export * from './InBalanceField';
