import ImageResizer from '@bam.tech/react-native-image-resizer';
import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  stat,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';
import axios from 'axios';
import { reportError } from './crashReports.js';
import {
  encodeToFit,
  formOf,
  LONGEST_SIDE,
  uriOfDownload,
} from './photoFormat.js';

// iOS moves this folder when the app is updated, so only names are saved.
const FOLDER = `${DocumentDirectoryPath}/photos`;
const pathOf = fileName => `${FOLDER}/${fileName}`;
const uriOf = fileName => `file://${pathOf(fileName)}`;

const ROTATION = 0;
const INTO_CACHE = null;
const KEEP_METADATA = false;

// Always re-encoded: that turns HEIC into JPEG, applies the orientation tag
// and drops the location.
const resize = (sourceUri, quality) =>
  ImageResizer.createResizedImage(
    sourceUri,
    LONGEST_SIDE,
    LONGEST_SIDE,
    'JPEG',
    quality,
    ROTATION,
    INTO_CACHE,
    KEEP_METADATA,
    { mode: 'contain', onlyScaleDown: true },
  );

const removeIfPresent = async path => {
  if (await exists(path)) {
    await unlink(path);
  }
};

// The camera and the picker hand over a full-size copy, location and all, and
// never remove it. A file anywhere else is the agent's own.
const removeCopy = async uri => {
  const path = uri.replace(/^file:\/\//, '');
  const isIn = folder => path.includes(folder.replace(/^\/private/, ''));
  if ([CachesDirectoryPath, TemporaryDirectoryPath].some(isIn)) {
    await unlink(path);
  }
};

export const photoFiles = {
  async keep(sourceUri, fileName) {
    try {
      const photo = await encodeToFit(
        quality => resize(sourceUri, quality),
        tooLarge => unlink(tooLarge.path),
      );
      await mkdir(FOLDER, { NSURLIsExcludedFromBackupKey: true });
      await moveFile(photo.path, pathOf(fileName));
    } finally {
      await removeCopy(sourceUri).catch(reportError);
    }
  },
  exists: fileName => exists(pathOf(fileName)),
  remove: fileName => removeIfPresent(pathOf(fileName)),
  list: async () => ((await exists(FOLDER)) ? readdir(FOLDER) : []),
  uriOf,
  sizeOf: async fileName => (await stat(pathOf(fileName))).size,
  // A form can name only a whole file, and an ArrayBuffer is sent through
  // JavaScript as base64. A blob and its slices stay on the native side.
  blobOf: async fileName =>
    (await axios.get(uriOf(fileName), { responseType: 'blob' })).data,
  uploadForm: (name, fields) =>
    formOf({
      ...fields,
      photo: { uri: uriOf(name), name, type: 'image/jpeg' },
    }),
  uriOfDownload,
};
