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
  await seedWorld(await connect(), console.log);

  console.log('Starting the app and the console');
  process.env.REACT_NATIVE_PACKAGER_HOSTNAME = host;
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
  const answering = [ports.app, ports.console].map((port) =>
    pRetry(() => fetch(`http://localhost:${port}`), { retries: 240, factor: 1, minTimeout: 500 }),
  );
  await Promise.race([ended, Promise.all(answering)]);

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
