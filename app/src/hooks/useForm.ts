import type {Checked, FieldProblems} from '@plumbline/core';
import {useFormik, type FormikErrors} from 'formik';
import {isEqual, pickBy} from 'es-toolkit';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import {refusalOf} from '../api/failure';
import {showProblem} from '../components/toast';
import {describeFailure} from '../lib/describeFailure';

export interface BoundField<V> {
  value: V;
  onChange: (value: V) => void;
  error: string | undefined;
}

interface BoundTextField<V> extends BoundField<V> {
  ref: (input: TextInput | null) => void;
  returnKeyType: 'next' | 'done';
  submitBehavior: 'submit';
  onSubmitEditing: () => void;
}

export interface Form<Values> {
  values: Values;
  isDirty: boolean;
  isSubmitting: boolean;
  /** A failed submission that is no one field's fault. */
  failure: string | undefined;
  submit: () => void;
  field: <K extends keyof Values & string>(name: K) => BoundField<Values[K]>;
  /** A field whose return key moves on to `next`, or submits when there is none. */
  text: <K extends keyof Values & string>(
    name: K,
    next?: keyof Values & string,
  ) => BoundTextField<Values[K]>;
}

interface FormOptions<Values, Valid> {
  initialValues: Values;
  /** Usually `checkInput` with the schema that the server uses. */
  check: (values: Values) => Checked<Valid>;
  /** May throw: a refusal's problems appear beside their fields, anything else as `failure`. */
  onSubmit: (valid: Valid) => Promise<unknown>;
}

export function useForm<Values extends object, Valid>({
  initialValues,
  check,
  onSubmit,
}: FormOptions<Values, Valid>): Form<Values> {
  const {t} = useTranslation();
  const [failure, setFailure] = useState<string>();
  const inputs = useRef<Record<string, TextInput | null>>({});

  const formik = useFormik<Values>({
    initialValues,
    validate: values => check(values).problems ?? {},
    onSubmit: async (values, {setErrors}) => {
      const checked = check(values);
      if (checked.problems) return;
      setFailure(undefined);
      try {
        await onSubmit(checked.value);
      } catch (error) {
        const problems = pickBy(refusalOf(error)?.fields ?? {}, (_, name) => name in values);
        if (Object.keys(problems).length > 0) setErrors(problems as FormikErrors<Values>);
        else setFailure(describeFailure(error));
      }
    },
  });

  const submit = (): void => {
    if (formik.isSubmitting) return;
    const problems = check(formik.values).problems ?? {};
    const firstWrong = Object.keys(formik.values).find(name => name in problems);
    const input = inputs.current[firstWrong ?? ''];
    // Focus scrolls a text field into view. Any other control may be off screen.
    if (input) input.focus();
    else if (firstWrong) showProblem(t('problems.somewhere'));
    void formik.submitForm();
  };

  const field: Form<Values>['field'] = name => {
    const problem = formik.submitCount > 0 ? (formik.errors as FieldProblems)[name] : undefined;
    return {
      value: formik.values[name],
      onChange: value => void formik.setFieldValue(name, value),
      // A problem with a colon is a full key into an area's own strings.
      error:
        problem && t([problem.includes(':') ? problem : `problems.${problem}`, 'problems.invalid']),
    };
  };

  return {
    values: formik.values,
    isDirty: formik.dirty,
    isSubmitting: formik.isSubmitting,
    failure,
    submit,
    field,
    text: (name, next) => ({
      ...field(name),
      ref: input => {
        inputs.current[name] = input;
      },
      returnKeyType: next ? 'next' : 'done',
      submitBehavior: 'submit',
      onSubmitEditing: next ? () => inputs.current[next]?.focus() : submit,
    }),
  };
}

/** What the user changed since the form opened. Sending only that keeps another device's edits to other fields. */
export function changedFields<T extends object>(
  opened: {[K in keyof T]?: unknown},
  edited: T,
): Partial<T> {
  return pickBy(edited, (value, name) => !isEqual(value, opened[name as keyof T]));
}
