import {parseFormValues} from '@actions/forms/formSchema';

/** Returns a form's error messages by field path, such as `rows.1.balance`. */
export const getFormErrors = (runtime, createSchema, values) =>
  Object.fromEntries(
    (parseFormValues(runtime, createSchema, values).error?.issues ?? []).map(
      ({path, message}) => [path.join('.'), message],
    ),
  );
