import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { RADIUS, SPACE } from '../Theme/metrics.js';
import { themedStyles } from '../Theme/theme.js';
import { Banner } from './Banner.js';

const useStyles = themedStyles(palette => ({
  toast: {
    alignSelf: 'stretch',
    pointerEvents: 'none',
    marginHorizontal: SPACE.s,
    borderRadius: RADIUS,
    boxShadow: `0 4px 16px ${palette.shadow}`,
  },
}));

const ToastBody = ({ isVisible, props }) => {
  const styles = useStyles();
  return isVisible && <View style={styles.toast}>{props.banner}</View>;
};
const LOOKS = { success: params => <ToastBody {...params} /> };

export const showInToast = (banner, visibilityTime = 3000) =>
  Toast.show({ props: { banner }, visibilityTime });

export const showToast = (title, tone = 'success', text) =>
  showInToast(
    <Banner tone={tone} title={title} text={text} />,
    tone === 'success' ? undefined : 6000,
  );

// Taps pass through a toast to the header that it covers.
export const ToastHost = () => (
  <Toast config={LOOKS} topOffset={useSafeAreaInsets().top + SPACE.s} />
);

// Resolves to whether `work` succeeded, having told the agent if it did not.
export const attempt = (work, failureText) =>
  Promise.resolve(work).then(
    () => true,
    error => {
      showToast(failureText ?? error.message, 'danger');
      return false;
    },
  );
