import { formatAgo, formatTime } from '../time.js';
import { isQuiet } from './agentState.js';

export const QUIET_PHONES =
  'Quiet does not mean off work. An iPhone goes quiet whenever the app is in the background, and any phone does without signal.';

export const LastHeard = ({ agent, now }) => {
  if (!agent.lastSeenAt) {
    return <div className="note">Has not signed in yet</div>;
  }
  return (
    <div title={formatTime(agent.lastSeenAt)}>
      {formatAgo(agent.lastSeenAt, now)}
      {isQuiet(agent, now) && (
        <div className="note">Quiet: the app may be in the background</div>
      )}
    </div>
  );
};
