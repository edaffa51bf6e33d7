import { createStore, del, entries, set } from 'idb-keyval';
import { toJpeg } from './jpeg.web.js';
import { onlyTab } from './otherTab.web.js';
import { formOf, uriOfDownload } from './photoFormat.js';

const database = createStore('fleet-field-photos', 'photos');

// Mirrors the database, so that a screen gets a photo's address at once.
const photos = new Map();
const remember = (fileName, stored) => {
  const blob = new Blob([stored], { type: 'image/jpeg' });
  photos.set(fileName, { blob, uri: URL.createObjectURL(blob) });
};

export const photosLoaded = onlyTab.then(async () => {
  (await entries(database)).forEach(entry => remember(...entry));
});
// The first read of storage meets this failure too, and shows it.
photosLoaded.catch(console.warn);

// The format is read from the bytes, since a HEIC photo is often named .jpg.
const unreadablePhoto = async sourceUri => {
  // The library builds its tables as it loads, which start-up need not wait for.
  const { filetypeinfo } = require('magic-bytes.js');
  const file = await (await fetch(sourceUri)).blob();
  const start = new Uint8Array(await file.slice(0, 100).arrayBuffer());
  const type = filetypeinfo(start).find(({ mime }) => mime);
  const what = type ? `this ${type.extension.toUpperCase()} file` : 'this file';
  const message = `Your browser cannot read ${what} as a photo. Take a new photo, or choose another.`;
  return Object.assign(new Error(message), { name: 'UnreadablePhotoError' });
};

const fileToJpeg = async sourceUri => {
  const image = new Image();
  image.src = sourceUri;
  await image.decode().catch(async () => {
    throw await unreadablePhoto(sourceUri);
  });
  return toJpeg(image, image.width, image.height).finally(() =>
    URL.revokeObjectURL(sourceUri),
  );
};

export const photoFiles = {
  // `source` is a chosen file's URI, or the camera's JPEG.
  async keep(source, fileName) {
    const bytes =
      typeof source === 'string' ? await fileToJpeg(source) : source;
    // In a private tab, WebKit's database would refuse a blob.
    await set(fileName, bytes, database);
    remember(fileName, bytes);
  },
  exists: fileName => photosLoaded.then(() => photos.has(fileName)),
  async remove(fileName) {
    await del(fileName, database);
    URL.revokeObjectURL(photos.get(fileName)?.uri);
    photos.delete(fileName);
  },
  list: () => photosLoaded.then(() => [...photos.keys()]),
  uriOf: fileName => photos.get(fileName)?.uri,
  sizeOf: async fileName => photos.get(fileName).blob.size,
  blobOf: async fileName => photos.get(fileName).blob,
  uploadForm(fileName, fields) {
    const form = formOf(fields);
    form.append('photo', photos.get(fileName).blob, fileName);
    return form;
  },
  uriOfDownload,
};
