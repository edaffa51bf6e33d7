import {
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { memo, useState } from 'react';
import { Platform } from 'react-native';
import { blurCoveredScreen } from './Device/browser';
import { BrowserBack } from './Device/browserBack';
import { SheetHost } from './Device/sheets';
import { PausedWhileCovered } from './Hooks/PausedWhileCovered.js';
import { useSessionState } from './Hooks/useAccount.js';
import { useLinkedLoginId } from './Hooks/useLinkedLoginId.js';
import { useTaskToOpen } from './Hooks/useNotifications.js';
import { useRetryOnReconnect } from './Hooks/useRetryOnReconnect.js';
import { useTaskToReturnTo } from './Hooks/useTasks.js';
import { CompleteScreen } from './Screens/Complete/CompleteScreen.js';
import { NavigateSheet } from './Screens/Navigate/NavigateSheet.js';
import { ProblemScreen } from './Screens/Problem/ProblemScreen.js';
import { ChangePasswordScreen } from './Screens/Profile/ChangePasswordScreen.js';
import { ProfileScreen } from './Screens/Profile/ProfileScreen.js';
import { PhotoScreen } from './Screens/Proof/PhotoScreen.js';
import { ProofScreen } from './Screens/Proof/ProofScreen.js';
import { SignInScreen } from './Screens/SignIn/SignInScreen.js';
import { StartupScreen } from './Screens/Startup/StartupScreen.js';
import { SyncScreen } from './Screens/Sync/SyncScreen.js';
import { TaskDetailScreen } from './Screens/TaskDetail/TaskDetailScreen.js';
import { TasksScreen } from './Screens/Tasks/TasksScreen.js';
import { usePalette } from './Theme/theme.js';
import { QuestionSheet } from './Widgets/QuestionSheet.js';
import { closeAllSheets } from './Widgets/Sheet.js';

const SCREENS = [
  { name: 'Tasks', component: TasksScreen },
  {
    name: 'TaskDetail',
    component: TaskDetailScreen,
    getId: ({ params }) => params.taskId,
  },
  { name: 'Proof', component: ProofScreen },
  { name: 'Photo', component: PhotoScreen },
  { name: 'Complete', component: CompleteScreen },
  { name: 'Problem', component: ProblemScreen },
  { name: 'Sync', component: SyncScreen },
  { name: 'Profile', component: ProfileScreen },
  { name: 'ChangePassword', component: ChangePasswordScreen },
];

const SHEETS = { navigate: NavigateSheet, question: QuestionSheet };

const Stack = createStackNavigator();

const screenLayout = ({ children }) => (
  <PausedWhileCovered>{children}</PausedWhileCovered>
);

const ScreenStack = memo(() => {
  const cardStyle = { flex: 1, backgroundColor: usePalette().page };
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, cardStyle }}
      screenLayout={screenLayout}
      // A browser would take a covered screen out of the layout. A list would
      // then measure its rows as empty, draw them all, and lose its place.
      detachInactiveScreens={Platform.OS !== 'web'}
    >
      {SCREENS.map(screen => (
        <Stack.Screen key={screen.name} {...screen} />
      ))}
    </Stack.Navigator>
  );
});

const NotificationTaps = ({ navigation }) => {
  useTaskToOpen(taskId => {
    closeAllSheets();
    if (taskId) {
      navigation.navigate('TaskDetail', { taskId }, { pop: true });
    } else {
      navigation.dispatch(StackActions.popTo('Tasks'));
    }
  });
  return null;
};

const RetryOnReconnect = () => {
  useRetryOnReconnect();
  return null;
};

const AgentScreens = () => {
  const navigation = useNavigationContainerRef();
  const [isReady, setReady] = useState(false);
  // The system may have killed the app while a navigation app was in front.
  const taskId = useTaskToReturnTo();
  const initialState = taskId
    ? {
        routes: [{ name: 'Tasks' }, { name: 'TaskDetail', params: { taskId } }],
      }
    : undefined;

  return (
    <NavigationContainer
      ref={navigation}
      initialState={initialState}
      documentTitle={{ enabled: false }}
      onStateChange={blurCoveredScreen}
      onReady={() => setReady(true)}
    >
      <ScreenStack />
      {isReady && <BrowserBack navigation={navigation} />}
      <SheetHost sheets={SHEETS} />
      <RetryOnReconnect />
      {isReady && <NotificationTaps navigation={navigation} />}
    </NavigationContainer>
  );
};

export const Routes = () => {
  const { status, key } = useSessionState();
  const linkedLoginId = useLinkedLoginId();
  if (status === 'signedIn') {
    return <AgentScreens key={key} />;
  }
  return status === 'signedOut' ? (
    <SignInScreen linkedLoginId={linkedLoginId} />
  ) : (
    <StartupScreen />
  );
};
