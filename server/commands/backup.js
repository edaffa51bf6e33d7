import { resolve } from 'node:path';
import { backUp } from '../backup/backUp.js';
import { MANIFEST } from '../backup/folders.js';
import { restore } from '../backup/restore.js';
import { dataCommand, storageOf } from './options.js';

export const addBackupCommands = program => {
  dataCommand(program, 'backup')
    .description('copy the database and photos; the server can keep running')
    .argument('<dir>', 'a new or empty folder')
    .action(async (folder, options) => {
      const { photos } = await backUp(storageOf(options), resolve(folder));
      console.log(
        `Backed up the database and its photos (${photos.copied}) to ${folder}.`,
      );
      if (photos.missing.length > 0) {
        throw new Error(
          `Photos missing from the data folder, and so from the backup: ${photos.missing.length}. ${MANIFEST} lists them. Check --data.`,
        );
      }
    });

  dataCommand(program, 'restore')
    .description('restore a backup into an empty data folder and database')
    .argument('<dir>', 'a folder made by backup')
    .action(async (folder, options) => {
      const { takenAt } = await restore(resolve(folder), storageOf(options));
      console.log(
        `Restored the backup of ${takenAt}. Everyone must sign in again.`,
      );
    });
};
