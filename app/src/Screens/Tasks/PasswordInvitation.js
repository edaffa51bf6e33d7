import { useNavigation } from '@react-navigation/native';
import { usePasswordInvitation } from '../../Hooks/useAccount.js';
import { Banner } from '../../Widgets/Banner.js';
import { Button } from '../../Widgets/Button.js';
import { inRow } from '../../Widgets/Row.js';
import { attempt } from '../../Widgets/Toast.js';

export const PasswordInvitation = () => {
  const navigation = useNavigation();
  const { isShown, dismiss } = usePasswordInvitation();
  return (
    isShown && (
      <Banner
        icon="key"
        text="Your password is temporary"
        dismissLabel="Not now"
        onDismiss={() => attempt(dismiss())}
      >
        <Button
          compact
          kind="raised"
          title="Change password"
          onPress={() => navigation.navigate('ChangePassword')}
          style={inRow.share}
        />
      </Banner>
    )
  );
};
