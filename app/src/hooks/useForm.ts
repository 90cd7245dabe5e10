import { useFormik, type FormikErrors, type FormikProps, type FormikValues } from 'formik';
import type { TFunction } from 'i18next';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import type { UnsavedWords } from './useKeptWords';

interface FormOptions<Values, Parsed> {
  /** The same schema that the server checks with. */
  schema: z.ZodType<Parsed>;
  initialValues: Values;
  /** What it throws becomes `failure`. False tells of a failure that it shows itself. */
  onSubmit: (parsed: Parsed) => Promise<void | false> | void;
  /** Words a problem that the general wording would not explain. */
  describeIssue?: (issue: z.core.$ZodIssue) => string | undefined;
}

export interface FieldBinding {
  value: string;
  error?: string;
  onChangeText: (text: string) => void;
}

export interface Form<Values>
  extends UnsavedWords, Pick<FormikProps<Values>, 'values' | 'dirty' | 'isSubmitting'> {
  /** Why the last submission failed. */
  failure: unknown;
  submit: () => void;
  set: <Name extends keyof Values & string>(name: Name, value: Values[Name]) => void;
  errorOf: (name: keyof Values & string) => string | undefined;
  field: (name: keyof Values & string) => FieldBinding;
  /** For a password, PIN or code, which must stay out of `words`: those are stored on the device. */
  secretField: (name: keyof Values & string) => FieldBinding;
}

function generalWording(t: TFunction, issue: z.core.$ZodIssue): string {
  if (issue.code === 'too_big') return t('validation.tooLong', { most: Number(issue.maximum) });
  if (issue.code === 'too_small') {
    return issue.minimum > 1
      ? t('validation.tooShort', { least: Number(issue.minimum) })
      : t('validation.required');
  }
  if (issue.code === 'invalid_format' && issue.format === 'email') return t('validation.email');
  return issue.path[0] === 'code' ? t('validation.code') : t('validation.invalid');
}

/** Formik with a zod schema. Errors show after the first attempt to submit, and clear as they are mended. */
export function useForm<Values extends FormikValues, Parsed>(
  options: FormOptions<Values, Parsed>,
): Form<Values> {
  const { schema, initialValues, onSubmit, describeIssue } = options;
  const { t } = useTranslation();
  const [failure, setFailure] = useState<unknown>();
  const [typedIn] = useState(() => new Set<string>());
  const saved = useRef(false);
  const formik = useFormik({
    initialValues,
    validate: values => {
      const issues = [...(schema.safeParse(values).error?.issues ?? [])].reverse();
      const entries = issues.map(issue => [
        issue.path[0],
        describeIssue?.(issue) ?? generalWording(t, issue),
      ]);
      return Object.fromEntries(entries) as FormikErrors<Values>;
    },
    onSubmit: async values => {
      try {
        // Set first, since saving closes the form before it returns.
        saved.current = true;
        if ((await onSubmit(schema.parse(values))) === false) saved.current = false;
        setFailure(undefined);
      } catch (error) {
        saved.current = false;
        setFailure(error);
      }
    },
  });

  const errorOf = (name: string): string | undefined =>
    formik.submitCount > 0 ? (formik.errors[name] as string | undefined) : undefined;
  const set = (name: string, value: unknown): void => void formik.setFieldValue(name, value);
  const bind = (name: string): FieldBinding => ({
    value: String(formik.values[name]),
    error: errorOf(name),
    onChangeText: text => set(name, text),
  });

  return {
    values: formik.values,
    dirty: formik.dirty,
    isSubmitting: formik.isSubmitting,
    failure,
    words: [...typedIn]
      .filter(name => formik.values[name] !== formik.initialValues[name])
      .map(name => String(formik.values[name]))
      .join('\n'),
    isSaved: useCallback(() => saved.current, []),
    submit: () => void (formik.isSubmitting || formik.submitForm()),
    set,
    errorOf,
    secretField: bind,
    field: name => ({
      ...bind(name),
      onChangeText(text) {
        typedIn.add(name);
        saved.current = false;
        set(name, text);
      },
    }),
  };
}
