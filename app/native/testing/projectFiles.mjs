import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import {
  detectionUrl,
  NAVIGATION_APPS,
} from '../../../contract/navigationLinks.js';

export const APP = path.join(import.meta.dirname, '../..');
export const APP_ID = 'com.fleetfield.agent';

export const inApp = (...parts) => path.join(APP, ...parts);
export const read = (...parts) => readFileSync(inApp(...parts), 'utf8');
export const readJson = (...parts) => JSON.parse(read(...parts));
// A Gradle script or the Podfile, less its comments.
export const readScript = (...parts) =>
  read(...parts).replace(/^ *((\/\/|#).*|\/\*[^]*?\*\/)\n/gm, '');
export const missing = files => files.filter(file => !existsSync(inApp(file)));

export const captures = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]);

// Every element is a list. Throws on XML that is not well formed.
const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});
export const readXml = (...parts) => parser.parse(read(...parts), true);

// The schemes that the Navigate sheet asks this platform about.
export const schemesAskedAbout = platform =>
  Object.keys(NAVIGATION_APPS)
    .map(appId => detectionUrl(appId, platform)?.replace('://', ''))
    .filter(Boolean);
