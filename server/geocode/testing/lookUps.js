import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { bodyOf, runCli } from '../../testing/index.js';

export const lookUp = ({ admin }, text) =>
  bodyOf(admin.get(`/admin/geocode?q=${encodeURIComponent(text)}`));

export const labelsFor = async (company, text) =>
  (await lookUp(company, text)).results.map(({ label }) => label);

export const addressImporter =
  server =>
  async ({ email }, lines) => {
    const path = join(server.dataDir, 'addresses.csv');
    await writeFile(path, lines.join('\n'));
    return runCli(server, [
      'addresses',
      'import',
      path,
      '--admin-email',
      email,
    ]);
  };
