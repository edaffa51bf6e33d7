// Set `failReads` or `failWrites` to make calls reject, as on a full phone.
const createItems = connect => {
  const store = {
    reset: () =>
      Object.assign(store, {
        items: new Map(),
        failReads: false,
        failWrites: false,
      }),
    connect: () => connect(store, guard('failReads'), guard('failWrites')),
  };
  const guard =
    flag =>
    operation =>
    async (...args) => {
      if (store[flag]) {
        throw new Error(`The phone's storage failed (${flag})`);
      }
      return operation(...args);
    };
  return store;
};

// Each call names all of its keys in one query, a write too, since it reads them
// back. Before Android 12, SQLite takes 999.
const inOneQuery = keys => {
  if (keys.length > 999) {
    throw new Error('too many SQL variables');
  }
  return keys;
};

// `items` maps a key to its text.
export const createStorage = () =>
  createItems((storage, read, write) => ({
    RNAsyncStorage: {
      getValues: read((_database, keys) =>
        inOneQuery(keys).map(key => ({
          key,
          value: storage.items.get(key) ?? null,
        })),
      ),
      getKeys: read(() => [...storage.items.keys()]),
      setValues: write((_database, entries) => {
        inOneQuery(entries).forEach(({ key, value }) =>
          storage.items.set(key, value),
        );
        return entries;
      }),
      removeValues: write((_database, keys) =>
        inOneQuery(keys).forEach(key => storage.items.delete(key)),
      ),
    },
  }));

// `items` maps a service to { username, password, accessible }.
export const createKeychain = () =>
  createItems((keychain, read, write) => ({
    RNKeychainManager: {
      getGenericPasswordForOptions: read(
        ({ service }) => keychain.items.get(service) ?? false,
      ),
      setGenericPasswordForOptions: write(
        ({ service, accessible }, username, password) => {
          keychain.items.set(service, { username, password, accessible });
          return { service, storage: 'keychain' };
        },
      ),
      resetGenericPasswordForOptions: write(({ service }) => {
        keychain.items.delete(service);
        return true;
      }),
    },
  }));
