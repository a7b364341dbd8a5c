import { resolve } from 'node:path';
import { execa, type Options } from 'execa';

/** Expo's CLI, told to need no network. */
export const expo = (args: string[], options: Options) =>
  execa('expo', args, {
    ...options,
    preferLocal: true,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', BROWSER: 'none' },
  });

export const exportExpo = (root: string, outputDir: string, platforms = ['web'], flags: string[] = []) =>
  expo(
    [
      'export',
      '--output-dir',
      resolve(outputDir),
      ...platforms.flatMap((name) => ['--platform', name]),
      ...flags,
    ],
    { cwd: root },
  );
