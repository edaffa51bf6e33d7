// Writes .br and .gz beside each built file, for the server to send as they are.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

const BUILDS = ['app/dist', 'dashboard/dist'];
const COMPRESSIBLE = /\.(?:html|js|css|json|svg|ttf)$/;
const ENCODINGS = {
  br: promisify(brotliCompress),
  gz: bytes => promisify(gzip)(bytes, { level: 9 }),
};

for (const build of BUILDS) {
  const folder = join(import.meta.dirname, '..', build);
  const files = await readdir(folder, { recursive: true });
  await Promise.all(
    files
      .filter(file => COMPRESSIBLE.test(file))
      .map(file => join(folder, file))
      .flatMap(path =>
        Object.entries(ENCODINGS).map(async ([ending, compress]) =>
          writeFile(`${path}.${ending}`, await compress(await readFile(path))),
        ),
      ),
  );
}
