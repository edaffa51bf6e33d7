import { useImperativeHandle } from 'react';
import {
  Camera,
  CommonResolutions,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import { useIsForeground } from './appState.js';

// After one refusal Android still says "not determined", so only the answer to
// a request tells whether to offer the settings.
export const requestCameraAccess = async () =>
  VisionCamera.cameraPermissionStatus === 'authorized' ||
  VisionCamera.requestCameraPermission();

export const CameraView = ({ ref, style, active, onError }) => {
  // The library leaves the camera on in the background, until the system takes it.
  const isInFront = useIsForeground();
  const photoOutput = usePhotoOutput({
    containerFormat: 'jpeg',
    // The smallest size above the 1600 pixels that are kept.
    targetResolution: CommonResolutions.FHD_4_3,
  });
  useImperativeHandle(
    ref,
    () => ({
      async capture() {
        const { filePath } = await photoOutput.capturePhotoToFile(
          { flashMode: 'auto' },
          {},
        );
        return `file://${filePath}`;
      },
    }),
    [photoOutput],
  );
  return (
    <Camera
      device="back"
      outputs={[photoOutput]}
      isActive={active && isInFront}
      onError={onError}
      style={style}
    />
  );
};
