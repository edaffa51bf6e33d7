import * as z from 'zod';
import { issueSetupPath } from '../admins/firstStart.js';
import { scheduleCleanUp } from '../cleanUp.js';
import { lockForServing } from '../database/serveLock.js';
import { wholeNumberText } from '../http/validation.js';
import { DEFAULT_SETTINGS } from '../settings.js';
import { checkedBy, dataCommand, option, storageOf } from './options.js';
import { stopSignal } from './stopSignal.js';
import { transportOf, transportOptions } from './transport.js';

const YEAR_IN_SECONDS = 365 * 24 * 3600;
// After a restart, every phone reconnects at once.
const CONNECTION_BACKLOG = 4096;

const numberOption = (flags, description, [min, max], byDefault) =>
  option(flags, description)
    .argParser(checkedBy(wholeNumberText(min, max)))
    .default(byDefault);

const serveOptions = () => [
  numberOption(
    '--port <port>',
    'the port; 0 takes a free one',
    [0, 65535],
    8080,
  ),
  option('--host <address>', 'the address to listen on').default('127.0.0.1'),
  ...transportOptions(),
  numberOption(
    '--access-token-seconds <seconds>',
    "how long an agent's access token lasts",
    [1, YEAR_IN_SECONDS],
    DEFAULT_SETTINGS.accessTokenSeconds,
  ),
  numberOption(
    '--requests-per-minute <count>',
    'the most requests that one session may make',
    [1, Number.MAX_SAFE_INTEGER],
    DEFAULT_SETTINGS.requestsPerMinute,
  ),
  option(
    '--app-download-url <url>',
    'where agents get the app, for their sign-in card',
  ).argParser(
    checkedBy(z.url({ protocol: /^https?$/, error: 'Must be a web address' })),
  ),
  option('--log-level <level>', 'debug logs every request')
    .choices(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
];

const runServer = async (options, transport) => {
  const { port, host } = options;
  // Loaded here so that the other commands start quickly.
  const { buildApp } = await import('../app.js');
  const app = await buildApp({
    ...storageOf(options),
    ...transport,
    log: { level: options.logLevel, stream: process.stderr },
    accessTokenSeconds: options.accessTokenSeconds,
    requestsPerMinute: options.requestsPerMinute,
    appDownloadUrl: options.appDownloadUrl ?? null,
  });

  const stopCleanUp = scheduleCleanUp(app.services, app.log);
  try {
    const setupPath = await issueSetupPath(app.services);
    const url = await app.listen({ port, host, backlog: CONNECTION_BACKLOG });
    const toldToStop = stopSignal();
    console.log(
      [
        `Fleet Field is listening on ${url}`,
        `  Dashboard    ${url}/dashboard/`,
        `  Agents' app  ${url}/app/`,
        `  Data folder  ${app.services.dataDir}`,
        ...(setupPath
          ? [
              '\nOpen this link to create your company. It works once:',
              `  ${url}${setupPath}`,
            ]
          : []),
      ].join('\n'),
    );
    await toldToStop;
  } catch (error) {
    throw error.code === 'EADDRINUSE'
      ? new Error(`Port ${port} is in use. Choose another with --port`)
      : error;
  } finally {
    stopCleanUp();
    await app.close();
  }
};

const serve = async options => {
  const transport = await transportOf(options);
  const { dataDir, databaseUrl } = storageOf(options);
  const unlock = databaseUrl ? null : lockForServing(dataDir);
  await runServer(options, transport).finally(unlock);
};

export const addServeCommand = program => {
  const command = dataCommand(program, 'serve')
    .description("serve the API, the dashboard and the app's browser build")
    .action(serve);
  serveOptions().forEach(one => command.addOption(one));
};
