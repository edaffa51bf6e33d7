import { Button } from '../../Widgets/Button.js';
import { inRow } from '../../Widgets/Row.js';
import { openNavigateSheet } from './NavigateSheet.js';

// Always opens the sheet, which is where the choice of app is changed.
export const NavigateButton = ({ task, place = 'recipient', ...button }) => (
  <Button
    kind="secondary"
    title="Navigate"
    icon="navigate"
    onPress={() => openNavigateSheet(task, place)}
    style={inRow.share}
    {...button}
  />
);

// Leads to whichever place changed after the agent set off to it.
export const NavigateAgainButton = ({ task, ...button }) => (
  <NavigateButton
    task={task}
    place={task.destinationChanged}
    kind="primary"
    title="Navigate again"
    {...button}
  />
);
