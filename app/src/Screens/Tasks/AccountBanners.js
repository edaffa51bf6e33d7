import { useNavigation } from '@react-navigation/native';
import { countOf, MESSAGES } from '../../../../contract/messages.js';
import { useSession } from '../../Hooks/runtime.js';
import {
  useAgent,
  useDismissible,
  useSetOfflineAt,
} from '../../Hooks/useAccount.js';
import { Banner } from '../../Widgets/Banner.js';
import { Button } from '../../Widgets/Button.js';
import { inRow } from '../../Widgets/Row.js';
import { attempt } from '../../Widgets/Toast.js';
import { formatTime } from '../../Widgets/wording.js';

const DismissibleBanner = ({ preference, occasion, action, ...banner }) => {
  const { isShown, dismiss } = useDismissible(preference, occasion);
  return (
    isShown && (
      <Banner
        dismissLabel="Dismiss"
        {...banner}
        onDismiss={() => attempt(dismiss())}
      >
        {action && (
          <Button compact kind="raised" style={inRow.share} {...action} />
        )}
      </Banner>
    )
  );
};

export const AccountBanners = () => {
  const navigation = useNavigation();
  const session = useSession();
  const setOfflineAt = useSetOfflineAt();
  const { passwordIsTemporary, waitingElsewhere = 0 } = useAgent();
  return (
    <>
      <DismissibleBanner
        preference="setOfflineDismissed"
        occasion={setOfflineAt}
        tone="warning"
        icon="moon"
        title={MESSAGES.setOfflineByAdmin}
        text={
          setOfflineAt &&
          `Since ${formatTime(setOfflineAt)}. You keep your tasks.`
        }
        action={{
          title: 'Go Online',
          onPress: () => attempt(session.setAvailability('online')),
        }}
      />
      <DismissibleBanner
        preference="waitingElsewhereDismissed"
        occasion={waitingElsewhere > 0 && `${session.key} ${waitingElsewhere}`}
        tone="warning"
        icon="phone-portrait"
        title="Another phone holds unsent work"
        text={`Open the app there with signal, and sign in if it asks, to send ${countOf(waitingElsewhere, 'change')}.`}
      />
      <DismissibleBanner
        preference="passwordInviteDismissedIn"
        occasion={passwordIsTemporary && session.key}
        icon="key"
        text="Your password is temporary"
        dismissLabel="Not now"
        action={{
          title: 'Change password',
          onPress: () => navigation.navigate('ChangePassword'),
        }}
      />
    </>
  );
};
