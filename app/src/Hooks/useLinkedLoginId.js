import { useEffect, useState } from 'react';
import { loginIdInLink } from '../../../contract/signInLink.js';
import { useRuntime } from './runtime.js';
import { useSessionState } from './useAccount.js';

// The login ID in the last sign-in link that was opened, until someone signs in.
export const useLinkedLoginId = () => {
  const { links } = useRuntime().device;
  const { key } = useSessionState();
  const [loginId, setLoginId] = useState(null);
  useEffect(
    () => links.onOpenUrl(url => setLoginId(loginIdInLink(url))),
    [links],
  );
  useEffect(() => {
    if (key) {
      setLoginId(null);
    }
  }, [key]);
  return loginId;
};
