import { Platform } from 'react-native';
import { dialableNumber } from './dialableNumber.js';
import { canOpen, open } from './linking';

export { canOpen, copyText, onOpenUrl, open, openSettings } from './linking';

// iOS asks before it calls, and reports Cancel as a failure to open.
const wasCancelled = async url =>
  Platform.OS === 'ios' && canOpen(url).catch(() => false);

// Rejects when nothing here can place a call, as on a tablet.
export const call = async phone => {
  const number = dialableNumber(phone);
  if (!number) {
    throw new Error('There is no number to call');
  }
  const url = `tel:${number}`;
  try {
    await open(url);
  } catch (error) {
    if (!(await wasCancelled(url))) {
      throw error;
    }
  }
};
