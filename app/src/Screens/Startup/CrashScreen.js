import { useSession } from '../../Hooks/runtime.js';
import { Button } from '../../Widgets/Button.js';
import { StandaloneMessage } from './StandaloneMessage.js';

export const CrashScreen = ({ resetErrorBoundary }) => {
  const session = useSession();
  // The app would otherwise reopen the very task that it could not draw.
  const goToTasks = () =>
    Promise.allSettled([session?.forgetReturn()]).then(resetErrorBoundary);
  return (
    <StandaloneMessage
      icon="construct-outline"
      tone="warning"
      title="Something went wrong"
      text="Your work is saved on this phone, and nothing waiting to be sent is lost."
    >
      <Button title="Back to tasks" onPress={goToTasks} />
    </StandaloneMessage>
  );
};
