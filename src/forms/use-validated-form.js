import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { getIssueMessage } from '@/forms/get-issue-message';
import { useAsyncAction } from '@/hooks/use-async-action';

/**
 * useForm with a zod schema and a submit action. Returns { form, control, submit, isSubmitting, submitError }.
 * onSubmit receives the parsed values, runs once for a double press, and keeps the form's values when it fails.
 */
export function useValidatedForm({ defaultValues, requiresConnection, schema, onInvalid, onSubmit }) {
  const form = useForm({ defaultValues, resolver: zodResolver(schema, { error: getIssueMessage }) });
  const { error, isBusy, run } = useAsyncAction(onSubmit, { requiresConnection });

  return {
    control: form.control,
    form,
    isSubmitting: isBusy,
    submit: () => form.handleSubmit((values) => run(values), onInvalid)(),
    submitError: error,
  };
}
