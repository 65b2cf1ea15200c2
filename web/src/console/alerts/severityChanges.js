/**
 * Returns the form values that change with `severity`. An emergency is an emergency notification,
 * and lowering the severity again restores the category from before.
 */
export function getSeverityChanges(values, severity) {
  if (severity === 'emergency') {
    return { cleryCategory: 'emergencyNotification', previousCleryCategory: values.cleryCategory };
  }
  if (values.severity === 'emergency' && values.cleryCategory === 'emergencyNotification') {
    return { cleryCategory: values.previousCleryCategory || 'general' };
  }
  return {};
}
