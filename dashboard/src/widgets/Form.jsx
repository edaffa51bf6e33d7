import { Button, Group, Stack } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { FormProvider, useController, useFormContext } from 'react-hook-form';
import { ErrorNotice } from './Notice.jsx';

// Refusals that are about one field, though the reply need not name it.
const FIELD_OF_CODE = {
  login_id_taken: 'loginId',
  wrong_password: 'currentPassword',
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
export const Form = ({ form, onSave, children }) => {
  const isSaving = useRef(false);
  const { mutateAsync } = useMutation({
    mutationFn: values => onSave(values),
  });
  const save = form.handleSubmit(values =>
    mutateAsync(values).catch(error => showRefusal(form, error)),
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

// A quick refusal must not let the rest of a double click answer it.
const ignoreSecondClick = event => event.detail > 1 && event.preventDefault();

export const FormActions = ({ label, onCancel }) => {
  const { errors, isSubmitting } = useFormContext().formState;
  return (
    <>
      <ErrorNotice error={errors.root?.server} />
      <Group justify="flex-end" gap={8} mt={8} grow={!onCancel}>
        {onCancel && (
          <Button variant="default" onClick={onCancel}>
            Cancel
          </Button>
        )}
        <Button
          type="submit"
          loading={isSubmitting}
          onClick={ignoreSecondClick}
        >
          {label}
        </Button>
      </Group>
    </>
  );
};
