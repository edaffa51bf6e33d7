import Clipboard from '@react-native-clipboard/clipboard';
import { Linking } from 'react-native';

export const canOpen = url => Linking.canOpenURL(url);
export const open = url => Linking.openURL(url);
export const openSettings = () => Linking.openSettings();
export const copyText = async text => Clipboard.setString(text);

// The link that started the app, then each one that arrives.
export const onOpenUrl = listener => {
  let listening = true;
  Linking.getInitialURL().then(url => listening && url && listener(url));
  const subscription = Linking.addEventListener('url', ({ url }) =>
    listener(url),
  );
  return () => {
    listening = false;
    subscription.remove();
  };
};
