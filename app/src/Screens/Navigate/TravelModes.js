import { Image, View } from 'react-native';
import { TRAVEL_MODES } from '../../../../contract/navigationLinks.js';
import motorbike from '../../../assets/motorbike.png';
import { RADIUS } from '../../Theme/metrics.js';
import { themedStyles, usePalette } from '../../Theme/theme.js';
import { Icon } from '../../Widgets/Icon.js';
import { Text } from '../../Widgets/Text.js';
import { Touchable } from '../../Widgets/Touchable.js';

const ICONS = { car: 'car', bicycle: 'bicycle', foot: 'walk' };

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
  icon: { width: 24, height: 24 },
  chosen: { borderColor: palette.primary, backgroundColor: palette.card },
}));

export const TravelModes = ({ chosen, onChoose }) => {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label="Travel mode" style={styles.track}>
      {Object.entries(TRAVEL_MODES).map(([mode, label]) => {
        const isChosen = mode === chosen;
        const textColor = isChosen ? 'primary' : 'mutedText';
        return (
          <Touchable
            key={mode}
            role="radio"
            label={label}
            aria-checked={isChosen}
            onPress={() => onChoose(mode)}
            style={[styles.mode, isChosen && styles.chosen]}
          >
            {mode === 'motorbike' ? (
              <Image
                aria-hidden
                alt=""
                source={motorbike}
                // A browser then draws it with the sheet, and not a frame later.
                defaultSource={motorbike}
                tintColor={palette[textColor]}
                style={styles.icon}
              />
            ) : (
              <Icon
                name={ICONS[mode]}
                color={textColor}
                size={24}
                style={styles.icon}
              />
            )}
            <Text variant="tag" color={textColor}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};
