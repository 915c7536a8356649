export * from './FittedText';
