/** Receives a fraction from 0 to 1. Throwing cancels the operation. */
export type ProgressListener = (fraction: number) => void;
