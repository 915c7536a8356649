import {zodResolver} from '@hookform/resolvers/zod';
import {useMemo} from 'react';
import {
  useForm,
  useWatch,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import {
  getFormContext,
  parseFormValues,
  type FormSchemaFactory,
} from '@actions/forms/formSchema';
import {useRuntime} from './useRuntime';

export type SchemaForm<Values extends FieldValues, Output> = UseFormReturn<
  Values,
  unknown,
  Output
>;

export const useSchemaForm = <Values extends FieldValues, Output>(
  createSchema: FormSchemaFactory<Values, Output>,
  defaultValues: NoInfer<Values & DefaultValues<Values>>,
): SchemaForm<Values, Output> => {
  const runtime = useRuntime();
  return useForm<Values, unknown, Output>({
    defaultValues,
    resolver: (values, context, options) => {
      const schema = createSchema(values, getFormContext(runtime));
      return zodResolver(schema)(values, context, options);
    },
  });
};

/** Returns the form's output while its values are valid, and otherwise null. */
export const useFormOutput = <Values extends FieldValues, Output>(
  {control}: SchemaForm<Values, Output>,
  createSchema: FormSchemaFactory<Values, Output>,
): Output | null => {
  const runtime = useRuntime();
  // Every field has a default value, so the watched values are complete.
  const values = useWatch({control}) as Values;
  return useMemo(
    () => parseFormValues(runtime, createSchema, values).data ?? null,
    [createSchema, runtime, values],
  );
};
