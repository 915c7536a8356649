export * from './LockedState';
