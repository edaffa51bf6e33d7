import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { countOf } from '../../../../contract/messages.js';
import { useSession } from '../../Hooks/runtime.js';
import { useAccount } from '../../Hooks/useAccount.js';
import { Button } from '../../Widgets/Button.js';
import { ConfirmSheet } from '../../Widgets/Sheet.js';
import { attempt } from '../../Widgets/Toast.js';

export const SignOutButton = () => {
  const navigation = useNavigation();
  const account = useAccount();
  const session = useSession();
  const [isBusy, setBusy] = useState(false);
  const [unsent, setUnsent] = useState(0);

  const whileBusy = async work => {
    setUnsent(0);
    setBusy(true);
    await attempt(work());
    setBusy(false);
  };

  const sendThenSignOut = async () => {
    const remaining = await session.sendWaiting();
    // Going back while the work was being sent is a change of mind.
    if (!navigation.isFocused()) {
      return;
    }
    setUnsent(remaining);
    if (remaining === 0) {
      await account.signOut();
    }
  };

  return (
    <>
      <Button
        kind="danger"
        title="Sign out"
        icon="log-out-outline"
        busy={isBusy}
        onPress={() => whileBusy(sendThenSignOut)}
      />
      {unsent > 0 && (
        <ConfirmSheet
          title={`${countOf(unsent, 'change')} not sent yet`}
          text="Your admin cannot see this work yet. It stays on this phone, and is sent when you next sign in here. Signing out sets you Offline."
          confirmTitle="Sign out anyway"
          cancelTitle="Stay signed in"
          onConfirm={() => whileBusy(account.signOut)}
          onClose={() => setUnsent(0)}
        />
      )}
    </>
  );
};
