/** Returns the user's words for an ApiError or an outbox refusal: the text at `errors.<code>`. */
export function describeError(error, t) {
  return t([`errors.${error.code}`, 'errors.unexpected']);
}

/** Returns the user's words for a zod issue. */
export function describeIssue(issue, t) {
  if (issue.params?.code) {
    return t([`errors.${issue.params.code}`, 'form.invalid']);
  }
  if (issue.origin === 'string' && issue.code === 'too_small') {
    return issue.minimum > 1 ? t('form.tooShort', { minimum: issue.minimum }) : t('form.required');
  }
  if (issue.origin === 'string' && issue.code === 'too_big') {
    return t('form.tooLong', { maximum: issue.maximum });
  }
  if (issue.format === 'email') {
    return t('form.invalidEmail');
  }
  if (issue.code === 'invalid_value') {
    return t('form.choiceRequired');
  }
  return issue.code === 'invalid_type' ? t('form.required') : t('form.invalid');
}
