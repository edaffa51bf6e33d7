import { buffer } from 'node:stream/consumers';
import { fileTooLarge, HOW_TO_SAVE, unreadableFile } from './faults.js';
import { onThread } from './onThread.js';

export const xlsxSheets = async source => {
  const bytes = await buffer(source());
  const { sheets, tooLarge } = await onThread('xlsxReadingThread.js', bytes);
  if (tooLarge) {
    throw fileTooLarge(`${tooLarge} Copy the rows to import into a new file.`);
  }
  if (!sheets) {
    throw unreadableFile(
      `The file is damaged, or is not an xlsx workbook. ${HOW_TO_SAVE}`,
    );
  }
  return sheets.map(({ name, rows }) => ({ name, rows: () => rows }));
};
