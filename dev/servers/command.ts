import { SetupProblem } from './prerequisites';

type Stop = () => unknown;

/** Runs a command that starts servers, and stops them however it ends: by finishing, by failing or by Ctrl-C. */
export function runCommand(main: (onExit: (stop: Stop) => void) => Promise<unknown>): void {
  const stops: Stop[] = [];
  let ending = false;
  const end = async (code: number, error?: unknown) => {
    if (ending) return;
    ending = true;
    if (error) console.error(error instanceof SetupProblem ? error.message : error);
    await Promise.allSettled(stops.map(async (stop) => stop()));
    process.exit(code);
  };
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void end(130));
  main((stop) => stops.push(stop)).then(
    () => end(0),
    (error) => end(1, error),
  );
}
