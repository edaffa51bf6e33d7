import { Button as ThemedButton } from '@rneui/themed';
import { memo, useId } from 'react';
import { ActivityIndicator, PixelRatio, View } from 'react-native';
import { RADIUS, SPACE, TARGET } from '../Theme/metrics.js';
import { themedStyles, usePalette } from '../Theme/theme.js';
import { useGuardedPress } from './DoubleTapGuard.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable, dimWhenPressed } from './Touchable.js';

const TEXT_COLORS = {
  primary: 'onPrimary',
  secondary: 'primary',
  plain: 'primary',
  raised: 'primary',
  danger: 'danger',
};

const NOTE_HEIGHT = 22;

// Large text takes the icon's room, so that two buttons still share a line.
const hasRoomForIcon = () => PixelRatio.getFontScale() <= 1.1;

const useStyles = themedStyles(palette => ({
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TARGET + SPACE.xs,
    gap: SPACE.s,
    paddingHorizontal: 10,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS,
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
  withNote: { borderRadius: RADIUS },
  overNote: { paddingBottom: NOTE_HEIGHT },
  note: {
    marginTop: -NOTE_HEIGHT,
    paddingBottom: SPACE.xs,
    pointerEvents: 'none',
  },
  round: {
    width: TARGET,
    height: TARGET,
    borderRadius: TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));

// The library's inner view takes its styles inline, which is slow in a browser.
const Contents = ({ children }) => children;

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
    const textColor = disabled ? 'mutedText' : TEXT_COLORS[kind];
    const noteId = useId();
    const button = (
      <ThemedButton
        aria-label={label}
        aria-describedby={note && noteId}
        accessibilityHint={note}
        aria-busy={busy}
        radius={RADIUS}
        disabled={disabled}
        onPress={onPress}
        containerStyle={!note && style}
        ViewComponent={Contents}
        style={dimWhenPressed([
          styles.face,
          styles[kind],
          compact && styles.compact,
          small && styles.small,
          note && styles.overNote,
          disabled && styles.disabled,
        ])}
      >
        {busy && <ActivityIndicator aria-hidden color={palette[textColor]} />}
        {!busy && icon && hasRoomForIcon() && (
          <Icon name={icon} color={textColor} />
        )}
        <Text
          variant={small ? 'tag' : 'strong'}
          color={textColor}
          style={styles.title}
        >
          {title}
        </Text>
      </ThemedButton>
    );
    // Voice control needs all text inside a button to be in its name, so the
    // note only lies over it.
    return note ? (
      <View style={[styles.withNote, styles[kind], style]}>
        {button}
        <View style={styles.note}>
          <Text
            id={noteId}
            variant="caption"
            color={textColor}
            style={styles.title}
          >
            {note}
          </Text>
        </View>
      </View>
    ) : (
      button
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

export const IconButton = ({ icon, color = 'primary', style, ...props }) => {
  const styles = useStyles();
  return (
    <Touchable style={[styles.round, style]} {...props}>
      <Icon name={icon} color={color} size={24} />
    </Touchable>
  );
};
