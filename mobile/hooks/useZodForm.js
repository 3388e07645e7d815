import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';
import { describeIssue } from '#rules/input/describe.js';
import { errorMessage } from '#mobile/platform/api-error';
import { i18n } from '#mobile/platform/i18n';
import { useOneAtATime } from './useOneAtATime';

// Zod's own error map is skipped for issues that carry a message, so they are worded afterwards.
function worded(schema) {
  async function validate(values) {
    const { data, error } = await schema.safeParseAsync(values);
    const word = (issue) => ({ path: issue.path, message: describeIssue(issue, i18n.language) });
    return error ? { issues: error.issues.map(word) } : { value: data };
  }
  return { '~standard': { validate } };
}

/** react-hook-form, checked by the same schema and worded the same way as on the server. */
export function useZodForm(schema, options) {
  const form = useForm({ resolver: standardSchemaResolver(worded(schema)), ...options });
  const run = useOneAtATime();

  function showFailure(failure) {
    const { field } = failure;
    const message = errorMessage(failure);
    if (!field || form.getValues(field) === undefined) form.setError('root.server', { message });
    // Beside its field, a message needn't begin with the field's name.
    else form.setError(field, { message: message.replace(`${field}: `, '') });
  }

  /**
   * Like `handleSubmit`, but a failed call shows beside its field, or else in `FormError`. The
   * Enter key and the button together submit once.
   */
  function submit(action) {
    const attempt = form.handleSubmit(async (values) => {
      try {
        await action(values);
      } catch (failure) {
        showFailure(failure);
      }
    });
    return (event) => run(() => attempt(event));
  }

  return { ...form, submit };
}
