import { TextInput } from '@mantine/core';
import { useFormContext, useWatch } from 'react-hook-form';
import { readLoginId } from '../../../contract/loginId.js';
import { Field } from '../widgets/Form.jsx';

const VERBATIM = {
  autoComplete: 'off',
  autoCapitalize: 'none',
  spellCheck: false,
};

export const IdentityFields = () => {
  const typed = useWatch({ name: 'loginId' });
  const { loginId = typed } = readLoginId(typed);
  return (
    <>
      <Field
        as={TextInput}
        name="name"
        label="Name"
        autoComplete="off"
        data-autofocus
      />
      <Field
        as={TextInput}
        name="loginId"
        label="Login ID"
        description={
          loginId === typed
            ? 'Their email, or their mobile number with + and the country code.'
            : `Will be saved as ${loginId}`
        }
        {...VERBATIM}
      />
    </>
  );
};

// Left empty it is null, which asks the server to generate one.
export const TemporaryPasswordField = props => {
  const { setValue, formState } = useFormContext();
  return (
    <Field
      as={TextInput}
      name="password"
      label="Temporary password"
      description="Leave it empty to get one that is easy to read aloud."
      value={useWatch({ name: 'password' }) ?? ''}
      onChange={({ target }) =>
        setValue('password', target.value || null, {
          shouldDirty: true,
          shouldValidate: formState.isSubmitted,
        })
      }
      {...VERBATIM}
      {...props}
    />
  );
};
