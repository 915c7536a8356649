export * from './RunwayPill';
