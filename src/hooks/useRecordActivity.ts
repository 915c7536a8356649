import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {recordActivity} from '@actions/recordActivity';
import type {UsageEventName} from '@domain/usage/usageEvents';
import {useRuntime} from './useRuntime';

/** Records `activity` each time that the screen is focused and `hasContent`. */
export const useRecordActivity = (
  activity: UsageEventName,
  hasContent: boolean,
): void => {
  const runtime = useRuntime();
  useFocusEffect(
    useCallback(() => {
      if (hasContent) {
        recordActivity(runtime, activity);
      }
    }, [activity, hasContent, runtime]),
  );
};
