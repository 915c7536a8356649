import {readStoredJsonAtStartup, writeStoredJson} from '@db/storedJson';
import {
  completeStep,
  pathProgressSchema,
  setStepPostponed,
  type PathProgress,
} from '@domain/habit/pathProgress';
import {PATH_STEPS, type StepKey} from '@domain/habit/pathSteps';
import type {UsageEventName} from '@domain/usage/usageEvents';
import type {Preferences} from '@interfaces/preferences';
import type {Runtime} from './runtime';

export const PATH_KEY = 'path';

export const loadPathProgress = async (
  preferences: Preferences,
): Promise<PathProgress> =>
  pathProgressSchema.parse(
    await readStoredJsonAtStartup(preferences, PATH_KEY),
  );

const updatePathProgress = (
  {pathMutex, services, store}: Runtime,
  getNextProgress: (progress: PathProgress) => PathProgress,
) =>
  pathMutex.runExclusive(async () => {
    const previousProgress = store.getState().pathProgress;
    const pathProgress = getNextProgress(previousProgress);
    if (pathProgress !== previousProgress) {
      await writeStoredJson(services.preferences, PATH_KEY, pathProgress);
      store.setState({pathProgress});
    }
  });

/** Completes the step that `activity` belongs to, if there is one. */
export const advancePath = async (
  runtime: Runtime,
  activity: UsageEventName,
): Promise<void> => {
  const key = PATH_STEPS.find(step => step.activity === activity)?.key;
  if (key) {
    const completion = {
      isAssisted: runtime.store.getState().assistedStep === key,
      now: runtime.services.getNow(),
    };
    await updatePathProgress(runtime, progress =>
      completeStep(progress, key, completion),
    );
  }
};

export const startAssistance = ({store}: Runtime, key: StepKey): void =>
  store.setState({assistedStep: key});

export const endAssistance = ({store}: Runtime, key: StepKey): void => {
  if (store.getState().assistedStep === key) {
    store.setState({assistedStep: null});
  }
};

export const postponeStep = (runtime: Runtime, key: StepKey): Promise<void> =>
  updatePathProgress(runtime, progress =>
    setStepPostponed(progress, key, true),
  );

export const resumeStep = (runtime: Runtime, key: StepKey): Promise<void> =>
  updatePathProgress(runtime, progress =>
    setStepPostponed(progress, key, false),
  );

export const dismissPathEnd = (runtime: Runtime): Promise<void> =>
  updatePathProgress(runtime, progress => ({
    ...progress,
    isEndDismissed: true,
  }));
