import { View } from 'react-native';
import { TRAVEL_MODES } from '../../../../contract/navigationLinks.js';
import { RADIUS } from '../../Theme/metrics.js';
import { themedStyles } from '../../Theme/theme.js';
import { Icon } from '../../Widgets/Icon.js';
import { Text } from '../../Widgets/Text.js';
import { Touchable } from '../../Widgets/Touchable.js';

const ICONS = {
  car: 'car',
  motorbike: 'speedometer',
  bicycle: 'bicycle',
  foot: 'walk',
};

const useStyles = themedStyles(palette => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS,
    backgroundColor: palette.page,
  },
  // Equal quarters, until large text needs a second line.
  mode: {
    flexGrow: 1,
    minWidth: '25%',
    alignItems: 'center',
    paddingVertical: 6,
    borderWidth: 2,
    borderRadius: RADIUS,
    borderColor: 'transparent',
  },
  chosen: { borderColor: palette.primary, backgroundColor: palette.card },
}));

export const TravelModes = ({ chosen, onChoose }) => {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Travel mode" style={styles.track}>
      {Object.entries(TRAVEL_MODES).map(([mode, label]) => {
        const isChosen = mode === chosen;
        const ink = isChosen ? 'primary' : 'mutedText';
        return (
          <Touchable
            key={mode}
            role="radio"
            label={label}
            aria-checked={isChosen}
            onPress={() => onChoose(mode)}
            style={[styles.mode, isChosen && styles.chosen]}
          >
            <Icon name={ICONS[mode]} color={ink} size={22} />
            <Text variant="tag" color={ink}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};
