import { createServer } from 'node:net';
import which from 'which';

/** A problem with the machine, to be shown as one line and without a stack. */
export class SetupProblem extends Error {}

export function needProgram(names: string[], advice: string): string {
  const found = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!found) throw new SetupProblem(`${names[0]} is not on the PATH. ${advice}`);
  return found;
}

export const chromiumPath = (): string =>
  process.env.CHROMIUM ??
  needProgram(
    ['chromium', 'chromium-browser', 'google-chrome'],
    'Install Chromium, or set CHROMIUM to its path.',
  );

export const needFreePort = (port: number, purpose: string): Promise<void> =>
  new Promise((resolve, reject) => {
    const probe = createServer().once('error', () =>
      reject(new SetupProblem(`Port ${port} (${purpose}) is in use. Stop what is using it and try again.`)),
    );
    probe.listen(port, '127.0.0.1', () => probe.close(() => resolve()));
  });

export const chromiumLaunch = () => ({
  executablePath: chromiumPath(),
  // Nothing but this machine can be reached, so Chromium does not go looking for its own services.
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
  ],
});
