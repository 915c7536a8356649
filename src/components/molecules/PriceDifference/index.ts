export * from './PriceDifference';
