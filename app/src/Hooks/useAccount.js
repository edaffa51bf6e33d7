import { useSelector } from 'react-redux';
import { selectAgent, selectPreferences } from '../Store/selectors.js';
import { useRuntime } from './runtime.js';

// { status, key, lastLoginId, ending: { message, waiting }, holdsUnsentWork, problem }
export const useSessionState = () => useSelector(state => state.session);

// { signIn(credentials), signOut(), start() }. `start` tries again when blocked.
export const useAccount = () => useRuntime().account;

export const useAgent = () => useSelector(selectAgent);

export const usePreferences = () => useSelector(selectPreferences);
