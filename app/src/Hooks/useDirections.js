import { useEffect, useRef, useState } from 'react';
import {
  destinationOf,
  NAVIGATION_APPS,
  supportsMode,
} from '../../../contract/navigationLinks.js';
import {
  appIdsInOrder,
  isKnownMissing,
  openDirections,
} from '../Workflows/Directions/directions.js';
import { useRuntime, useSession } from './runtime.js';
import { usePreferences } from './useAccount.js';

// Asked afresh at each mount, since apps come and go. Nothing waits for it.
const useMissingApps = device => {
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

// The way to a task's location, or with `isPickup` to its sender's address.
export const useDirections = ({ task, isPickup }) => {
  const { device } = useRuntime();
  const session = useSession();
  const { navigationApp, travelMode, avoidTolls, avoidHighways } =
    usePreferences();
  const missing = useMissingApps(device);
  const isOpening = useRef(false);
  const [failedApp, setFailedApp] = useState(null);

  const options = { mode: travelMode, avoidTolls, avoidHighways };
  const destination = destinationOf(
    isPickup ? { address: task.senderAddress } : task,
  );

  // Opens before it saves: a browser allows a new tab only straight after a
  // tap, and a full phone must still be able to navigate.
  const open = async (app, onOpened) => {
    if (isOpening.current) {
      return;
    }
    isOpening.current = true;
    const route = { appId: app.id, destination, options };
    if (await openDirections(device, route)) {
      onOpened();
      await Promise.all([
        session.setOff(task.id, { place: isPickup ? 'sender' : 'recipient' }),
        session.setPreferences({ navigationApp: app.id }),
      ]);
    } else {
      isOpening.current = false;
      setFailedApp(app);
    }
  };

  return {
    destination,
    options,
    failedApp,
    open,
    apps: appIdsInOrder(navigationApp).map(id => ({
      id,
      name: NAVIGATION_APPS[id].name,
      isLastChoice: id === navigationApp,
      isMissing: Boolean(missing[id]),
      canDoMode: supportsMode(id, travelMode),
    })),
  };
};
