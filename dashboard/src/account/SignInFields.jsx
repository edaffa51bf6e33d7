import { PasswordInput, TextInput } from '@mantine/core';
import { LIMITS } from '../../../contract/limits.js';
import { Field } from '../widgets/Form.jsx';

export const EmailField = props => (
  <Field
    as={TextInput}
    name="email"
    label="Email"
    inputMode="email"
    autoComplete="username"
    autoCapitalize="none"
    {...props}
  />
);

export const PasswordField = ({ isNew, ...props }) => (
  <Field
    as={PasswordInput}
    name="password"
    label="Password"
    autoComplete={isNew ? 'new-password' : 'current-password'}
    description={isNew && `${LIMITS.passwordMin} or more characters.`}
    visibilityToggleButtonProps={{ 'aria-label': 'Show or hide' }}
    {...props}
  />
);
