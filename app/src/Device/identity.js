import { Platform } from 'react-native';
import { getModel, getUniqueId, getVersion } from 'react-native-device-info';

export const appVersion = getVersion();

export const describe = async () => ({
  id: await getUniqueId(),
  model: getModel(),
  platform: Platform.OS,
  appVersion,
});
