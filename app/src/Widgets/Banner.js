import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, TONES } from '../Theme/metrics.js';
import { IconButton } from './Button.js';
import { useTints } from './Chip.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { useAnnouncement } from './useAnnouncement.js';

const ICONS = {
  primary: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
  neutral: 'information-circle',
};

const styles = StyleSheet.create({
  banner: { borderRadius: RADIUS, padding: 12, gap: 12 },
  row: { flexDirection: 'row', gap: SPACE.s },
  words: { flex: 1, gap: 2 },
  slim: { padding: SPACE.xs, paddingLeft: 12 },
  slimRow: { alignItems: 'center', flexWrap: 'wrap' },
  slimWords: { flexGrow: 1, flexShrink: 1 },
  dismiss: { margin: -12, marginLeft: 0 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
});

// Children are its buttons, and `aside` sits beside its words. A `slim` banner
// is one line, with a button as its `aside`.
export const Banner = ({
  tone = 'primary',
  icon = ICONS[tone],
  title,
  text,
  aside,
  slim = false,
  onDismiss,
  dismissLabel,
  children,
}) => {
  const { textColor } = TONES[tone];
  const liveRegion = useAnnouncement(
    [title, text].filter(Boolean).join('. '),
    tone === 'danger' ? 'alert' : 'status',
  );
  return (
    <View style={[styles.banner, slim && styles.slim, useTints()[tone]]}>
      <View style={[styles.row, slim && styles.slimRow]}>
        <Icon name={icon} color={textColor} size={22} />
        <View style={slim ? styles.slimWords : styles.words} {...liveRegion}>
          {title && (
            <Text variant="strong" color={textColor}>
              {title}
            </Text>
          )}
          {text && <Text variant="small">{text}</Text>}
        </View>
        {aside}
        {onDismiss && (
          <IconButton
            icon="close"
            color={textColor}
            label={dismissLabel}
            onPress={onDismiss}
            style={styles.dismiss}
          />
        )}
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
};
