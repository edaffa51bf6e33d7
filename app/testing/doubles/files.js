import { randomUUID } from 'node:crypto';
import { posix as path } from 'node:path';

const DOCUMENTS = '/app/Documents';
const CACHES = '/app/Caches';
const LIBRARY = '/app/Library';
const FITS = { contain: 'inside', cover: 'outside', stretch: 'fill' };

// The file system and the image resizer. `items` maps a path to its bytes.
export const createFiles = phone => {
  const files = {
    reset: () =>
      Object.assign(files, {
        items: new Map(),
        folders: new Set([DOCUMENTS, CACHES]),
        notBackedUp: new Set(),
        failWrites: false,
      }),

    read(pathOrUri) {
      const bytes = files.items.get(pathOrUri.replace(/^file:\/\//, ''));
      if (!bytes) {
        throw new Error(`ENOENT: no such file, open '${pathOrUri}'`);
      }
      return bytes;
    },

    write(file, bytes) {
      if (files.failWrites || !files.folders.has(path.dirname(file))) {
        throw new Error(`Cannot write '${file}'`);
      }
      files.items.set(file, bytes);
      return file;
    },

    addTemporary: (bytes, prefix = '') =>
      files.write(`${CACHES}/${prefix}${randomUUID()}.jpg`, bytes),

    // The paths that outlive a purge of the caches.
    kept: () => [...files.items.keys()].filter(f => f.startsWith(DOCUMENTS)),

    connect: () => ({
      ReactNativeFs: fileSystem,
      ImageResizer: { createResizedImage },
    }),
  };

  const fileSystem = {
    getConstants: () => ({
      DocumentDirectoryPath: DOCUMENTS,
      CachesDirectoryPath: CACHES,
      TemporaryDirectoryPath: CACHES,
      LibraryDirectoryPath: phone.platform === 'ios' ? LIBRARY : undefined,
    }),
    exists: async file => files.items.has(file) || files.folders.has(file),
    stat: async file => ({ size: files.read(file).length }),
    readFile: async file => files.read(file).toString('base64'),
    async mkdir(folder, { NSURLIsExcludedFromBackupKey }) {
      files.folders.add(folder);
      if (NSURLIsExcludedFromBackupKey) {
        files.notBackedUp.add(folder);
      }
    },
    async readDir(folder) {
      if (!files.folders.has(folder)) {
        throw new Error(`ENOENT: no such folder '${folder}'`);
      }
      return [...files.items.keys()]
        .filter(file => path.dirname(file) === folder)
        .map(file => ({ name: path.basename(file), path: file }));
    },
    async moveFile(from, to) {
      if (phone.platform === 'ios' && files.items.has(to)) {
        throw new Error(`'${to}' already exists`);
      }
      files.write(to, files.read(from));
      files.items.delete(from);
    },
    async unlink(file) {
      files.read(file);
      files.items.delete(file);
    },
  };

  const createResizedImage = async (uri, width, height, ...settings) => {
    const [format, quality, mode, onlyScaleDown, rotation, , keepMeta] =
      settings;
    const image = global.outside
      .sharp(files.read(uri))
      .autoOrient()
      .rotate(rotation)
      .resize(width, height, {
        fit: FITS[mode],
        withoutEnlargement: onlyScaleDown,
      })
      .toFormat(format.toLowerCase(), { quality });
    const bytes = await (keepMeta ? image.keepExif() : image).toBuffer();
    const file = files.addTemporary(bytes);
    return { path: file, uri: `file://${file}`, size: bytes.length };
  };

  return files;
};
