import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

export const isForeground = () => AppState.currentState === 'active';

const onChange = listener => {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
};

export const onForeground = listener =>
  onChange(state => state === 'active' && listener());

export const useIsForeground = () =>
  useSyncExternalStore(onChange, isForeground);
