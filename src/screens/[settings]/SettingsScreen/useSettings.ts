import {updateSettings} from '@actions/settings';
import type {Settings} from '@domain/settings/settings';
import {useAction, type ActionFeedback} from '@hooks/useAction';
import {useAppStore} from '@hooks/useAppStore';
import {useRuntime} from '@hooks/useRuntime';

export const useSettings = () => {
  const runtime = useRuntime();
  const {runAction} = useAction();
  const settings = useAppStore(state => state.settings);
  const saveSettings = (
    changes: Partial<Settings>,
    feedback?: ActionFeedback,
  ) =>
    runAction(async () => {
      await updateSettings(runtime, changes);
      return feedback;
    });
  return {settings, saveSettings};
};
