import { createAsyncStorage } from '@react-native-async-storage/async-storage';

// The library opens a database at its first call. Making one now lets the
// browser open it while the app's scripts run. If that fails, so does the first
// real read, which shows it.
export const openDatabase = name => {
  const database = createAsyncStorage(name);
  database.getMany([]).catch(console.warn);
  return database;
};
