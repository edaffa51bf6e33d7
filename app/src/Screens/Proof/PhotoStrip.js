import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ActivityIndicator, Image, ScrollView, View } from 'react-native';
import { usePhotoUri } from '../../Hooks/usePhotoUri.js';
import { useUploadPercent } from '../../Hooks/useSync.js';
import { PILL, RADIUS, SPACE, TARGET } from '../../Theme/metrics.js';
import { themedStyles } from '../../Theme/theme.js';
import { Chip } from '../../Widgets/Chip.js';
import { Icon } from '../../Widgets/Icon.js';
import { FAILED, PENDING } from '../../Widgets/taskChips.js';
import { Touchable } from '../../Widgets/Touchable.js';
import { RemovePhotoSheet } from './RemovePhotoSheet.js';

const SIDE = 96;
const UPLOAD_CHIPS = {
  pending: PENDING,
  failed: FAILED,
  uploaded: { label: 'Sent', tone: 'success', icon: 'checkmark' },
};

const useStyles = themedStyles(palette => ({
  scroller: { flexGrow: 0, flexShrink: 0 },
  strip: { gap: SPACE.s },
  tile: { gap: 6 },
  frame: {
    width: SIDE,
    height: SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS,
    backgroundColor: palette.neutralTint,
  },
  image: { width: SIDE, height: SIDE },
  remove: {
    position: 'absolute',
    left: SIDE - TARGET,
    width: TARGET,
    height: TARGET,
    alignItems: 'flex-end',
    padding: SPACE.xs,
  },
  cross: {
    padding: SPACE.xs,
    borderRadius: PILL,
    backgroundColor: palette.scrim,
  },
}));

const Thumbnail = ({ photo, title, onRemove }) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const { uri, isLoading } = usePhotoUri(photo);
  const percent = useUploadPercent(photo.id);
  const chip = UPLOAD_CHIPS[photo.uploadState];

  return (
    <View style={styles.tile}>
      <Touchable
        label={`${title}, ${chip.label}`}
        onPress={() => navigation.navigate('Photo', { photo, title })}
        style={styles.frame}
      >
        {uri && (
          <Image aria-hidden alt="" source={{ uri }} style={styles.image} />
        )}
        {isLoading && <ActivityIndicator aria-hidden />}
        {!uri && !isLoading && (
          <Icon name="image-outline" color="mutedText" size={32} />
        )}
      </Touchable>
      <View aria-hidden>
        <Chip {...chip} label={percent === null ? chip.label : `${percent}%`} />
      </View>
      {photo.canRemove && (
        <Touchable
          label={`Remove ${title.toLowerCase()}`}
          onPress={onRemove}
          style={styles.remove}
        >
          <View style={styles.cross}>
            <Icon name="close" color="onHeader" size={18} />
          </View>
        </Touchable>
      )}
    </View>
  );
};

export const PhotoStrip = ({ task }) => {
  const styles = useStyles();
  const [removingId, setRemovingId] = useState(null);
  return (
    <>
      <ScrollView
        horizontal
        style={styles.scroller}
        contentContainerStyle={styles.strip}
      >
        {task.photos.map((photo, index) => (
          <Thumbnail
            key={photo.id}
            photo={photo}
            title={`Photo ${index + 1}`}
            onRemove={() => setRemovingId(photo.id)}
          />
        ))}
      </ScrollView>
      {removingId && (
        <RemovePhotoSheet
          task={task}
          photoId={removingId}
          onClose={() => setRemovingId(null)}
        />
      )}
    </>
  );
};
