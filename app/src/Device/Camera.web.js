import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsForeground } from './appState.js';
import { LONGEST_SIDE } from './photoFormat.js';
import { startJpegWorker, videoToJpeg } from './videoToJpeg.web.js';

const openCamera = () =>
  navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment', width: { ideal: LONGEST_SIDE } },
  });
const close = stream => stream.getTracks().forEach(track => track.stop());

// An older Firefox refuses the question.
const isAllowed = () =>
  navigator.permissions.query({ name: 'camera' }).then(
    ({ state }) => state === 'granted',
    () => false,
  );

// A browser asks only by opening the camera, which doubles the wait for a picture.
export const requestCameraAccess = async () =>
  (await isAllowed()) ||
  openCamera()
    .then(close)
    .then(
      () => true,
      () => false,
    );

const videoStyle = {
  ...StyleSheet.absoluteFillObject,
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

export const CameraView = ({ ref, style, active, onError }) => {
  const video = useRef(null);
  // A phone takes the camera from a hidden page, and may not give it back.
  const isOn = useIsForeground() && active;
  const fail = useEffectEvent(error => onError(error));

  useEffect(() => {
    if (!isOn) {
      return;
    }
    const element = video.current;
    const opening = openCamera();
    opening.then(stream => (element.srcObject = stream), fail);
    return () => {
      opening.then(close, () => {});
    };
  }, [isOn]);

  useImperativeHandle(ref, () => ({
    // Gives the JPEG in place of a URI, so that the photo is encoded only once.
    async capture() {
      const element = video.current;
      if (element.paused || element.readyState < element.HAVE_CURRENT_DATA) {
        // Resolves once there is a frame to take.
        await element.play();
      }
      return videoToJpeg(element);
    },
  }));

  return (
    <View style={style}>
      <video
        ref={video}
        style={videoStyle}
        autoPlay
        muted
        playsInline
        onPlaying={startJpegWorker}
      />
    </View>
  );
};
