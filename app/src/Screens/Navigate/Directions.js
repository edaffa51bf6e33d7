import { useState } from 'react';
import { isCancelled } from '../../../../contract/taskStates.js';
import {
  destinationAt,
  useNavigationApps,
  useOpenRoute,
} from '../../Hooks/useDirections.js';
import { Banner } from '../../Widgets/Banner.js';
import { closeAllSheets } from '../../Widgets/Sheet.js';
import { attempt } from '../../Widgets/Toast.js';
import { AppChoice } from './AppChoice.js';
import { CopyButtons } from './CopyButtons.js';
import { Destination } from './Destination.js';
import { RouteOptions } from './RouteOptions.js';

// The apps come before the options, so that they show without scrolling.
export const Directions = ({ task, place, triedAppId }) => {
  const apps = useNavigationApps();
  const open = useOpenRoute(task, place);
  const [failedId, setFailedId] = useState(triedAppId);
  const failedApp = apps.find(({ id }) => id === failedId);
  const destination = destinationAt(task, place);
  const copyButtons = <CopyButtons destination={destination} />;
  const choose = ({ id }) =>
    attempt(
      open(id, { onOpened: closeAllSheets, onFailed: () => setFailedId(id) }),
    );

  return (
    <>
      {isCancelled(task) && (
        <Banner tone="warning" title="This task was cancelled" />
      )}
      <Destination destination={destination} isPickup={place === 'sender'} />
      {apps.map(app => (
        <AppChoice key={app.id} app={app} onPress={() => choose(app)} />
      ))}
      {failedApp && (
        <>
          <Banner
            tone="danger"
            title={`${failedApp.name} did not open`}
            text="Try the other app, or copy the destination and paste it into any map."
          />
          {copyButtons}
        </>
      )}
      <RouteOptions />
      {!failedApp && copyButtons}
    </>
  );
};
