import { useIsFocused } from '@react-navigation/native';
import { useSession } from '../Hooks/runtime.js';
import { useCannotSave, useNotices } from '../Hooks/useSync.js';
import { Banner } from './Banner.js';
import { attempt } from './Toast.js';

// One banner for all of a kind, since a whole round can be reassigned at once.
const Notices = ({ notices }) => {
  const session = useSession();
  const [{ kind, message }] = notices;
  const references = notices.map(notice => notice.reference).join(', ');
  const isSent = notices.every(notice => notice.isSent);
  return (
    <Banner
      tone="danger"
      title={message}
      text={
        kind === 'taskChanged' &&
        `Your work on ${references} was not applied, but your admin ${isSent ? 'can see it' : 'will see it once it is sent'}.`
      }
      dismissLabel="Dismiss message"
      onDismiss={() =>
        attempt(Promise.all(notices.map(({ id }) => session.dismissNotice(id))))
      }
    />
  );
};

// What sync has to tell the agent. With `taskId`, only that task's notice.
// A covered screen shows none, so that each is announced once.
export const SyncBanners = ({ taskId }) => {
  const cannotSave = useCannotSave();
  const notices = useNotices().filter(({ id }) => !taskId || id === taskId);
  return (
    useIsFocused() && (
      <>
        {cannotSave && (
          <Banner
            tone="danger"
            title="This phone cannot save"
            text="Free some storage space. Until then, tasks cannot change."
          />
        )}
        {[...new Set(notices.map(notice => notice.kind))].map(kind => (
          <Notices
            key={kind}
            notices={notices.filter(notice => notice.kind === kind)}
          />
        ))}
      </>
    )
  );
};
