export * from './TimeChart';
export type {TimeSeries} from './chartLayout';
