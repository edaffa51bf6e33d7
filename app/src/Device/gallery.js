import {
  CachesDirectoryPath,
  readDir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { launchImageLibrary } from 'react-native-image-picker';
import { reportError } from './crashReports.js';

const COPY_PREFIX = 'rn_image_picker_lib_temp_';
// These may still be waiting to be resized, after which photoFiles removes them.
const namesInUse = new Set();

// On Android the picker copies each photo twice, and names only one copy.
const sweepCopies = async () => {
  for (const { name, path } of await readDir(CachesDirectoryPath)) {
    if (name.startsWith(COPY_PREFIX) && !namesInUse.has(name)) {
      await unlink(path);
    }
  }
};

export const pickFromGallery = async limit => {
  const { assets = [], errorCode } = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: limit,
  });
  assets.forEach(({ uri }) => namesInUse.add(uri.split('/').at(-1)));
  await sweepCopies().catch(reportError);
  if (errorCode) {
    throw new Error(`The gallery did not open (${errorCode})`);
  }
  return assets.map(({ uri }) => uri);
};
