import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { manage } from './storage.js';

// Found from the working folder, since Jest has no import.meta.
const findCli = (folder = process.cwd()) => {
  const path = join(folder, 'server', 'cli.js');
  return existsSync(path) || folder === dirname(folder)
    ? path
    : findCli(dirname(folder));
};

const launch = ({ dataDir, databaseUrl, cli = findCli() }, args, env) => {
  const child = spawn(process.execPath, [cli, ...args], {
    env: {
      ...process.env,
      FLEET_FIELD_DATA: dataDir,
      FLEET_FIELD_DATABASE_URL: databaseUrl ?? '',
      ...env,
    },
  });
  const output = { stdout: '', stderr: '' };
  for (const name of Object.keys(output)) {
    child[name].setEncoding('utf8').on('data', text => {
      output[name] += text;
    });
  }
  return { child, output, closed: once(child, 'close') };
};

// Runs a command on a server's data, to its end. Gives { code, stdout, stderr }.
export const runCli = async (storage, args, { input = '', env } = {}) => {
  const { child, output, closed } = launch(storage, args, env);
  // A command that refuses its arguments exits without reading.
  child.stdin.on('error', () => {}).end(input);
  const [code] = await closed;
  return { code, ...output };
};

/**
 * `fleet-field serve` as a child process. Gives what startServer does, with
 * `child`, `output` and `setupLink` for `app`. halt and restart take a signal.
 */
export const spawnServer = (options = {}) => {
  const { args = [], env, cli, accessTokenSeconds } = options;
  const server = {
    cli,
    createCompany: async ({ companyName, email, password }) => {
      const names = ['--name', companyName, '--admin-email', email];
      const { code, stderr } = await runCli(
        server,
        ['company', 'add', ...names, '--password-stdin'],
        { input: `${password}\n` },
      );
      if (code !== 0) {
        throw new Error(stderr);
      }
    },
  };

  return manage(server, options, async () => {
    const { child, output, closed } = launch(
      server,
      ['serve', '--port', String(server.port), ...args],
      { FLEET_FIELD_ACCESS_TOKEN_SECONDS: accessTokenSeconds, ...env },
    );
    await Promise.race([once(child.stdout, 'data'), closed]);
    const url = /listening on (\S+)/.exec(output.stdout)?.[1];
    if (!url) {
      throw new Error(`The server did not start: ${output.stderr}`);
    }
    const setupLink = /\S+#setup=\S+/.exec(output.stdout)?.[0];
    Object.assign(server, { url, child, output, setupLink });
    return signal => {
      child.kill(signal);
      return closed;
    };
  });
};
