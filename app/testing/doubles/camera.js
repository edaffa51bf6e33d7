export const plainPhoto = (width = 640, height = 480) =>
  global.outside
    .sharp({ create: { width, height, channels: 3, background: 'peru' } })
    .jpeg()
    .toBuffer();

// The camera and the gallery.
//   answer    what the agent says when asked for the camera
//   scene     the bytes that a capture gives, or null for a plain photo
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
    capturePhotoToFile: async () => ({
      filePath: phone.files.addTemporary(camera.scene ?? (await plainPhoto())),
    }),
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

  const launchImageLibrary = async (_options, done) => {
    await camera.handOver;
    const assets = camera.gallery.map(bytes => ({
      uri: `file://${phone.files.addTemporary(bytes)}`,
    }));
    done(assets.length ? { assets } : { didCancel: true });
  };

  return camera;
};
