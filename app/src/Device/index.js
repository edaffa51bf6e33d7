import { Platform } from 'react-native';
import uuid from 'react-native-uuid';
import { isForeground, onForeground } from './appState.js';
import { background } from './background';
import { reportError } from './crashReports.js';
import { afterNextFrame } from './frames';
import { appVersion, describe } from './identity';
import * as links from './links.js';
import { notifier } from './notifier';
import { photoFiles } from './photoFiles';
import { secrets } from './secrets';
import { serverUrl } from './serverUrl';
import { onConnectivityChange } from './connectivity.js';
import { storage } from './storage';
import { openStream } from './stream.js';

// All that the layers without React need of the phone. They take it as an
// argument, so they also run in Node.
export const device = {
  serverUrl,
  platform: Platform.OS,
  appVersion,
  describe,
  // Built on Math.random: for ids, never for secrets.
  newId: () => uuid.v4(),
  storage,
  secrets,
  photoFiles,
  openStream,
  onConnectivityChange,
  onForeground,
  isForeground,
  afterNextFrame,
  background,
  reportError,
  notifier,
  links,
};
