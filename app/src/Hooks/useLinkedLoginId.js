import { useEffect, useState } from 'react';
import { loginIdInLink } from '../../../contract/signInLink.js';
import { removeLinkFromAddress } from '../Device/browser';
import { useRuntime } from './runtime.js';
import { useAccount, useSessionState } from './useAccount.js';

// The login ID in the last sign-in link that was opened, until someone signs in.
export const useLinkedLoginId = () => {
  const { links } = useRuntime().device;
  const account = useAccount();
  const { key, status } = useSessionState();
  const [loginId, setLoginId] = useState(null);
  useEffect(
    () => links.onOpenUrl(url => setLoginId(loginIdInLink(url))),
    [links],
  );
  useEffect(() => {
    if (key) {
      setLoginId(null);
      removeLinkFromAddress();
    }
  }, [key]);
  // The card says to install first, and the home-screen icon opens no link.
  useEffect(() => {
    if (loginId && status === 'signedOut') {
      account.rememberLoginId(loginId);
    }
  }, [account, loginId, status]);
  return loginId;
};
