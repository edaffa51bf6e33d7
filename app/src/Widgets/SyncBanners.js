import { useIsFocused } from '@react-navigation/native';
import { useSession } from '../Hooks/runtime.js';
import { useCannotSave, useNotices } from '../Hooks/useSync.js';
import { Banner } from './Banner.js';
import { attempt } from './Toast.js';

const Notice = ({ notice: { id, kind, message, reference, isSent } }) => {
  const session = useSession();
  return (
    <Banner
      tone="danger"
      title={message}
      text={
        kind === 'taskChanged' &&
        `Your work on ${reference} was not applied, but your admin ${isSent ? 'can see it' : 'will see it once it is sent'}.`
      }
      dismissLabel="Dismiss message"
      onDismiss={() => attempt(session.dismissNotice(id))}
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
        {notices.map(notice => (
          <Notice key={notice.id} notice={notice} />
        ))}
      </>
    )
  );
};
