import { oneLine } from '../../../../contract/navigationLinks.js';
import { useWaitingItems } from '../../Hooks/useSync.js';
import { Banner } from '../../Widgets/Banner.js';
import { Button } from '../../Widgets/Button.js';
import { inRow } from '../../Widgets/Row.js';
import { SyncBanners } from '../../Widgets/SyncBanners.js';
import { DESTINATION_CHANGED } from '../../Widgets/taskChips.js';
import { openNavigateSheet } from '../Navigate/NavigateSheet.js';
import { FailedItem } from '../Sync/FailedItem.js';

const Failures = ({ taskId }) =>
  useWaitingItems()
    .filter(item => item.taskId === taskId && item.failure)
    .map(item => <FailedItem key={item.id} item={item} />);

// What the agent must know before reading on, the most urgent first.
export const TaskAlerts = ({ task }) => (
  <>
    {task.destinationChanged && (
      <Banner
        tone={DESTINATION_CHANGED.tone}
        icon={DESTINATION_CHANGED.icon}
        title={DESTINATION_CHANGED.label}
        text={`Your admin changed it after you set off. Go to ${oneLine(task.address)}.`}
      >
        <Button
          title="Navigate again"
          icon="navigate"
          onPress={() => openNavigateSheet({ taskId: task.id })}
          style={inRow.share}
        />
      </Banner>
    )}
    {task.hasFailed && <Failures taskId={task.id} />}
    <SyncBanners taskId={task.id} />
    {task.status === 'cancelled' && (
      <Banner
        tone="danger"
        icon="close-circle"
        title="Your admin called this task off"
        text="There is nothing more to do."
      />
    )}
  </>
);
