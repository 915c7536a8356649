export * from './HeaderPill';
