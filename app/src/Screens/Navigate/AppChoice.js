import { useId } from 'react';
import { View } from 'react-native';
import { PILL, RADIUS, SPACE } from '../../Theme/metrics.js';
import { themedStyles } from '../../Theme/theme.js';
import { Icon } from '../../Widgets/Icon.js';
import { Text } from '../../Widgets/Text.js';
import { Touchable } from '../../Widgets/Touchable.js';

const ICONS = { google: 'map', waze: 'navigate' };

const useStyles = themedStyles(palette => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 64,
    paddingHorizontal: 12,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS,
    backgroundColor: palette.primaryTint,
  },
  lastChoice: { backgroundColor: palette.primary },
  badge: {
    padding: 9,
    borderRadius: PILL,
    backgroundColor: palette.card,
  },
  words: { flex: 1 },
}));

export const AppChoice = ({ app, modeName, onPress }) => {
  const styles = useStyles();
  const notesId = useId();
  const ink = app.isLastChoice ? 'onPrimary' : 'primary';
  const notes = [
    app.isLastChoice && 'Last used',
    app.isMissing && 'Not installed. Opens in the browser',
    !app.canDoMode && `No "${modeName}" mode. Gives a driving route`,
  ].filter(Boolean);

  return (
    <Touchable
      label={app.name}
      accessibilityHint={notes.join('. ')}
      aria-describedby={notesId}
      onPress={onPress}
      style={[styles.row, app.isLastChoice && styles.lastChoice]}
    >
      <View style={styles.badge}>
        <Icon name={ICONS[app.id]} color="primary" size={22} />
      </View>
      <View style={styles.words}>
        <Text variant="heading" color={ink}>
          {app.name}
        </Text>
        <View id={notesId}>
          {notes.map(note => (
            <Text key={note} variant="small" color={ink}>
              {note}
            </Text>
          ))}
        </View>
      </View>
      <Icon name="open-outline" color={ink} />
    </Touchable>
  );
};
