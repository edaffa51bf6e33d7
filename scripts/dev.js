// The demo, with the server and both web builds reloading when a file is saved.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'vite';
import { stopSignal } from '../server/commands/stopSignal.js';
import { startDemo } from './demo/startDemo.js';

const startVite = async (config, server) => {
  const vite = await createServer({
    ...config,
    clearScreen: false,
    server: { host: '127.0.0.1', ...server },
  });
  await vite.listen();
  return { url: new URL(vite.resolvedUrls.local[0]).origin, close: vite.close };
};

const stopped = stopSignal();
const { server, describe } = await startDemo();
await server.halt();
const api = spawn(
  process.execPath,
  [
    ...['--watch', '--watch-preserve-output', 'server/cli.js', 'serve'],
    ...['--data', server.dataDir, '--port', server.port, '--log-level', 'warn'],
  ],
  {
    env: { ...process.env, FLEET_FIELD_DATABASE_URL: '' },
    stdio: ['ignore', 'ignore', 'inherit'],
  },
);
const apiClosed = once(api, 'close');
try {
  const app = await startVite(
    {
      configFile: 'app/web/vite.config.mjs',
      // Bundled, so that React Native's libraries are read as they are in the build.
      experimental: { bundledDev: true },
    },
    { port: 5174 },
  );
  // One address for all three, as in production.
  const dashboard = await startVite(
    { root: 'dashboard' },
    {
      port: 5173,
      proxy: {
        '^/app/': { target: app.url, ws: true },
        '^/(?!dashboard|$)': { target: server.url },
      },
    },
  );
  console.log(describe(dashboard.url));
  await stopped;
  await Promise.all([app.close(), dashboard.close()]);
} finally {
  api.kill();
  await apiClosed;
  await server.stop();
}
