import { useNavigation } from '@react-navigation/native';
import { NAVIGATION_APPS } from '../../../../contract/navigationLinks.js';
import { useSession } from '../../Hooks/runtime.js';
import { useLastAppId, useOpenRoute } from '../../Hooks/useDirections.js';
import { Button } from '../../Widgets/Button.js';
import { useNumbersReadAhead } from '../../Widgets/PhoneButtons.js';
import { attempt } from '../../Widgets/Toast.js';
import { askBeforeStart } from '../TaskDetail/askBeforeStart.js';
import { openNavigateSheet } from './NavigateSheet.js';

const TITLE = 'Start and go';

// Starts the task and opens guidance in the app that the agent last used, or
// else the sheet. The task's detail is what they come back to.
export const StartAndGoButton = ({ task, ...button }) => {
  const navigation = useNavigation();
  const session = useSession();
  const appId = useLastAppId();
  const openRoute = useOpenRoute(task, 'recipient');
  useNumbersReadAhead(task);
  const withApp = appId ? `with ${NAVIGATION_APPS[appId].name}` : undefined;

  const startAndGo = async () => {
    if (!(await askBeforeStart(task))) {
      return;
    }
    const openSheet = () => openNavigateSheet(task, 'recipient', appId);
    const starting = attempt(session.start(task));
    attempt(appId ? openRoute(appId, { onFailed: openSheet }) : openSheet());
    // The detail then opens already in progress, and is drawn once.
    await starting;
    navigation.navigate('TaskDetail', { taskId: task.id });
  };

  return (
    <Button
      title={TITLE}
      note={withApp}
      label={withApp ? `${TITLE} ${withApp}` : TITLE}
      icon="navigate"
      onPress={startAndGo}
      {...button}
    />
  );
};
