export * from './CategoryField';
