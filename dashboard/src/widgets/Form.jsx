import { Button, Group, Stack } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { FormProvider, useController, useFormContext } from 'react-hook-form';
import { ErrorNotice } from './Notice.jsx';

const ALTERNATIVE = 'alternative';

// Refusals that are about one field, though the reply does not name it.
const FIELD_OF_CODE = {
  agent_offline: 'override',
  agent_disabled: 'agentId',
  task_limit: 'agentId',
};

const showRefusal = (form, { code, message, fields }) => {
  const faults = Object.entries(
    code in FIELD_OF_CODE ? { [FIELD_OF_CODE[code]]: message } : { ...fields },
  ).filter(([name]) => name in form.getValues());
  if (faults.length === 0) {
    form.setError('root.server', { message });
  }
  faults.forEach(([name, fault], index) =>
    form.setError(name, { message: fault }, { shouldFocus: index === 0 }),
  );
};

// Saves once however often it is submitted, and shows a refusal by its field.
// `onSave` gets the values, and whether the alternative button was pressed.
export const Form = ({ form, onSave, children }) => {
  const isSaving = useRef(false);
  const { mutateAsync } = useMutation({
    mutationFn: ({ values, submitter }) =>
      onSave(values, { isAlternative: submitter?.name === ALTERNATIVE }),
  });
  const save = form.handleSubmit((values, { nativeEvent: { submitter } }) =>
    mutateAsync({ values, submitter }).catch(error => showRefusal(form, error)),
  );
  const submit = async event => {
    event.preventDefault();
    if (!isSaving.current) {
      isSaving.current = true;
      await save(event);
      isSaving.current = false;
    }
  };
  return (
    <FormProvider {...form}>
      <Stack component="form" onSubmit={submit}>
        {children}
      </Stack>
    </FormProvider>
  );
};

// Binds a Mantine input, given as `as`, to a field of the surrounding form.
export const Field = ({ as: Input, name, onBlur, ...input }) => {
  const { field, fieldState } = useController({ name });
  return (
    <Input
      {...field}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...input}
      description={!fieldState.error && input.description}
    />
  );
};

// `alternative` labels a second way to save. It follows the main button in the
// document, because Enter presses the first.
export const FormActions = ({ label, alternative, onCancel }) => {
  const { errors, isSubmitting } = useFormContext().formState;
  return (
    <>
      <ErrorNotice error={errors.root?.server} />
      <Group justify="flex-end" gap={8} mt={8} grow={!onCancel}>
        {onCancel && (
          <Button variant="default" style={{ order: -2 }} onClick={onCancel}>
            Cancel
          </Button>
        )}
        <Button type="submit" loading={isSubmitting}>
          {label}
        </Button>
        {alternative && (
          <Button
            type="submit"
            name={ALTERNATIVE}
            variant="outline"
            style={{ order: -1 }}
          >
            {alternative}
          </Button>
        )}
      </Group>
    </>
  );
};
