export * from './BreakdownDonut';
