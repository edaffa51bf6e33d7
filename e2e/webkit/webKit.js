// Debian's WebKit, on a virtual display. Playwright drives only its own build.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Builder } from 'selenium-webdriver';
import { DriverService } from 'selenium-webdriver/remote/index.js';
import { freePort } from '../../scripts/freePort.js';
import { programPath } from '../../scripts/programs.js';

// Gives a WebDriver for a new browser, which is closed when test `t` ends.
export const openWebKit = async (t, { width, height }) => {
  const cleanUps = [];
  t.after(async () => {
    for (const cleanUp of cleanUps.reverse()) {
      await cleanUp().catch(console.error);
    }
  });

  const home = await mkdtemp(join(tmpdir(), 'fleet-field-webkit-'));
  cleanUps.push(() => rm(home, { recursive: true, maxRetries: 5 }));

  const xvfb = spawn(programPath('xvfb'), ['-displayfd', '1']);
  cleanUps.push(async () => xvfb.kill());
  const [display] = await once(xvfb.stdout, 'data');

  const port = await freePort();
  const service = new DriverService(programPath('webkit'), {
    port,
    hostname: '127.0.0.1',
    args: [`--port=${port}`],
    env: {
      HOME: home,
      DISPLAY: `:${Number(display)}`,
      LANG: 'C.UTF-8',
      WEBKIT_DISABLE_COMPOSITING_MODE: '1',
    },
  });
  cleanUps.push(() => service.kill());

  const driver = await new Builder()
    .disableEnvironmentOverrides()
    .usingServer(await service.start())
    .withCapabilities({ browserName: 'MiniBrowser' })
    .build();
  cleanUps.push(() => driver.quit());
  await driver.manage().window().setRect({ width, height });
  return driver;
};
