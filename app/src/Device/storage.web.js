import { openDatabase } from './database.web.js';
import { photosLoaded } from './photoFiles.web.js';

const database = openDatabase('fleet-field');

// Nothing is read until this is the only tab and its photos can be shown.
const whenReady =
  method =>
  async (...args) => {
    await photosLoaded;
    return database[method](...args);
  };

export const storage = {
  getMany: whenReady('getMany'),
  setMany: whenReady('setMany'),
  removeMany: whenReady('removeMany'),
  getAllKeys: whenReady('getAllKeys'),
};
