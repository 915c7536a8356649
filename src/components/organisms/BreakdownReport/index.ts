export * from './BreakdownReport';
export type {BreakdownRow} from './breakdownRows';
