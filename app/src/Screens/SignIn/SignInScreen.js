import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { MESSAGES } from '../../../../contract/messages.js';
import { credentials } from '../../../../contract/sessionSchemas.js';
import { useAccount, useSessionState } from '../../Hooks/useAccount.js';
import { SPACE, TARGET } from '../../Theme/metrics.js';
import { Banner } from '../../Widgets/Banner.js';
import { Button } from '../../Widgets/Button.js';
import { Card } from '../../Widgets/Card.js';
import { Field, PasswordField, VERBATIM } from '../../Widgets/Field.js';
import { HeaderBackground } from '../../Widgets/Header.js';
import { FormPage } from '../../Widgets/Page.js';
import { RefusalBanner } from '../../Widgets/RefusalBanner.js';
import { Text } from '../../Widgets/Text.js';
import { Touchable } from '../../Widgets/Touchable.js';
import { UpdateOffer } from '../../Widgets/UpdateOffer.js';
import { Brand, OVERLAP } from './Brand.js';
import { HomeScreenHint } from './HomeScreenHint.js';
import { LastSession } from './LastSession.js';
import { LoginIdOffer } from './LoginIdOffer.js';

const styles = StyleSheet.create({
  page: { padding: 0, paddingBottom: SPACE.xs },
  card: { marginTop: -OVERLAP - 12, marginHorizontal: SPACE.m, gap: SPACE.m },
  // Shares a tall screen's spare height with the brand.
  spare: { flexGrow: 1 },
  forgot: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minHeight: TARGET,
    marginVertical: -SPACE.s,
  },
});

// A password is checked exactly as typed, and a card's is 1234-5678-9012.
const lacksDashes = typed =>
  /^\s*(\d{4}\W*){3}$/.test(typed) && !/^\d{4}-\d{4}-\d{4}$/.test(typed);

export const SignInScreen = ({ linkedLoginId }) => {
  const account = useAccount();
  const { lastLoginId } = useSessionState();
  const [failure, setFailure] = useState(null);
  const [hasForgotten, setForgotten] = useState(false);
  const { control, formState, getValues, handleSubmit, setFocus, setValue } =
    useForm({
      resolver: zodResolver(credentials),
      defaultValues: { loginId: lastLoginId, password: '' },
    });

  useEffect(() => {
    if (linkedLoginId) {
      setValue('loginId', linkedLoginId, { shouldValidate: true });
      setFailure(null);
    }
  }, [linkedLoginId, setValue]);

  // A message about one try must not stay for the next.
  const clearMessages = () => {
    setFailure(null);
    setForgotten(false);
  };

  const signIn = handleSubmit(values => {
    clearMessages();
    return account.signIn(values).then(Keyboard.dismiss, setFailure);
  }, clearMessages);

  const acceptOffer = loginId => {
    setValue('loginId', loginId, { shouldValidate: true });
    if (!getValues('password')) {
      setFocus('password');
    }
  };

  return (
    <FormPage
      style={styles.page}
      header={<HeaderBackground />}
      footer={
        <>
          {hasForgotten ? (
            <Banner title={MESSAGES.forgotPassword} />
          ) : (
            <RefusalBanner failure={failure} />
          )}
          <Button
            title="Sign in"
            busy={formState.isSubmitting}
            onPress={signIn}
          />
        </>
      }
    >
      <Brand />
      <Card style={styles.card}>
        <UpdateOffer />
        <HomeScreenHint />
        <LastSession />
        <Field
          {...VERBATIM}
          control={control}
          name="loginId"
          label="Login ID"
          hint="Your email, or mobile number with + and the country code"
          keyboardType="email-address"
          autoComplete="username"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
          onChangeText={clearMessages}
        />
        {formState.errors.loginId && (
          <LoginIdOffer control={control} onAccept={acceptOffer} />
        )}
        <PasswordField
          control={control}
          name="password"
          label="Password"
          hint={
            failure?.code === 'bad_credentials' &&
            lacksDashes(getValues('password'))
              ? 'If it is from your card, type its two dashes and no spaces'
              : undefined
          }
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={signIn}
          onChangeText={clearMessages}
        />
        <Touchable
          aria-expanded={hasForgotten}
          onPress={() => setForgotten(!hasForgotten)}
          style={styles.forgot}
        >
          <Text variant="strong" color="primary">
            Forgot password
          </Text>
        </Touchable>
      </Card>
      <View style={styles.spare} />
    </FormPage>
  );
};
