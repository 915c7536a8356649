export * from './CurrencySheet';
