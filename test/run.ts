import { execa } from 'execa';
import { portOffsets } from '../dev/addresses';
import { startBuiltStack } from '../dev/servers/builtStack';
import { runCommand } from '../dev/servers/command';
import { startEmulators } from '../dev/servers/emulators';
import { chromiumPath, SetupProblem } from '../dev/servers/prerequisites';

const suites = {
  unit: ['vitest', 'run', '--project', 'unit'],
  components: ['jest'],
  browser: ['playwright', 'test'],
  server: ['vitest', 'run', '--project', 'emulator'],
};

runCommand(async (onExit) => {
  const [only, ...args] = process.argv.slice(2);
  if (only && !suites[only])
    throw new SetupProblem(`Usage: npm test -- [${Object.keys(suites).join(' | ')}] [ARGS]`);
  if (!only || only === 'browser') chromiumPath();

  const failed = [];
  async function run(name) {
    if (only && only !== name) return;
    const [program, ...own] = suites[name];
    const running = execa(program, [...own, ...args], { preferLocal: true, stdio: 'inherit', reject: false });
    onExit(() => running.kill());
    if ((await running).failed) failed.push(name);
  }

  await run('unit');
  await run('components');
  if (only === 'server') await startEmulators({ offset: portOffsets.test }, onExit).then(() => run('server'));
  // The server's tests mostly wait, so they run while the app is being built.
  if (!only || only === 'browser') await startBuiltStack(portOffsets.test, onExit, () => run('server'));
  await run('browser');
  if (failed.length) throw new SetupProblem(`Tests failed in: ${failed.join(', ')}`);
});
