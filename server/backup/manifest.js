import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { version } from '../version.js';

export const MANIFEST = 'backup.json';
const BACKUP_FORMAT = 1;

// Written last: a folder without it is an unfinished backup.
export const writeManifest = (folder, details) =>
  writeFile(
    join(folder, MANIFEST),
    `${JSON.stringify({ format: BACKUP_FORMAT, version, ...details }, null, 2)}\n`,
    { mode: 0o600, flush: true },
  );

export const readManifest = async folder => {
  const manifest = await readFile(join(folder, MANIFEST), 'utf8')
    .then(JSON.parse)
    .catch(error => {
      throw new Error(
        `${folder} is not a finished backup: ${MANIFEST} could not be read (${error.code ?? error.name}).`,
      );
    });
  if (manifest.format > BACKUP_FORMAT) {
    throw new Error(
      `This backup was made by a newer Fleet Field (${manifest.version}). Upgrade Fleet Field. Nothing was changed.`,
    );
  }
  return manifest;
};
