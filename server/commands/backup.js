import { resolve } from 'node:path';
import { countOf } from '../../contract/messages.js';
import { backUp } from '../backup/backUp.js';
import { MANIFEST } from '../backup/manifest.js';
import { restore } from '../backup/restore.js';
import { dataCommand, namedStorage, option } from './options.js';

const FEWEST_PHOTOS_A_LINE = 100;
const MOST_LINES = 50;

const printProgress = (done, total) => {
  if (
    done % Math.max(FEWEST_PHOTOS_A_LINE, Math.ceil(total / MOST_LINES)) ===
    0
  ) {
    console.log(
      `${Math.floor((100 * done) / total)}% of ${countOf(total, 'photo')}`,
    );
  }
};

export const addBackupCommands = program => {
  dataCommand(program, 'backup')
    .description('copy the database and photos; the server can keep running')
    .argument('<dir>', 'a new or empty folder')
    .addOption(
      option(
        '--link-to <earlier>',
        'hard-link the photos that this earlier backup holds',
      ),
    )
    .action(async (folder, options) => {
      const { photos } = await backUp(namedStorage(options), resolve(folder), {
        linkTo: options.linkTo && resolve(options.linkTo),
        onProgress: printProgress,
      });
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
      const { takenAt } = await restore(
        resolve(folder),
        namedStorage(options),
        { onProgress: printProgress },
      );
      console.log(
        `Restored the backup of ${takenAt}. Everyone must sign in again.\nAgents disabled, admins removed and passwords changed since then are as they were at that time. Make those changes again now.`,
      );
    });
};
