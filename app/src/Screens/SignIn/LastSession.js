import { countOf } from '../../../../contract/messages.js';
import { useSessionState } from '../../Hooks/useAccount.js';
import { Banner } from '../../Widgets/Banner.js';

// Why the last session ended, and whether work was left. Never what the work is:
// the next agent on a shared phone reads this too.
export const LastSession = () => {
  const { ending, holdsUnsentWork } = useSessionState();
  const waiting = ending?.waiting ?? 0;
  return (
    <>
      {ending && (
        <Banner
          tone="warning"
          title={ending.message}
          text={
            waiting > 0 &&
            `${countOf(waiting, 'change')} waiting on this phone will be sent when you sign in again.`
          }
        />
      )}
      {holdsUnsentWork && waiting === 0 && (
        <Banner
          icon="cloud-upload-outline"
          text="This phone holds unsent work. It will be sent when the agent who did it signs in again."
        />
      )}
    </>
  );
};
