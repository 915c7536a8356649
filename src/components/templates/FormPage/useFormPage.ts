import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useFormState, type FieldValues, type Path} from 'react-hook-form';
import {Keyboard} from 'react-native';
import {ValidationError} from '@domain/ValidationError';
import {useAction, type ActionFeedback} from '@hooks/useAction';
import {useAppNavigation} from '@hooks/useAppNavigation';
import type {SchemaForm} from '@hooks/useSchemaForm';

export interface FormPageOptions<Values extends FieldValues, Output> {
  form: SchemaForm<Values, Output>;
  onSubmit(output: NoInfer<Output>): Promise<ActionFeedback | void>;
  /** Leaves the screen after a save. Defaults to going back. */
  onSaved?(): void;
  /** Names unsaved data outside the fields. With it, leaving always asks. */
  discardMessage?: string;
}

const useDiscardConfirmation = (hasUnsavedInput: boolean) => {
  const navigation = useAppNavigation();
  const blockedActionRef = useRef<NavigationAction | null>(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  usePreventRemove(hasUnsavedInput, ({data}) => {
    blockedActionRef.current = data.action;
    Keyboard.dismiss();
    setIsConfirmingDiscard(true);
  });
  return {
    isConfirmingDiscard,
    cancelDiscard: () => {
      blockedActionRef.current = null;
      setIsConfirmingDiscard(false);
    },
    confirmDiscard: () => setIsConfirmingDiscard(false),
    finishDiscard: () => {
      if (blockedActionRef.current) {
        navigation.dispatch(blockedActionRef.current);
      }
    },
  };
};

export const useFormPage = <Values extends FieldValues, Output>({
  form,
  onSubmit,
  onSaved,
  discardMessage,
}: FormPageOptions<Values, Output>) => {
  const navigation = useAppNavigation();
  const {runAction, isRunning} = useAction();
  const {isDirty} = useFormState({control: form.control});
  const [saveError, setSaveError] = useState<unknown>(null);
  const [isSaved, setIsSaved] = useState(false);
  // The button stays tappable during the transition that follows a save.
  const isSavedRef = useRef(false);
  const discardConfirmation = useDiscardConfirmation(
    (isDirty || discardMessage !== undefined) && !isSaved,
  );

  // Leaving in an effect lets the discard confirmation switch off first.
  const leaveScreen = useEffectEvent(onSaved ?? navigation.goBack);
  useEffect(() => {
    if (isSaved) {
      leaveScreen();
    }
  }, [isSaved]);

  // An error is out of date once the user edits the form or follows its link.
  const {subscribe} = form;
  useEffect(
    () =>
      subscribe({
        formState: {values: true},
        callback: () => setSaveError(null),
      }),
    [subscribe],
  );
  useEffect(
    () => navigation.addListener('blur', () => setSaveError(null)),
    [navigation],
  );

  const showError = (error: unknown) => {
    if (
      error instanceof ValidationError &&
      error.field &&
      error.field in form.getValues()
    ) {
      form.setError(
        error.field as Path<Values>,
        {message: error.message},
        {shouldFocus: true},
      );
    } else {
      setSaveError(error);
    }
  };

  const submitForm = form.handleSubmit(async output => {
    if (isSavedRef.current) {
      return;
    }
    await runAction(async () => {
      const feedback = await onSubmit(output);
      isSavedRef.current = true;
      Keyboard.dismiss();
      setIsSaved(true);
      return feedback;
    }, showError);
  });

  return {...discardConfirmation, submitForm, saveError, isSaving: isRunning};
};
