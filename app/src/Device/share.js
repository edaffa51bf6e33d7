import { readFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { photoFiles } from './photoFiles';

// Android lets other apps read only the cache, where the library puts data URLs.
const asDataUrl = async fileName =>
  `data:image/jpeg;base64,${await readFile(photoFiles.uriOf(fileName), 'base64')}`;

// Opens the system's share sheet with a text and some of the phone's photos.
export const share = async ({ text, fileNames }) =>
  Share.open({
    message: text,
    ...(fileNames.length > 0 && {
      urls: await Promise.all(fileNames.map(asDataUrl)),
      filenames: fileNames,
    }),
    useInternalStorage: true,
    // On iOS this one needs a permission that the app does not ask for.
    excludedActivityTypes: ['com.apple.UIKit.activity.SaveToCameraRoll'],
    failOnCancel: false,
  });
