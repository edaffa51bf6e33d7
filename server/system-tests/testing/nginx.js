import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { freePort } from '../../../scripts/freePort.js';
import { programPath } from '../../../scripts/programs.js';
import { eventually, scratchFolder } from './support.js';

const TEMPORARY = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'];

// Serves one `server` block. Gives a function that stops nginx.
export const runNginx = async (folder, site) => {
  await writeFile(
    join(folder, 'nginx.conf'),
    `daemon off; master_process off; pid nginx.pid; events {}
    http {
      access_log off;
      ${TEMPORARY.map(name => `${name}_temp_path ${name};`).join(' ')}
      ${site}
    }`,
  );
  const nginx = spawn(
    programPath('nginx'),
    ['-p', folder, '-c', 'nginx.conf', '-e', 'stderr'],
    { stdio: 'inherit' },
  );
  const closed = once(nginx, 'close');
  return () => nginx.kill() && closed;
};

// With its defaults, nginx passes a request on only once it has the whole body.
export const startBufferingNginx = async (t, server) => {
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const site = `server {
    listen 127.0.0.1:${port};
    location / { proxy_pass ${server.url}; }
  }`;
  t.after(await runNginx(await scratchFolder(t), site));
  await eventually(() => fetch(`${url}/health`));
  return { port, url };
};
