import { LibraryDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { reportError } from './crashReports.js';

// Saved tasks hold customers' addresses, so they stay out of iCloud. The library
// keeps its database in this folder, and its own attempt uses no file URL.
if (Platform.OS === 'ios') {
  mkdir(`${LibraryDirectoryPath}/Application Support`, {
    NSURLIsExcludedFromBackupKey: true,
  }).catch(reportError);
}

export const storage = createAsyncStorage('fleet-field');
