import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import pRetry from 'p-retry';
import { MINUTE } from '@domain/dates';
import { expo } from '../scripts/expo';
import { functionsUrlAt, portOffsets, portsAt } from './addresses';
import { seedWorld } from './seed/world';
import { runCommand } from './servers/command';
import { connect } from './servers/connect';
import { startEmulators } from './servers/emulators';
import { SetupProblem } from './servers/prerequisites';

const offset = portOffsets.dev;
const ports = portsAt(offset);
const devPage = `${functionsUrlAt(offset)}/dev`;

function lanAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((face) => face?.family === 'IPv4' && !face.internal);
  if (!found) throw new SetupProblem('This machine is on no network that a phone could join.');
  return found.address;
}

/** Asks for the page's script, so that the first visit does not sit blank while Metro builds it. */
async function bundled(port: number): Promise<void> {
  const origin = `http://localhost:${port}`;
  const page = await pRetry(() => fetch(origin), { retries: 240, factor: 1, minTimeout: 500 });
  const script = /<script src="([^"]+)"/.exec(await page.text())?.[1] ?? '';
  await (await fetch(origin + script)).arrayBuffer();
}

runCommand(async (onExit) => {
  const { lan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  const host = lan ? lanAddress() : 'localhost';

  console.log('Starting the Auth, Firestore and Functions emulators');
  const emulators = await startEmulators(
    {
      offset,
      functionsEntry: 'dev/functions/index.ts',
      dataDir: '.dev-data',
      watch: true,
      host: lan ? '0.0.0.0' : '127.0.0.1',
    },
    onExit,
  );
  onExit(() => console.log('\nSaving the data and stopping'));
  await seedWorld(await connect(), console.log);

  console.log('Bundling the app and the console, which takes a minute or two the first time');
  process.env.REACT_NATIVE_PACKAGER_HOSTNAME = host;
  // Metro cannot serve a lazy bundle from above its root, which is where all the product's code is.
  process.env.EXPO_NO_METRO_LAZY = '1';
  const servers = (['app', 'console'] as const).map((name) => {
    const server = expo(['start', '--port', String(ports[name]), ...(lan ? [] : ['--localhost'])], {
      cwd: `dev/${name}`,
      stdin: 'ignore',
      stdout: 'ignore',
      stderr: 'inherit',
    });
    onExit(() => server.kill());
    return server;
  });
  const ended = Promise.race([emulators.ended, ...servers]);
  await Promise.race([ended, bundled(ports.app).then(() => bundled(ports.console))]);

  setInterval(
    () =>
      fetch(`${devPage}/tick`, { method: 'POST' }).catch(() => console.error('The jobs could not be run.')),
    MINUTE,
  );
  console.log(`
Porchlight is ready. Ctrl-C stops it and keeps the data.
  App        http://localhost:${ports.app}${lan ? `  (Expo Go: exp://${host}:${ports.app})` : ''}
  Console    http://localhost:${ports.console}
  Dev page   ${devPage}  (logins, sign-in codes, cards, clock)`);
  await ended;
});
