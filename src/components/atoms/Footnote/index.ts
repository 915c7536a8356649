export * from './Footnote';
