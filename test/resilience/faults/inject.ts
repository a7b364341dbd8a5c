import { AsyncLocalStorage } from 'node:async_hooks';
import { Firestore, WriteBatch } from 'firebase-admin/firestore';

const running = new AsyncLocalStorage();

// Every write ends in one of these two. Only those made inside `runWithFault` are touched.
for (const [name, prototype, method] of [
  ['write', WriteBatch.prototype, 'commit'],
  ['transaction', Firestore.prototype, 'runTransaction'],
]) {
  const original = prototype[method];
  prototype[method] = function (...args) {
    const write = () => original.apply(this, args);
    return running.getStore()?.(name, write) ?? write();
  };
}

const countOf = (name, steps) => steps.filter((step) => step === name).length;
const fail = () => Promise.reject(new Error('Injected fault'));

/**
 * Runs `work` as one server process, whose steps are its writes and its outside calls. At the chosen step:
 * - `crash`: neither that step nor any later one happens;
 * - `fail`: that step throws without happening;
 * - `lose`: it happens, then throws;
 * - `repeat`: it happens twice, as a transaction does when the reply to its commit is lost;
 * - `hang`: it never answers and never happens;
 * - `late`: it never answers, and happens when `land` is called.
 */
export async function runWithFault(healthy, fault, work) {
  const run = { steps: [], struck: false, land: async () => {} };
  const settings = { ...healthy.settings };

  function stall() {
    // Only the stalled call gets the short time-out, so that a slow machine cannot trip a healthy one.
    settings.adapterTimeoutMs = 1;
    queueMicrotask(() => Object.assign(settings, healthy.settings));
    return new Promise(() => {});
  }

  let hasCrashed = false;
  function step(name, act) {
    const isChosen = name === fault?.step && countOf(name, run.steps) === fault.after;
    const happen = () => running.run(undefined, act);
    run.steps.push(name);
    run.struck ||= isChosen;
    hasCrashed ||= isChosen && fault.kind === 'crash';
    if (hasCrashed) return fail();
    if (!isChosen) return happen();
    if (fault.kind === 'late') run.land = happen;
    if (fault.kind === 'lose') return happen().then(fail);
    if (fault.kind === 'repeat') return happen().then(happen);
    return fault.kind === 'fail' ? fail() : stall();
  }

  const stepping = (port) =>
    Object.fromEntries(
      Object.entries(healthy.ports[port]).map(([method, call]) => [
        method,
        (...args) => step(`${port}.${method}`, () => call(...args)),
      ]),
    );
  const ports = { ...healthy.ports, payments: stepping('payments'), mail: stepping('mail') };
  await running.run(step, () => work({ ...healthy, ports, settings }));
  return run;
}

const kindsFor = {
  write: ['crash'],
  transaction: ['crash', 'repeat'],
  'mail.send': ['crash', 'lose', 'hang'],
};

/** Every way in which a run with these steps can go wrong once. Steps go by name, since some run side by side. */
export const faultsIn = (steps) =>
  steps.flatMap((step, at) => {
    const kinds = kindsFor[step] ?? ['crash', 'fail', 'lose', 'hang', 'late'];
    return kinds.map((kind) => ({ kind, step, after: countOf(step, steps.slice(0, at)) }));
  });
