// Only what was edited in a form, so that saving it does not undo another
// admin's change to a different field.
export const editedValues = (form, values) =>
  Object.fromEntries(
    Object.entries(values).filter(
      ([name]) => form.getValues(name) !== form.formState.defaultValues[name],
    ),
  );
