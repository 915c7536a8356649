import {useEffect, useState} from 'react';
import type {FieldPath, FieldPathValue, FieldValues} from 'react-hook-form';
import type {SchemaForm} from './useSchemaForm';

interface PrefillOptions {
  /** When this changes, such as a pair of currencies, the user's value is dropped. */
  scope: string;
  /** Treats the form's initial value as the user's own. */
  keepsInitialValue: boolean;
}

/**
 * Keeps a field at `suggestedValue` until the user edits it. Returns the
 * function to call on that edit.
 */
export const usePrefill = <
  Values extends FieldValues,
  Output,
  Name extends FieldPath<Values>,
>(
  {setValue, clearErrors}: SchemaForm<Values, Output>,
  name: Name,
  suggestedValue: FieldPathValue<Values, Name>,
  {scope, keepsInitialValue}: PrefillOptions,
): (() => void) => {
  const [editedScope, setEditedScope] = useState(
    keepsInitialValue ? scope : null,
  );
  useEffect(() => {
    if (editedScope !== scope) {
      setEditedScope(null);
      setValue(name, suggestedValue);
      clearErrors(name);
    }
  }, [clearErrors, editedScope, name, scope, setValue, suggestedValue]);
  return () => setEditedScope(scope);
};
