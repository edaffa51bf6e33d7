import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator, Image } from 'react-native';
import { usePhotoUri } from '../../Hooks/usePhotoUri.js';
import { RADIUS } from '../../Theme/metrics.js';
import { themedStyles } from '../../Theme/theme.js';
import { Icon } from '../../Widgets/Icon.js';
import { Touchable } from '../../Widgets/Touchable.js';

const useStyles = themedStyles(palette => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS,
    backgroundColor: palette.neutralTint,
  },
}));

// A tap opens the photo at full size, under `title`.
export const Thumbnail = ({ photo, title, label = title, side }) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const { uri, isLoading, markUnreadable } = usePhotoUri(photo);
  const square = { width: side, height: side };
  return (
    <Touchable
      label={label}
      onPress={() => navigation.navigate('Photo', { photo, title })}
      style={[styles.frame, square]}
    >
      {uri && (
        <Image
          aria-hidden
          alt=""
          source={{ uri }}
          style={square}
          onError={markUnreadable}
        />
      )}
      {isLoading && <ActivityIndicator aria-hidden />}
      {!uri && !isLoading && (
        <Icon name="image-outline" color="mutedText" size={32} />
      )}
    </Touchable>
  );
};
