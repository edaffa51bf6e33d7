import { Button } from '../../Widgets/Button.js';
import { StandaloneMessage } from './StandaloneMessage.js';

export const CrashScreen = ({ resetErrorBoundary }) => (
  <StandaloneMessage
    icon="construct-outline"
    tone="warning"
    title="Something went wrong"
    text="Your work is saved on this phone, and nothing waiting to be sent is lost."
  >
    <Button title="Back to tasks" onPress={resetErrorBoundary} />
  </StandaloneMessage>
);
