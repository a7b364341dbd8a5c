import '../no-metadata-server';
import { cpSync, createWriteStream, mkdirSync, watchFile, writeFileSync } from 'node:fs';
import { join, relative, resolve } from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { execa } from 'execa';
import { buildAssets, bundleFunctions } from '../../scripts/functions-bundle';
import { portsAt, PROJECT_ID } from '../addresses';
import { needFreePort, needProgram, SetupProblem } from './prerequisites';

interface Options {
  offset: number;
  /** Without one, only Auth and Firestore are started. */
  functionsEntry?: string;
  /** Where data is kept from one run to the next. */
  dataDir?: string;
  host?: string;
  /** Follow edits to the functions and the rules, and show the errors that the functions log. */
  watch?: boolean;
}

/** Points firebase-admin, in this process and those it starts, at one set of emulators. */
export function aimAtEmulators(offset: number): void {
  const { auth, firestore } = portsAt(offset);
  process.env.GCLOUD_PROJECT = PROJECT_ID;
  process.env.FIRESTORE_EMULATOR_HOST = `127.0.0.1:${firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `127.0.0.1:${auth}`;
}

function configFor({ offset, functionsEntry, host = '127.0.0.1' }: Options) {
  const ports = portsAt(offset);
  const names = ['auth', 'functions', 'hub', 'logging', 'eventarc', 'tasks'] as const;
  return {
    firestore: { rules: 'firestore.rules' },
    ...(functionsEntry && { functions: { source: 'functions' } }),
    emulators: {
      ...Object.fromEntries(names.map((name) => [name, { host, port: ports[name] }])),
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreSocket },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
}

export async function startEmulators(
  options: Options,
  onExit: (stop: () => unknown) => void,
): Promise<{ ended: Promise<never> }> {
  const { offset, functionsEntry, dataDir, watch = false } = options;
  needProgram(['java'], 'Install Java 21 or later.');
  needProgram(['firebase'], 'Install the Firebase CLI: npm install --global firebase-tools');
  for (const [purpose, port] of Object.entries(portsAt(offset))) await needFreePort(port, purpose);

  const folder = resolve('.cache', `emulators-${offset}`);
  const logFile = join(folder, 'emulators.log');
  const copyRules = () => cpSync('firestore.rules', join(folder, 'firestore.rules'));
  for (const dir of [folder, dataDir ?? folder]) mkdirSync(dir, { recursive: true });
  writeFileSync(join(folder, 'firebase.json'), JSON.stringify(configFor(options), null, 2));
  copyRules();
  if (watch) watchFile('firestore.rules', copyRules);
  await (functionsEntry
    ? bundleFunctions(functionsEntry, join(folder, 'functions'), { watch })
    : buildAssets());

  const only = functionsEntry ? 'auth,firestore,functions' : 'auth,firestore';
  const keep = dataDir ? ['--import', resolve(dataDir), '--export-on-exit'] : [];
  const cli = execa('firebase', ['emulators:start', '--project', PROJECT_ID, '--only', only, ...keep], {
    cwd: folder,
    all: true,
    buffer: false,
    reject: false,
    stdin: 'ignore',
    // In a group of its own, so that Ctrl-C reaches it once. A second one would make it skip saving the data.
    detached: true,
    // The CLI finds its hub by a file in TMPDIR, and without a cap it starts a worker for every call at once.
    env: {
      ...process.env,
      TMPDIR: folder,
      FUNCTIONS_EMULATOR_PARALLEL: '4',
      FUNCTIONS_DISCOVERY_TIMEOUT: '60',
      NO_UPDATE_NOTIFIER: '1',
      FORCE_COLOR: '0',
    },
  });
  onExit(() => cli.kill('SIGINT') && cli);
  const output = cli.all as Readable;
  output.pipe(createWriteStream(logFile));

  const problem = (what: string) => new SetupProblem(`${what}. See ${relative('.', logFile)}.`);
  const ended = cli.then(() => Promise.reject(problem('The emulators stopped')));
  const ready = new Promise<void>((done, fail) => {
    createInterface(output).on('line', (line) => {
      if (line.includes('Failed to load function definition')) fail(problem('The functions failed to load'));
      if (line.includes('All emulators ready')) done();
      if (watch && line.includes('"severity":"ERROR"')) console.error(line);
    });
  });
  await Promise.race([ready, ended]);
  aimAtEmulators(offset);
  return { ended };
}
