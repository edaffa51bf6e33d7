import { useIsFocused } from '@react-navigation/native';
import { useRef } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { CameraView } from '../../Device/Camera';
import { useCameraAccess } from '../../Hooks/useCameraAccess.js';
import { PILL, SPACE } from '../../Theme/metrics.js';
import { themedStyles, usePalette } from '../../Theme/theme.js';
import { Button } from '../../Widgets/Button.js';
import { EmptyState } from '../../Widgets/EmptyState.js';
import { PageBody } from '../../Widgets/Page.js';
import { attempt } from '../../Widgets/Toast.js';
import { Touchable } from '../../Widgets/Touchable.js';

const EXPLANATIONS = {
  denied: {
    title: 'Camera access is off',
    text: 'Fleet Field needs the camera to take proof photos. Allow it in settings, or use a photo from your gallery.',
  },
  broken: {
    title: 'The camera did not start',
    text: 'Close any other app that is using it, or use a photo from your gallery.',
  },
};

const useStyles = themedStyles(palette => ({
  finder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: SPACE.m,
    backgroundColor: palette.photoGround,
  },
  ring: {
    padding: SPACE.xs,
    borderWidth: 4,
    borderRadius: PILL,
    borderColor: palette.onHeader,
    backgroundColor: palette.scrim,
  },
  shutter: {
    width: 60,
    height: 60,
    justifyContent: 'center',
    borderRadius: PILL,
    backgroundColor: palette.onHeader,
  },
  disabled: { backgroundColor: palette.fieldBorder },
}));

// `onShutter` is given the function that takes the picture.
export const Viewfinder = ({ busy, disabled, onShutter }) => {
  const styles = useStyles();
  const palette = usePalette();
  const camera = useRef(null);
  const isFocused = useIsFocused();
  const { access, ask, markBroken, openSettings } = useCameraAccess();

  if (EXPLANATIONS[access]) {
    return (
      <PageBody>
        <EmptyState
          icon="camera-outline"
          tone="warning"
          {...EXPLANATIONS[access]}
        >
          {access === 'denied' && (
            <Button
              title="Open settings"
              onPress={() => attempt(openSettings())}
            />
          )}
          <Button kind="plain" title="Try again" onPress={ask} />
        </EmptyState>
      </PageBody>
    );
  }
  return (
    <View style={styles.finder}>
      {access === 'granted' && (
        <>
          <CameraView
            ref={camera}
            active={isFocused}
            onError={markBroken}
            style={StyleSheet.absoluteFill}
          />
          <Touchable
            label="Take photo"
            disabled={busy || disabled}
            onPress={() => onShutter(camera.current.capture)}
            style={styles.ring}
          >
            <View style={[styles.shutter, disabled && styles.disabled]}>
              {busy && <ActivityIndicator aria-hidden color={palette.header} />}
            </View>
          </Touchable>
        </>
      )}
    </View>
  );
};
