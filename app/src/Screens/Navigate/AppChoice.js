import { useId } from 'react';
import { Pressable, View } from 'react-native';
import { PILL, RADIUS, SPACE } from '../../Theme/metrics.js';
import { themedStyles } from '../../Theme/theme.js';
import { useGuardedPress } from '../../Widgets/DoubleTapGuard.js';
import { Icon } from '../../Widgets/Icon.js';
import { Text } from '../../Widgets/Text.js';
import { dimWhenPressed, Touchable } from '../../Widgets/Touchable.js';

const ICONS = { google: 'map', waze: 'navigate' };
const BADGE = 40;
const INSET = 12;
// The first note tucks in under the name, beside the badge.
const NOTE_OVERLAP = 18;

const useStyles = themedStyles(palette => ({
  entry: { borderRadius: RADIUS, backgroundColor: palette.primaryTint },
  lastChoice: { backgroundColor: palette.primary },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: INSET,
    padding: INSET,
  },
  badge: {
    width: BADGE,
    height: BADGE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: PILL,
    backgroundColor: palette.card,
  },
  name: { flex: 1 },
  nameOverNotes: { paddingBottom: NOTE_OVERLAP },
  notes: {
    marginTop: -(INSET + NOTE_OVERLAP),
    marginLeft: BADGE + 2 * INSET,
    marginRight: SPACE.xl + SPACE.s,
    marginBottom: 10,
    pointerEvents: 'none',
  },
}));

// The button's name is the app's alone, for voice control. The notes describe
// it, and a tap anywhere on the entry counts.
export const AppChoice = ({ app, onPress }) => {
  const styles = useStyles();
  const notesId = useId();
  const textColor = app.isLastChoice ? 'onPrimary' : 'primary';
  const notes = [
    app.isLastChoice && 'Last used',
    app.isMissing && 'Not installed. Opens in the browser',
    !app.canDoMode && 'Gives driving routes only',
  ].filter(Boolean);
  const hasNotes = notes.length > 0;

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={useGuardedPress(onPress)}
      style={dimWhenPressed([
        styles.entry,
        app.isLastChoice && styles.lastChoice,
      ])}
    >
      <Touchable
        label={app.name}
        accessibilityHint={notes.join('. ')}
        aria-describedby={hasNotes ? notesId : undefined}
        onPress={onPress}
        style={styles.button}
      >
        <View style={styles.badge}>
          <Icon name={ICONS[app.id]} color="primary" size={22} />
        </View>
        <Text
          variant="heading"
          color={textColor}
          style={[styles.name, hasNotes && styles.nameOverNotes]}
        >
          {app.name}
        </Text>
        <Icon name="open-outline" color={textColor} />
      </Touchable>
      {hasNotes && (
        <View id={notesId} style={styles.notes}>
          {notes.map(note => (
            <Text key={note} variant="small" color={textColor}>
              {note}
            </Text>
          ))}
        </View>
      )}
    </Pressable>
  );
};
