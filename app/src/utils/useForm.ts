import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { Schema } from 'yup';
import { fieldErrors, hasErrors } from './validation';

interface Form<Values> {
  /** The props of one text field. Its error shows once the form has been submitted. */
  field(name: keyof Values & string): {
    value: string;
    error?: string;
    onChangeText(text: string): void;
  };
  submit(): void;
  write: UseMutationResult<void, Error, Values>;
}

export function useForm<Values extends Record<string, string>>(
  schema: Schema,
  initial: Values,
  send: (values: Values) => Promise<void>,
): Form<Values> {
  const [values, setValues] = useState(initial);
  const [submitted, setSubmitted] = useState(false);
  const write = useMutation({ mutationFn: send });
  const problems = fieldErrors(schema, values);
  return {
    field: (name) => ({
      value: values[name] ?? '',
      error: submitted ? problems[name] : undefined,
      onChangeText: (text) => setValues((now) => ({ ...now, [name]: text })),
    }),
    submit() {
      setSubmitted(true);
      if (!hasErrors(problems) && !write.isPending) write.mutate(values);
    },
    write,
  };
}
