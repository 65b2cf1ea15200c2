/** Sets the fields in `values` as if the user had edited them, and clears their errors. */
export function setFormValues(form, values) {
  for (const [name, value] of Object.entries(values)) {
    form.setValue(name, value, { shouldDirty: true });
    form.clearErrors(name);
  }
}
