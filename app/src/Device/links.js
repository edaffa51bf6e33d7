import { Linking } from 'react-native';
import { dialableNumber } from './dialableNumber.js';
import { open } from './linking';

export { canOpen, copyText, open, openSettings } from './linking';

// Rejects when nothing here can place a call, as on a tablet.
export const call = async phone => {
  const number = dialableNumber(phone);
  if (!number) {
    throw new Error('There is no number to call');
  }
  await open(`tel:${number}`);
};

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
