// A react-hook-form form validated by a valibot schema, with the state of its submission.

import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';

import { useAsyncAction } from './useAsyncAction';

/** `submit` validates the form and passes the output of `schema` to `onSubmit`. */
export function useSchemaForm({ schema, onSubmit, ...formOptions }) {
  const form = useForm({ resolver: valibotResolver(schema), ...formOptions });
  const { run, ...submission } = useAsyncAction(onSubmit);
  return { ...form, ...submission, submit: () => form.handleSubmit((values) => run(values))() };
}
