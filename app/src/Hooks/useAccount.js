import { useSelector } from 'react-redux';
import { selectAgent, selectPreferences } from '../Store/selectors.js';
import { useRuntime, useSession } from './runtime.js';

// { status, key, lastLoginId, ending: { message, waiting }, holdsUnsentWork, problem }
export const useSessionState = () => useSelector(state => state.session);

// { signIn(credentials), signOut(), start() }. `start` tries again when blocked.
export const useAccount = () => useRuntime().account;

export const useAgent = () => useSelector(selectAgent);

export const usePreferences = () => useSelector(selectPreferences);

// Dismissing it lasts for the session, so a later reset invites again.
export const usePasswordInvitation = () => {
  const session = useSession();
  const { passwordIsTemporary } = useAgent();
  const { passwordInviteDismissedIn } = usePreferences();
  return {
    isShown: passwordIsTemporary && passwordInviteDismissedIn !== session.key,
    dismiss: () =>
      session.setPreferences({ passwordInviteDismissedIn: session.key }),
  };
};
