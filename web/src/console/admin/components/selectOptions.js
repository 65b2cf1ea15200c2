/** Converts `{value: {label}}` to the options of a FormTextField. */
export function listOptions(descriptionsByValue) {
  return Object.entries(descriptionsByValue).map(([value, { label }]) => ({ value, label }));
}
