import { useState } from 'react';
import { Image, View } from 'react-native';
import ImageZoom from 'react-native-image-pan-zoom';
import { usePhotoUri } from '../../Hooks/usePhotoUri.js';
import { themedStyles } from '../../Theme/theme.js';
import { LoadFailed, Loading } from '../../Widgets/EmptyState.js';
import { IconLine } from '../../Widgets/Facts.js';
import { Header } from '../../Widgets/Header.js';
import { Page, PageFooter } from '../../Widgets/Page.js';
import { formatTime } from '../../Widgets/wording.js';

const useStyles = themedStyles(palette => ({
  // A browser would otherwise take the pinch to zoom the whole page.
  frame: { flex: 1, backgroundColor: palette.photoGround, touchAction: 'none' },
}));

const ZoomablePhoto = ({ uri, title, onError }) => {
  const [size, setSize] = useState(null);
  const measure = ({ nativeEvent: { layout } }) =>
    setSize({ width: layout.width, height: layout.height });
  return (
    <View style={useStyles().frame} onLayout={measure}>
      {size && (
        <ImageZoom
          cropWidth={size.width}
          cropHeight={size.height}
          imageWidth={size.width}
          imageHeight={size.height}
          minScale={1}
          maxScale={5}
          doubleClickInterval={300}
        >
          <Image
            alt={title}
            aria-label={title}
            source={{ uri }}
            resizeMode="contain"
            style={size}
            onError={onError}
          />
        </ImageZoom>
      )}
    </View>
  );
};

export const PhotoScreen = ({ route }) => {
  const { photo, title } = route.params;
  const { uri, isLoading, error, retry, markUnreadable } = usePhotoUri(photo);
  return (
    <Page>
      <Header title={`${title} · ${formatTime(photo.takenAt)}`} />
      {uri && (
        <>
          <ZoomablePhoto uri={uri} title={title} onError={markUnreadable} />
          <PageFooter>
            {photo.fromGallery && (
              <IconLine icon="images-outline" variant="small">
                Chosen from the gallery
              </IconLine>
            )}
            <IconLine icon="expand-outline" variant="small" color="mutedText">
              Pinch or double-tap to zoom
            </IconLine>
          </PageFooter>
        </>
      )}
      {isLoading && <Loading label="Loading the photo" />}
      {!uri && !isLoading && (
        <LoadFailed
          title="This photo is not on the phone"
          error={error}
          onRetry={retry}
        />
      )}
    </Page>
  );
};
