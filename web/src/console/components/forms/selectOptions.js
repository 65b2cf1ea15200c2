/** Converts a map from values to `{label}` into the `options` of a select. */
export function listOptions(choices) {
  return Object.entries(choices).map(([value, { label }]) => ({ value, label }));
}

/** Makes a select show the label of its option whose value is ''. */
export const EMPTY_OPTION_SLOT_PROPS = {
  select: { displayEmpty: true },
  inputLabel: { shrink: true },
};
