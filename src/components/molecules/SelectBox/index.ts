export * from './SelectBox';
