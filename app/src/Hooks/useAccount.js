import { useSelector } from 'react-redux';
import {
  selectAgent,
  selectPreferences,
  selectSetOfflineAt,
} from '../Store/selectors.js';
import { useRuntime, useSession } from './runtime.js';

// { status, key, lastLoginId, lastCountry, ending: { message, waiting }, holdsUnsentWork, problem }
export const useSessionState = () => useSelector(state => state.session);

// { signIn(credentials), signOut(), rememberLoginId(id), start() }. `start` tries
// again when blocked.
export const useAccount = () => useRuntime().account;

export const useAgent = () => useSelector(selectAgent);

export const usePreferences = () => useSelector(selectPreferences);

export const useSetOfflineAt = () => useSelector(selectSetOfflineAt);

// For a banner that stays dismissed until its `occasion` changes. It is not
// shown while there is none. `preference` names where the dismissal is kept.
export const useDismissible = (preference, occasion) => {
  const session = useSession();
  const dismissed = usePreferences()[preference];
  return {
    isShown: Boolean(occasion) && dismissed !== occasion,
    dismiss: () => session.setPreferences({ [preference]: occasion }),
  };
};
