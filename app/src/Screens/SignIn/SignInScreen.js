import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Image, Keyboard, View } from 'react-native';
import { MESSAGES } from '../../../../contract/messages.js';
import { credentials } from '../../../../contract/sessionSchemas.js';
import logo from '../../../assets/logo.png';
import { useAccount, useSessionState } from '../../Hooks/useAccount.js';
import { SPACE, TARGET } from '../../Theme/metrics.js';
import { themedStyles } from '../../Theme/theme.js';
import { Banner } from '../../Widgets/Banner.js';
import { Button } from '../../Widgets/Button.js';
import { Card } from '../../Widgets/Card.js';
import { Field, PasswordField, VERBATIM } from '../../Widgets/Field.js';
import { HEADER_TEXT, HeaderGround } from '../../Widgets/Header.js';
import { FormPage } from '../../Widgets/Page.js';
import { RefusalBanner } from '../../Widgets/RefusalBanner.js';
import { Text } from '../../Widgets/Text.js';
import { Touchable } from '../../Widgets/Touchable.js';
import { LastSession } from './LastSession.js';

const OVERLAP = 56;

const useStyles = themedStyles(palette => ({
  page: { padding: 0, paddingBottom: SPACE.xs },
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    padding: SPACE.l,
    paddingBottom: SPACE.l + OVERLAP,
    backgroundColor: palette.header,
  },
  logo: { width: 80, height: 80, marginBottom: SPACE.s, borderRadius: 18 },
  centred: { textAlign: 'center' },
  card: { marginTop: -OVERLAP - 12, marginHorizontal: SPACE.m, gap: SPACE.m },
  // Shares a tall screen's spare height with the brand.
  spare: { flexGrow: 1 },
  forgot: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minHeight: TARGET,
    marginVertical: -SPACE.s,
  },
}));

export const SignInScreen = ({ linkedLoginId }) => {
  const styles = useStyles();
  const account = useAccount();
  const { lastLoginId } = useSessionState();
  const [failure, setFailure] = useState(null);
  const [hasForgotten, setForgotten] = useState(false);
  const { control, formState, handleSubmit, setFocus, setValue } = useForm({
    resolver: zodResolver(credentials),
    defaultValues: { loginId: lastLoginId, password: '' },
  });

  useEffect(() => {
    if (linkedLoginId) {
      setValue('loginId', linkedLoginId, { shouldValidate: true });
    }
  }, [linkedLoginId, setValue]);

  const signIn = handleSubmit(values => {
    setFailure(null);
    setForgotten(false);
    return account.signIn(values).then(Keyboard.dismiss, setFailure);
  });

  return (
    <FormPage
      style={styles.page}
      header={<HeaderGround />}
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
      <View style={styles.brand}>
        <Image aria-hidden alt="" source={logo} style={styles.logo} />
        <Text
          role="heading"
          variant="display"
          color="onHeader"
          {...HEADER_TEXT}
        >
          Fleet Field
        </Text>
        <Text color="onHeaderMuted" style={styles.centred}>
          Use the details that your admin gave you
        </Text>
      </View>
      <Card style={styles.card}>
        {!failure && <LastSession />}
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
        />
        <PasswordField
          control={control}
          name="password"
          label="Password"
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={signIn}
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
