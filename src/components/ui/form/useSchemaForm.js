import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { describeIssue } from '../../../text/errorMessages.js';

// Messages set in the shared schemas override a zod error map, so issues are translated here.
function translateIssues(schema, t) {
  return z.transform((values, context) => {
    const { data, error } = schema.safeParse(values);
    for (const issue of error?.issues ?? []) {
      context.addIssue({ ...issue, message: describeIssue(issue, t) });
    }
    return data;
  });
}

/** `useForm`, validated by the zod `schema`, with error messages in the user's words. */
export function useSchemaForm(schema, formOptions) {
  const { t } = useTranslation();
  return useForm({ resolver: zodResolver(translateIssues(schema, t)), ...formOptions });
}
