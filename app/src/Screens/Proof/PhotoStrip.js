import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useUploadPercent } from '../../Hooks/useSync.js';
import { PILL, SPACE, TARGET } from '../../Theme/metrics.js';
import { themedStyles } from '../../Theme/theme.js';
import { Chip } from '../../Widgets/Chip.js';
import { Icon } from '../../Widgets/Icon.js';
import { FAILED, PENDING } from '../../Widgets/taskChips.js';
import { Touchable } from '../../Widgets/Touchable.js';
import { Thumbnail } from './Thumbnail.js';
import { useRemovePhoto } from './useRemovePhoto.js';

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

const Tile = ({ photo, title, onRemove }) => {
  const styles = useStyles();
  const percent = useUploadPercent(photo.id);
  const chip = UPLOAD_CHIPS[photo.uploadState];

  return (
    <View style={styles.tile}>
      <Thumbnail
        photo={photo}
        title={title}
        label={`${title}, ${chip.label}`}
        side={SIDE}
      />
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

// With `followsNewest`, it scrolls to each photo that is added.
export const PhotoStrip = ({
  task,
  photos = task.photos,
  noun = 'Photo',
  followsNewest = false,
}) => {
  const styles = useStyles();
  const strip = useRef(null);
  const removePhoto = useRemovePhoto();
  return (
    <ScrollView
      ref={strip}
      horizontal
      onContentSizeChange={() => followsNewest && strip.current?.scrollToEnd()}
      style={styles.scroller}
      contentContainerStyle={styles.strip}
    >
      {photos.map((photo, index) => (
        <Tile
          key={photo.id}
          photo={photo}
          title={`${noun} ${index + 1}`}
          onRemove={() => removePhoto(task, photo.id)}
        />
      ))}
    </ScrollView>
  );
};
