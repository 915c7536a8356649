/** Each returns whether the operation at `index` fails. */
export const isSingleFault = (index, faultIndex) => index === faultIndex;
const isPersistentFault = (index, faultIndex) => index >= faultIndex;

export const FAULT_MODES = [
  ['one operation fails', isSingleFault],
  ['the disk stays full or the app is killed', isPersistentFault],
];

/** Returns a runtime whose batches, file and preference calls fail on demand. */
const injectFaults = (runtime, shouldFail) => {
  const wrapMethods = service =>
    Object.fromEntries(
      Object.entries(service).map(([name, method]) => [
        name,
        (...args) =>
          shouldFail() ? Promise.reject(new Error('ENOSPC')) : method(...args),
      ]),
    );
  const {database, services} = runtime;
  return {
    ...runtime,
    database: {...database, ...wrapMethods({batch: database.batch})},
    services: {
      ...services,
      files: wrapMethods(services.files),
      preferences: wrapMethods(services.preferences),
    },
  };
};

/**
 * Runs `runAction` on a new runtime once for each of its storage operations,
 * with the fault at that one, and then once without a fault. Yields the runtime
 * without faults and the action's error.
 */
export async function* runWithEachFault(createRuntime, runAction, isFaulty) {
  let operationCount = 0;
  for (let faultIndex = 0; faultIndex <= operationCount; faultIndex++) {
    const runtime = await createRuntime();
    let callCount = 0;
    const [{reason: error}] = await Promise.allSettled([
      runAction(injectFaults(runtime, () => isFaulty(callCount++, faultIndex))),
    ]);
    operationCount = callCount;
    yield {runtime, error};
  }
}
