import { Button as ThemedButton } from '@rneui/themed';
import { memo, useId } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { RADIUS, SPACE, TARGET } from '../Theme/metrics.js';
import { themedStyles, usePalette } from '../Theme/theme.js';
import { useGuardedPress } from './DoubleTapGuard.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable, dimWhenPressed } from './Touchable.js';

const INK = {
  primary: 'onPrimary',
  secondary: 'primary',
  plain: 'primary',
  raised: 'primary',
  danger: 'danger',
};

const useStyles = themedStyles(palette => ({
  face: {
    minHeight: TARGET + SPACE.xs,
    gap: SPACE.s,
    paddingHorizontal: 10,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS,
    borderWidth: 0,
  },
  compact: { minHeight: TARGET },
  small: { minWidth: 136, paddingHorizontal: SPACE.xs },
  primary: { backgroundColor: palette.primary },
  secondary: { backgroundColor: palette.primaryTint },
  plain: { backgroundColor: 'transparent' },
  raised: { backgroundColor: palette.card },
  danger: { backgroundColor: palette.dangerTint },
  disabled: { backgroundColor: palette.neutralTint },
  title: { flexShrink: 1, textAlign: 'center' },
  lines: { flexShrink: 1 },
  round: {
    width: TARGET,
    height: TARGET,
    borderRadius: TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));

const ButtonFace = memo(
  ({
    title,
    label = title,
    note,
    icon,
    kind = 'primary',
    small = false,
    compact = small,
    busy = false,
    disabled = false,
    onPress,
    style,
  }) => {
    const styles = useStyles();
    const palette = usePalette();
    const ink = disabled ? 'mutedText' : INK[kind];
    const noteId = useId();
    return (
      <ThemedButton
        aria-label={label}
        aria-describedby={note && noteId}
        accessibilityHint={note}
        aria-busy={busy}
        radius={RADIUS}
        disabled={disabled}
        onPress={onPress}
        style={dimWhenPressed()}
        containerStyle={style}
        buttonStyle={[
          styles.face,
          styles[kind],
          compact && styles.compact,
          small && styles.small,
        ]}
        disabledStyle={styles.disabled}
      >
        {busy && <ActivityIndicator aria-hidden color={palette[ink]} />}
        {!busy && icon && <Icon name={icon} color={ink} />}
        {note ? (
          <View style={styles.lines}>
            <Text variant="strong" color={ink}>
              {title}
            </Text>
            <Text id={noteId} variant="caption" color={ink}>
              {note}
            </Text>
          </View>
        ) : (
          <Text
            variant={small ? 'tag' : 'strong'}
            color={ink}
            style={styles.title}
          >
            {title}
          </Text>
        )}
      </ThemedButton>
    );
  },
);

// `note` is a second line, which describes the button and is not in its name.
// A busy button keeps its title and its place in focus, and ignores taps.
export const Button = ({ onPress, ...props }) => (
  <ButtonFace
    {...props}
    onPress={useGuardedPress(() => !props.busy && onPress())}
  />
);

export const IconButton = ({
  icon,
  color = 'primary',
  tinted = false,
  style,
  ...props
}) => {
  const styles = useStyles();
  return (
    <Touchable
      style={[styles.round, tinted && styles.secondary, style]}
      {...props}
    >
      <Icon name={icon} color={color} size={tinted ? 22 : 24} />
    </Touchable>
  );
};
