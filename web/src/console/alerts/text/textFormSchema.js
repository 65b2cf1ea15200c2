import { hasMalformedPlaceholder } from '@quadlight/common/placeholders.js';
import * as z from 'zod';

import {
  hasPartialPlaceholder,
  isTranslationStale,
  listStalePlaceholders,
  listUnfilledPlaceholders,
} from './textValues.js';

export function createFieldIssue(field, message) {
  return { code: 'custom', path: field.split('.'), message };
}

/** Returns `[field, text]` for each of the form's four texts. */
export function listTextEntries({ title, body, translations: { es } }) {
  return Object.entries({
    title,
    body,
    'translations.es.title': es.title,
    'translations.es.body': es.body,
  });
}

export function listPlaceholderIssues(values) {
  // A template that release 1.0.0 stored can have a malformed placeholder, such as "{building}".
  const isBroken = (text) =>
    hasPartialPlaceholder(text, values.placeholderNames) ||
    (Boolean(values.templateId) && hasMalformedPlaceholder(text));
  const issues = listTextEntries(values)
    .filter(([, text]) => isBroken(text))
    .map(([field]) =>
      createFieldIssue(field, 'Part of a blank is left here. Replace it with your words.')
    );
  if (listUnfilledPlaceholders(values).length > 0) {
    issues.push(createFieldIssue('placeholderValues', 'Fill this in.'));
  }
  if (listStalePlaceholders(values).length > 0) {
    issues.push(createFieldIssue('placeholderSources', 'Check the Spanish first.'));
  }
  return issues;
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
