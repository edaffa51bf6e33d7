import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { countOf } from '../../../../contract/messages.js';
import { useSession } from '../../Hooks/runtime.js';
import { useAccount } from '../../Hooks/useAccount.js';
import { Button } from '../../Widgets/Button.js';
import { askToConfirm } from '../../Widgets/QuestionSheet.js';
import { attempt } from '../../Widgets/Toast.js';

const askToSignOutAnyway = unsent =>
  askToConfirm({
    title: `${countOf(unsent, 'change')} not sent yet`,
    text: 'Your admin cannot see this work yet. It stays on this phone, and is sent when you next sign in here. Signing out sets you Offline.',
    confirmTitle: 'Sign out anyway',
    cancelTitle: 'Stay signed in',
  });

export const SignOutButton = () => {
  const navigation = useNavigation();
  const account = useAccount();
  const session = useSession();
  const [isBusy, setBusy] = useState(false);

  const sendThenSignOut = async () => {
    const unsent = await session.sendWaiting();
    // Going back while the work was being sent is a change of mind.
    if (!navigation.isFocused()) {
      return;
    }
    if (unsent === 0 || (await askToSignOutAnyway(unsent))) {
      await account.signOut();
    }
  };

  return (
    <Button
      kind="danger"
      title="Sign out"
      icon="log-out-outline"
      busy={isBusy}
      onPress={async () => {
        setBusy(true);
        await attempt(sendThenSignOut());
        setBusy(false);
      }}
    />
  );
};
