export * from './IconGrid';
