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
  const chosen = only ? [only] : Object.keys(suites);
  if (chosen.includes('browser')) chromiumPath();

  const failed = [];
  for (const name of chosen) {
    if (name === 'browser') await startBuiltStack(portOffsets.test, onExit);
    if (only === 'server') await startEmulators({ offset: portOffsets.test }, onExit);
    const [program, ...own] = suites[name];
    const run = execa(program, [...own, ...args], { preferLocal: true, stdio: 'inherit', reject: false });
    onExit(() => run.kill());
    if ((await run).failed) failed.push(name);
  }
  if (failed.length) throw new SetupProblem(`Tests failed in: ${failed.join(', ')}`);
});
