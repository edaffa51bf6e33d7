import { Image } from 'react-native';
import { usePhotoUri } from '../../Hooks/usePhotoUri.js';
import { themedStyles } from '../../Theme/theme.js';
import { LoadFailed, Loading } from '../../Widgets/EmptyState.js';
import { Header } from '../../Widgets/Header.js';
import { Page } from '../../Widgets/Page.js';
import { formatTime } from '../../Widgets/wording.js';

const useStyles = themedStyles(palette => ({
  photo: { flex: 1, backgroundColor: palette.photoGround },
}));

export const PhotoScreen = ({ route }) => {
  const styles = useStyles();
  const { photo, title } = route.params;
  const { uri, isLoading, retry } = usePhotoUri(photo);
  return (
    <Page>
      <Header title={`${title} · ${formatTime(photo.takenAt)}`} />
      {uri && (
        <Image
          alt={title}
          aria-label={title}
          source={{ uri }}
          resizeMode="contain"
          style={styles.photo}
        />
      )}
      {isLoading && <Loading label="Loading the photo" />}
      {!uri && !isLoading && (
        <LoadFailed title="This photo is not on the phone" onRetry={retry} />
      )}
    </Page>
  );
};
