import {updateSettings} from '@actions/settings';
import {strings} from '@constants/languages';
import {queryStreak} from '@db/queries/streaks';
import type {Cadence} from '@domain/settings/settings';
import {useAction} from './useAction';
import {useRuntime} from './useRuntime';

const text = strings.streak;

/** Returns a function that saves a cadence and reports the recounted streak. */
export const useChangeCadence = () => {
  const runtime = useRuntime();
  const {runAction} = useAction();

  const describeStreak = async () => {
    const {settings, today} = runtime.store.getState();
    const streak = await queryStreak(runtime.database, settings.cadence, today);
    return text.length(streak.current, streak.cadence);
  };

  return (cadence: Cadence) =>
    runAction(async () => {
      if (cadence === runtime.store.getState().settings.cadence) {
        return;
      }
      const previousLength = await describeStreak();
      await updateSettings(runtime, {cadence});
      return {
        message: text.cadenceChanged,
        detail: strings.common.valueChange(
          text.title,
          previousLength,
          await describeStreak(),
        ),
      };
    });
};
