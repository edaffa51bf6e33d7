// The bytes of unfinished uploads, one file for each agent, task and photo.
// A file's length is its progress, so restarts and other processes need nothing
// more. Two requests for one photo write the same bytes to the same places.
import { constants } from 'node:fs';
import { mkdir, open, readdir, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { ifPresent } from './files.js';

export const PARTIALS_PER_AGENT = 10;

export const partialsDir = dataDir => join(dataDir, 'uploads');
export const partialPath = (dataDir, { agent, taskId, id }) =>
  join(partialsDir(dataDir), agent.id, `${taskId}_${id}`);

export const partialLength = async path =>
  (await ifPresent(stat(path), { size: 0 })).size;

export const removePartial = path => rm(path, { force: true });

const pathsIn = async folder =>
  (await ifPresent(readdir(folder), [])).map(name => join(folder, name));

const withTimes = paths =>
  Promise.all(
    paths.map(async path => {
      const { mtimeMs } = await ifPresent(stat(path), { mtimeMs: 0 });
      return { path, writtenAt: mtimeMs };
    }),
  );

// Past the cap, the agent's partials that have waited longest make room.
const createPartial = async path => {
  await mkdir(dirname(path), { recursive: true, mode: 0o700 });
  await (await open(path, 'a', 0o600)).close();
  const others = (await pathsIn(dirname(path))).filter(one => one !== path);
  if (others.length >= PARTIALS_PER_AGENT) {
    const surplus = (await withTimes(others))
      .sort((a, b) => b.writtenAt - a.writtenAt)
      .slice(PARTIALS_PER_AGENT - 1);
    await Promise.all(surplus.map(partial => removePartial(partial.path)));
  }
};

/**
 * Passes `chunks` on, having written each to the partial, from `offset`. It
 * writes nothing that would leave a gap.
 */
export const copyToPartial = async function* (path, offset, chunks) {
  if (offset === 0) {
    await createPartial(path);
  }
  const file = await ifPresent(open(path, constants.O_WRONLY));
  try {
    const joinsUp = file && offset <= (await file.stat()).size;
    let position = offset;
    for await (const chunk of chunks) {
      for (let done = 0; joinsUp && done < chunk.length;) {
        const rest = chunk.subarray(done);
        const written = await file.write(rest, { position: position + done });
        done += written.bytesWritten;
      }
      position += chunk.length;
      yield chunk;
    }
  } finally {
    await file?.close();
  }
};

// Gives `read(stream)` of a partial that has all `size` bytes, or else null.
export const ifWhole = async (path, size, read) => {
  const file = await ifPresent(open(path));
  try {
    return file && (await file.stat()).size >= size
      ? await read(file.createReadStream({ end: size - 1 }))
      : null;
  } finally {
    await file?.close();
  }
};

export const removePartialsBefore = async (dataDir, time) => {
  for (const folder of await pathsIn(partialsDir(dataDir))) {
    for (const { path, writtenAt } of await withTimes(await pathsIn(folder))) {
      if (writtenAt < time) {
        await removePartial(path);
      }
    }
  }
};
