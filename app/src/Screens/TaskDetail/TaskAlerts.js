import {
  isCancelled,
  isInProgress,
  labelOfProblem,
} from '../../../../contract/taskStates.js';
import { useSession } from '../../Hooks/runtime.js';
import { destinationAt } from '../../Hooks/useDirections.js';
import { useAvailability } from '../../Hooks/useSync.js';
import { Banner } from '../../Widgets/Banner.js';
import { Button } from '../../Widgets/Button.js';
import { SyncBanners } from '../../Widgets/SyncBanners.js';
import { DESTINATION_CHANGED, REPORTED_DONE } from '../../Widgets/taskChips.js';
import { attempt } from '../../Widgets/Toast.js';
import { NavigateAgainButton } from '../Navigate/NavigateButton.js';
import { Failures } from '../Sync/UnsentWork.js';
import { REPORTED_DONE_WARNING } from './askBeforeStart.js';

export const DestinationBanner = ({ task, children }) =>
  task.destinationChanged && (
    <Banner
      tone={DESTINATION_CHANGED.tone}
      icon={DESTINATION_CHANGED.icon}
      title={DESTINATION_CHANGED.label}
      text={`Your admin changed it after you set off. Go to ${destinationAt(task, task.destinationChanged).address}.`}
    >
      {children}
    </Banner>
  );

export const ReportedDoneBanner = ({ task }) =>
  task.reportedDone && (
    <Banner
      tone={REPORTED_DONE.tone}
      icon={REPORTED_DONE.icon}
      {...REPORTED_DONE_WARNING}
    />
  );

const OpenProblemBanner = ({ problem }) => (
  <Banner
    tone="warning"
    title={problem.isPending ? 'Report not sent yet' : 'Waiting for the office'}
    text={`Reported: ${labelOfProblem(problem)}. You can start the task again at any time.`}
  />
);

const GoOnlineOffer = () => {
  const session = useSession();
  return (
    useAvailability().availability === 'offline' && (
      <Banner
        slim
        icon="moon"
        title="You are Offline"
        aside={
          <Button
            compact
            kind="raised"
            title="Go Online"
            onPress={() => attempt(session.setAvailability('online'))}
          />
        }
      />
    )
  );
};

// How many of these the task has, so that the page can scroll up to a new one.
export const countAlerts = task =>
  [
    task.destinationChanged,
    task.reportedDone,
    task.hasFailed,
    isCancelled(task),
  ].filter(Boolean).length;

// What the agent must know before reading on, the most urgent first.
export const TaskAlerts = ({ task }) => (
  <>
    <DestinationBanner task={task}>
      <NavigateAgainButton task={task} />
    </DestinationBanner>
    <ReportedDoneBanner task={task} />
    {task.isPending && <Failures taskId={task.id} />}
    <SyncBanners taskId={task.id} />
    {isCancelled(task) && (
      <Banner
        tone="danger"
        icon="close-circle"
        title="Your admin called this task off"
        text="There is nothing more to do."
      />
    )}
    {task.hasOpenProblem && (
      <OpenProblemBanner problem={task.problems.at(-1)} />
    )}
    {isInProgress(task) && <GoOnlineOffer />}
  </>
);
