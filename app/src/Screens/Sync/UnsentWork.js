import { useStrandedWork, useWaitingItems } from '../../Hooks/useSync.js';
import { FailedItem } from './FailedItem.js';
import { StrandedWork } from './StrandedWork.js';
import { WaitingItem } from './WaitingItem.js';

// All unsent work, what needs the agent first. A row is a queued item, or else
// the whole `work` on a task that the server does not know.
export const useUnsentRows = () => {
  const stranded = useStrandedWork();
  const items = useWaitingItems().filter(
    item => !stranded.some(({ taskId }) => taskId === item.taskId),
  );
  return [
    ...stranded.map(work => ({ id: work.taskId, taskId: work.taskId, work })),
    ...items.filter(item => item.failure),
    ...items.filter(item => !item.failure),
  ];
};

export const UnsentRow = ({ row }) => {
  if (row.work) {
    return <StrandedWork work={row.work} />;
  }
  return row.failure ? (
    <FailedItem key={row.id} item={row} />
  ) : (
    <WaitingItem item={row} />
  );
};

// The unsent work on one task that is not going through.
export const Failures = ({ taskId }) =>
  useUnsentRows()
    .filter(row => row.taskId === taskId)
    .filter(row => row.work || row.failure || row.delay)
    .map(row => <UnsentRow key={row.id} row={row} />);
