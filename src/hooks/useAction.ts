import {use, useCallback, useRef, useState} from 'react';
import {strings} from '@constants/languages';
import type {AppRuntime} from '@context/RuntimeContext';
import {ToastContext, type Toast} from '@context/ToastContext';
import {describeChange} from '@utils/describeChange';
import {describeError} from '@utils/describeError';
import {useRuntime} from './useRuntime';

/** What to tell the user after a successful action. */
export interface ActionFeedback {
  message: string;
  /** Defaults to the runway or balance that the action changed. */
  detail?: string;
  undo?(): Promise<unknown>;
}

type Action = () => Promise<ActionFeedback | void>;
type ErrorHandler = (error: unknown) => void;

const runWithFeedback = async (
  runtime: AppRuntime,
  showToast: (toast: Toast) => void,
  action: Action,
  onError?: ErrorHandler,
): Promise<boolean> => {
  const {services, store} = runtime;
  const previousState = store.getState();
  let feedback: ActionFeedback | void;
  try {
    feedback = await action();
  } catch (error) {
    if (onError) {
      onError(error);
    } else {
      showToast({
        message: describeError(error, previousState.today),
        isError: true,
      });
    }
    return false;
  }
  if (feedback) {
    const {message, detail, undo} = feedback;
    showToast({
      message,
      detail:
        detail ??
        describeChange(
          previousState,
          store.getState(),
          services.getNow(),
          services.decimalMark,
        ),
      action: undo && {
        label: strings.common.undo,
        onPress: () =>
          runWithFeedback(runtime, showToast, async () => {
            await undo();
            return {message: strings.common.undone};
          }),
      },
    });
  }
  return true;
};

/**
 * `runAction` ignores calls while one is running, and shows the action's
 * feedback, or its error unless `onError` is given. It resolves to true on success.
 */
export const useAction = () => {
  const runtime = useRuntime();
  const showToast = use(ToastContext);
  // State alone would miss a second tap that arrives before the next render.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  const runAction = useCallback(
    async (action: Action, onError?: ErrorHandler) => {
      if (isRunningRef.current) {
        return false;
      }
      isRunningRef.current = true;
      setIsRunning(true);
      const isSuccess = await runWithFeedback(
        runtime,
        showToast,
        action,
        onError,
      );
      isRunningRef.current = false;
      setIsRunning(false);
      return isSuccess;
    },
    [runtime, showToast],
  );
  return {runAction, isRunning};
};
