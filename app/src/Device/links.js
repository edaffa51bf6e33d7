import { Platform } from 'react-native';
import { canOpen, open } from './linking';

export { canOpen, copyText, onOpenUrl, open, openSettings } from './linking';

// iOS asks before it calls, and reports Cancel as a failure to open.
const wasCancelled = async url =>
  Platform.OS === 'ios' && canOpen(url).catch(() => false);

// Rejects when nothing here can place a call, as on a tablet.
export const call = async number => {
  const url = `tel:${number}`;
  try {
    await open(url);
  } catch (error) {
    if (!(await wasCancelled(url))) {
      throw error;
    }
  }
};

// Opens the agent's own messaging app, with an empty message to `number`.
export const sendText = number => open(`sms:${number}`);
