export * from './MoneyField';
