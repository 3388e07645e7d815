import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { describeIssue } from '../../rules/input/describe.js';
import { errorMessage } from '../platform/api-error';

/** react-hook-form, checked by the same schema and worded the same way as on the server. */
export function useZodForm(schema, options) {
  const { i18n } = useTranslation();
  const error = (issue) => describeIssue(issue, i18n.language);
  const form = useForm({ resolver: zodResolver(schema, { error }), ...options });

  /** Like `handleSubmit`, but a failed call shows beside its field, or else in `FormError`. */
  const submit = (action) =>
    form.handleSubmit(async (values) => {
      try {
        await action(values);
      } catch (failure) {
        const hasField = failure.field && form.getValues(failure.field) !== undefined;
        form.setError(hasField ? failure.field : 'root.server', { message: errorMessage(failure) });
      }
    });

  return { ...form, submit };
}
