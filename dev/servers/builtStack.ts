import { createServer } from 'node:http';
import sirv from 'sirv';
import { exportExpo } from '../../scripts/expo';
import { portsAt } from '../addresses';
import { seedWorld } from '../seed/world';
import { connect } from './connect';
import { startEmulators } from './emulators';

type OnExit = (stop: () => unknown) => void;

async function serveBuilds(offset: number, onExit: OnExit): Promise<void> {
  for (const name of ['app', 'console'] as const) {
    const folder = `.cache/web-${offset}/${name}`;
    await exportExpo(`dev/${name}`, folder);
    const server = createServer(sirv(folder, { single: true, dev: true, etag: true })).listen(
      portsAt(offset)[name],
      '127.0.0.1',
    );
    onExit(() => server.close());
  }
}

/** Fresh, seeded emulators with release builds of the app and the console, which are far quicker than the dev server's. */
export async function startBuiltStack(
  offset: number,
  onExit: OnExit,
  meanwhile?: () => Promise<void>,
): Promise<void> {
  console.log('Starting the emulators');
  await startEmulators({ offset, functionsEntry: 'dev/functions/index.ts' }, onExit);
  console.log('Building the app and the console');
  await Promise.all([seedWorld(await connect(), console.log).then(meanwhile), serveBuilds(offset, onExit)]);
}
