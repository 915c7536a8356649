export * from './CorrectionLoader';
