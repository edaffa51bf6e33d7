import { isInProgress } from '../../../../contract/taskStates.js';
import { Notice } from '../../widgets/Notice.jsx';

export const StartedNotice = ({ tasks }) => {
  const started = tasks.filter(isInProgress);
  return (
    started.length > 0 && (
      <Notice tone="primary">
        {started.length > 1 ? (
          `${started.length} of these are in progress`
        ) : (
          <>
            <bdi>{started[0].agentName}</bdi> has started{' '}
            <bdi>{tasks.length > 1 ? started[0].reference : 'this task'}</bdi>
          </>
        )}
        . The next agent starts afresh, and any photos so far are kept as
        unapplied work.
      </Notice>
    )
  );
};
