import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

// Gives the props of a live region. iOS has none, so VoiceOver is told apart.
export const useAnnouncement = (text, role = 'alert') => {
  useEffect(() => {
    if (text && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
  return { role, 'aria-live': role === 'alert' ? 'assertive' : 'polite' };
};
