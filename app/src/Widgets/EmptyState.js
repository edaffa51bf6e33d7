import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SPACE } from '../Theme/metrics.js';
import { usePalette } from '../Theme/theme.js';
import { Button } from './Button.js';
import { IconDisc } from './IconDisc.js';
import { Text } from './Text.js';

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.l,
  },
  title: { marginTop: SPACE.s },
  words: { textAlign: 'center', maxWidth: 300 },
  actions: { marginTop: SPACE.s, gap: SPACE.s, minWidth: 220 },
  loading: { padding: SPACE.xl },
});

// Fills a place that has nothing to show. Children are what to do next.
export const EmptyState = ({
  icon,
  tone = 'primary',
  title,
  text,
  children,
}) => (
  <View style={styles.state}>
    <IconDisc icon={icon} tone={tone} size={88} />
    <Text variant="heading" style={[styles.words, styles.title]}>
      {title}
    </Text>
    {text && (
      <Text color="mutedText" style={styles.words}>
        {text}
      </Text>
    )}
    {children && <View style={styles.actions}>{children}</View>}
  </View>
);

export const Loading = ({ label }) => (
  <ActivityIndicator
    aria-label={label}
    size="large"
    color={usePalette().primary}
    style={styles.loading}
  />
);

// The signal is blamed only when the server did not answer.
export const adviceOn = error =>
  error && error.kind !== 'unreachable'
    ? error.message
    : 'Check your signal and try again.';

export const LoadFailed = ({ title, error, busy, onRetry }) => (
  <EmptyState
    icon="cloud-offline-outline"
    tone="neutral"
    title={title}
    text={adviceOn(error)}
  >
    <Button kind="secondary" title="Try again" busy={busy} onPress={onRetry} />
  </EmptyState>
);
