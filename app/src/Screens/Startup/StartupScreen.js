import { needsHttps } from '../../Device/browser';
import { useOpenInOtherTab } from '../../Device/otherTab';
import { useAccount, useSessionState } from '../../Hooks/useAccount.js';
import { Button } from '../../Widgets/Button.js';
import { Page } from '../../Widgets/Page.js';
import { StandaloneMessage } from './StandaloneMessage.js';

// Shown until saved data has been read, or for as long as it cannot be.
export const StartupScreen = () => {
  const { problem } = useSessionState();
  const account = useAccount();
  const isInOtherTab = useOpenInOtherTab();

  if (needsHttps) {
    return (
      <StandaloneMessage
        icon="lock-open-outline"
        tone="warning"
        title="This address is not secure"
        text="Fleet Field needs an address that starts with https. Ask your company admin for it."
      />
    );
  }
  if (isInOtherTab) {
    return (
      <StandaloneMessage
        icon="browsers-outline"
        title="Fleet Field is open in another tab"
        text="Close that tab, and this one carries on."
      />
    );
  }
  return problem ? (
    <StandaloneMessage
      icon="folder-open-outline"
      tone="warning"
      title="Fleet Field cannot start"
      text={problem}
    >
      <Button title="Try again" onPress={account.start} />
    </StandaloneMessage>
  ) : (
    <Page />
  );
};
