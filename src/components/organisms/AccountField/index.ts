export * from './AccountField';
