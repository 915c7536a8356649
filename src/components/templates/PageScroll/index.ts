export * from './PageScroll';
