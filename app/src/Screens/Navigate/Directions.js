import { useDirections } from '../../Hooks/useDirections.js';
import { Banner } from '../../Widgets/Banner.js';
import { showToast } from '../../Widgets/Toast.js';
import { AppChoice } from './AppChoice.js';
import { CopyButtons } from './CopyButtons.js';
import { Destination } from './Destination.js';
import { RouteOptions } from './RouteOptions.js';

// The apps come before the options, so that they show without scrolling.
export const Directions = ({ task, isPickup, onOpened }) => {
  const { destination, options, apps, failedApp, open } = useDirections({
    task,
    isPickup,
  });
  const choose = app =>
    open(app, onOpened).catch(error => showToast(error.message, 'danger'));
  const copyButtons = <CopyButtons destination={destination} />;

  return (
    <>
      {task.status === 'cancelled' && (
        <Banner tone="warning" title="This task was cancelled" />
      )}
      <Destination destination={destination} isPickup={isPickup} />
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
      <RouteOptions options={options} />
      {!failedApp && copyButtons}
    </>
  );
};
