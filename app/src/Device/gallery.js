import { launchImageLibrary } from 'react-native-image-picker';

export const pickFromGallery = async limit => {
  const { assets = [], errorCode } = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: limit,
  });
  if (errorCode) {
    throw new Error(`The gallery did not open (${errorCode})`);
  }
  return assets.map(({ uri }) => uri);
};
