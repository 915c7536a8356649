export * from './ButtonRow';
