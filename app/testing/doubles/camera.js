const PICKER_PREFIX = 'rn_image_picker_lib_temp_';

export const plainPhoto = (width = 640, height = 480, background = 'peru') =>
  global.outside
    .sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();

// The camera and the gallery.
//   answer    what the agent says when asked for the camera
//   scene     the bytes that a capture gives, or null for a plain photo
//   isDark    a capture comes out black unless the flash may fire
//   gallery   the bytes of each photo that the agent picks; none is Cancel
//   handOver  a promise that the gallery waits for, as for photos in the cloud
export const createCamera = phone => {
  const camera = {
    reset: () =>
      Object.assign(camera, {
        status: 'not-determined',
        answer: true,
        refusals: 0,
        scene: null,
        isDark: false,
        gallery: [],
        handOver: null,
      }),

    connect() {
      // Its JavaScript needs Nitro's C++ objects, so all of it is replaced.
      jest.doMock('react-native-vision-camera', () => visionCamera);
      return { ImagePicker: { launchImageLibrary } };
    },
  };

  const photoOutput = {
    async capturePhotoToFile({ flashMode = 'off' }) {
      const isLit = !camera.isDark || flashMode !== 'off';
      const bytes = await (isLit
        ? (camera.scene ?? plainPhoto())
        : plainPhoto(640, 480, 'black'));
      return { filePath: phone.files.addTemporary(bytes) };
    },
  };

  const visionCamera = {
    Camera: 'Camera',
    CommonResolutions: { FHD_4_3: { width: 1440, height: 1920 } },
    usePhotoOutput: () => photoOutput,
    VisionCamera: {
      get cameraPermissionStatus() {
        return camera.status;
      },
      // iOS asks once, and Android twice.
      async requestCameraPermission() {
        if (camera.status === 'not-determined' && camera.answer) {
          camera.status = 'authorized';
        } else if (camera.status === 'not-determined') {
          camera.refusals += 1;
          const asks = phone.platform === 'ios' ? 1 : 2;
          camera.status = camera.refusals < asks ? camera.status : 'denied';
        }
        return camera.status === 'authorized';
      },
    },
  };

  // Android makes a second copy while it looks up the original's path.
  const copyOfPicked = bytes => {
    if (phone.platform === 'ios') {
      return phone.files.addTemporary(bytes);
    }
    phone.files.addTemporary(bytes, PICKER_PREFIX);
    return phone.files.addTemporary(bytes, PICKER_PREFIX);
  };

  const launchImageLibrary = async (_options, done) => {
    await camera.handOver;
    const assets = camera.gallery.map(bytes => ({
      uri: `file://${copyOfPicked(bytes)}`,
    }));
    done(assets.length ? { assets } : { didCancel: true });
  };

  return camera;
};
