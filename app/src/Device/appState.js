import { AppState } from 'react-native';

export const isForeground = () => AppState.currentState === 'active';

export const onForeground = listener => {
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') {
      listener();
    }
  });
  return () => subscription.remove();
};
