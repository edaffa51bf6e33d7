import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { registerNotificationHandlers } from './src/Device/notifier';
import Root from './src/Root.js';

registerNotificationHandlers();
AppRegistry.registerComponent(name, () => Root);
