import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { LIMITS } from '../../../../contract/limits.js';
import { passwordChangeBody } from '../../../../contract/sessionSchemas.js';
import { useSession } from '../../Hooks/runtime.js';
import { Button } from '../../Widgets/Button.js';
import { Card } from '../../Widgets/Card.js';
import { PasswordField } from '../../Widgets/Field.js';
import { Header } from '../../Widgets/Header.js';
import { FormPage } from '../../Widgets/Page.js';
import { RefusalBanner } from '../../Widgets/RefusalBanner.js';
import { Text } from '../../Widgets/Text.js';
import { showToast } from '../../Widgets/Toast.js';

const fieldProblemsOf = ({ code, message, reply }) =>
  Object.entries(
    code === 'wrong_password'
      ? { currentPassword: message }
      : (reply?.fields ?? {}),
  );

export const ChangePasswordScreen = ({ navigation }) => {
  const session = useSession();
  const [failure, setFailure] = useState(null);
  const [knownPassword, setKnownPassword] = useState(session.temporaryPassword);
  const { control, formState, handleSubmit, setError, setFocus, setValue } =
    useForm({
      resolver: zodResolver(passwordChangeBody),
      defaultValues: { currentPassword: knownPassword ?? '', newPassword: '' },
    });

  const save = handleSubmit(async passwords => {
    setFailure(null);
    try {
      await session.changePassword(passwords);
      showToast('Password changed');
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    } catch (error) {
      if (knownPassword && error.code === 'wrong_password') {
        setKnownPassword(null);
        setValue('currentPassword', '');
      }
      const problems = fieldProblemsOf(error);
      problems.forEach(([name, message]) => setError(name, { message }));
      setFailure(problems.length > 0 ? null : error);
    }
  });

  return (
    <FormPage
      header={<Header title="Change password" />}
      footer={
        <>
          <RefusalBanner failure={failure} />
          <Button
            title="Save password"
            busy={formState.isSubmitting}
            onPress={save}
          />
        </>
      }
    >
      <Card>
        {!knownPassword && (
          <PasswordField
            control={control}
            name="currentPassword"
            label="Current password"
            autoComplete="current-password"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('newPassword')}
          />
        )}
        <PasswordField
          control={control}
          name="newPassword"
          label="New password"
          hint={`${LIMITS.passwordMin} or more characters. A few unrelated words work well.`}
          autoComplete="new-password"
          returnKeyType="done"
          onSubmitEditing={() => !formState.isSubmitting && save()}
        />
      </Card>
      <Text variant="small" color="mutedText">
        You stay signed in here. Any other phone is signed out.
      </Text>
    </FormPage>
  );
};
