import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { registerNotificationHandlers } from './src/Device/notifier';
// Loading this starts sync. Metro would put off a named import until a screen opens.
import Root from './src/Root.js';

registerNotificationHandlers();
AppRegistry.registerComponent(name, () => Root);
