import { toNestErrors } from '@hookform/resolvers';
import { useForm } from 'react-hook-form';

import { describeIssue } from '../status/errorMessages.js';

// zodResolver would show the schemas' own messages, which are written for API clients.
function createResolver(schema) {
  return (values, context, options) => {
    const result = schema.safeParse(values);
    if (result.success) {
      return { values: result.data, errors: {} };
    }
    const errorsByPath = {};
    for (const issue of result.error.issues) {
      errorsByPath[issue.path.join('.')] ??= { type: issue.code, message: describeIssue(issue) };
    }
    return { values: {}, errors: toNestErrors(errorsByPath, options) };
  };
}

/** Returns a react-hook-form form that the zod `schema` validates and parses. */
export function useSchemaForm(schema, defaultValues) {
  return useForm({ resolver: createResolver(schema), defaultValues });
}
