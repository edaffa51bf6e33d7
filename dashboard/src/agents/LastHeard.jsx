import { CHECK_IN_SECONDS } from '../../../contract/limits.js';
import { formatAgo, formatTime } from '../time.js';
import { isOnline } from './agentState.js';

const QUIET_AFTER_MS = 5 * CHECK_IN_SECONDS * 1000;

export const QUIET_PHONES =
  'Quiet does not mean off work. An iPhone goes quiet whenever the app is in the background, and any phone does without signal.';

export const LastHeard = ({ agent, now }) => {
  if (!agent.lastSeenAt) {
    return <div className="note">Has not signed in yet</div>;
  }
  const isQuiet =
    isOnline(agent) && now - new Date(agent.lastSeenAt) > QUIET_AFTER_MS;
  return (
    <div title={formatTime(agent.lastSeenAt)}>
      {formatAgo(agent.lastSeenAt, now)}
      {isQuiet && (
        <div className="note">Quiet: the app may be in the background</div>
      )}
    </div>
  );
};
