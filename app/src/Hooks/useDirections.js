import { useEffect, useRef, useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import {
  NAVIGATION_APPS,
  supportsMode,
} from '../../../contract/navigationLinks.js';
import { selectPreferences } from '../Store/selectors.js';
import { destinationAt } from '../Store/taskFacts.js';
import {
  appIdsInOrder,
  isKnownMissing,
  openDirections,
} from '../Workflows/Directions/directions.js';
import { useRuntime, useSession } from './runtime.js';

export { destinationAt };

// The id of the navigation app that the agent last used, if any.
export const useLastAppId = () =>
  useSelector(state => selectPreferences(state).navigationApp);

export const useRouteOptions = () =>
  useSelector(state => {
    const { travelMode, avoidTolls, avoidHighways } = selectPreferences(state);
    return { mode: travelMode, avoidTolls, avoidHighways };
  }, shallowEqual);

// Asked afresh at each mount, since apps come and go. Nothing waits for it.
const useMissingApps = () => {
  const { device } = useRuntime();
  const [missing, setMissing] = useState({});
  useEffect(() => {
    Object.keys(NAVIGATION_APPS).forEach(async appId => {
      if (await isKnownMissing(device, appId)) {
        setMissing(known => ({ ...known, [appId]: true }));
      }
    });
  }, [device]);
  return missing;
};

// Both apps, the last one used first.
export const useNavigationApps = () => {
  const lastAppId = useLastAppId();
  const { mode } = useRouteOptions();
  const missing = useMissingApps();
  return appIdsInOrder(lastAppId).map(id => ({
    id,
    name: NAVIGATION_APPS[id].name,
    isLastChoice: id === lastAppId,
    isMissing: Boolean(missing[id]),
    canDoMode: supportsMode(id, mode),
  }));
};

// Gives `open(appId, { onOpened, onFailed })`, which starts guidance to the
// task's 'recipient' or 'sender'. It rejects if the choice cannot be saved.
export const useOpenRoute = (task, place) => {
  const { device } = useRuntime();
  const session = useSession();
  const options = useRouteOptions();
  const isOpening = useRef(false);

  // Opens before it saves: a browser allows a new tab only straight after a
  // tap, and a full phone must still be able to navigate.
  const open = async (appId, { onOpened, onFailed }) => {
    const destination = destinationAt(task, place);
    if (await openDirections(device, { appId, destination, options })) {
      onOpened?.();
      await Promise.all([
        session.setOff(task.id, { place }),
        session.setPreferences({ navigationApp: appId }),
      ]);
    } else {
      onFailed();
    }
  };

  return async (...request) => {
    if (!isOpening.current) {
      isOpening.current = true;
      await open(...request).finally(() => (isOpening.current = false));
    }
  };
};
