import * as z from 'zod';

import { isTranslationStale, listUnfilledPlaceholders } from './textValues.js';

function createFieldIssue(field, message) {
  return { code: 'custom', path: [field], message };
}

export function listPlaceholderIssues(values) {
  const isFilled = listUnfilledPlaceholders(values).length === 0;
  return isFilled ? [] : [createFieldIssue('placeholderValues', 'Fill this in.')];
}

/**
 * Returns the schema of a form with English and Spanish text. It parses `createRequest(values)` with
 * `requestSchema`, adds `listIssues(values, request)`, and refuses a stale translation.
 */
export function createTextFormSchema({ requestSchema, createRequest, listIssues = () => [] }) {
  return z.transform((values, context) => {
    const request = createRequest(values);
    const result = requestSchema.safeParse(request);
    context.issues.push(...listIssues(values, request), ...(result.error?.issues ?? []));
    if (isTranslationStale(values)) {
      context.issues.push(createFieldIssue('translatedFrom', 'Check the Spanish first.'));
    }
    return result.data;
  });
}
