export * from './QueryBoundary';
