export * from './SplitRow';
