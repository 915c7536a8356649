import {inspect} from 'node:util';
import {createReport} from '../../dev/replay/createReport';

/** Runs the screens' queries, and fails on a figure that is not a finite number. */
export const expectReadableReport = async runtime => {
  const report = await createReport(runtime);
  expect(runtime.store.getState().refreshError).toBeNull();
  expect(inspect(report, {depth: null})).not.toMatch(/NaN|Infinity/);
};
