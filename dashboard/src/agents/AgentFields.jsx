import { Button, TextInput } from '@mantine/core';
import { useFormContext, useWatch } from 'react-hook-form';
import { readLoginId, suggestLoginId } from '../../../contract/loginId.js';
import { useAdmin } from '../api/account.js';
import { Field } from '../widgets/Form.jsx';

const VERBATIM = {
  autoComplete: 'off',
  autoCapitalize: 'none',
  spellCheck: false,
};

// Offers a number that was typed the local way, with its country code.
const LoginIdOffer = ({ typed }) => {
  const { setFocus, setValue } = useFormContext();
  const suggestion = suggestLoginId(typed, {
    country: useAdmin().data?.country,
    locale: navigator.language,
  });
  const accept = () => {
    setValue('loginId', suggestion, {
      shouldDirty: true,
      shouldValidate: true,
    });
    setFocus('loginId');
  };
  return (
    suggestion && (
      <Button variant="light" mr="auto" onClick={accept}>
        Use {suggestion}
      </Button>
    )
  );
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
      <LoginIdOffer typed={typed} />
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
