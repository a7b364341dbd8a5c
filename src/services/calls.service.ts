import { httpsCallable, type Functions, type FunctionsError } from 'firebase/functions';
import { isErrorCode, Refusal } from '@domain/errors';
import type { InputOf, OperationName, ResultOf } from '@domain/operations';
import { endpointOf } from '@domain/operations/endpoints';
import { useNetwork } from '@/stores/network';
import { firebase } from './firebase';

const timeouts = { search: 15_000, api: 70_000, media: 120_000 };

function refusalIn(error: unknown): Refusal | null {
  const { code, ...facts } = ((error as FunctionsError).details ?? {}) as Record<string, unknown>;
  return isErrorCode(code) ? new Refusal(code, facts) : null;
}

async function send(functions: Functions, operation: OperationName, input: unknown): Promise<unknown> {
  const endpoint = endpointOf(operation);
  // The SDK would send a field that is undefined as null.
  const body = JSON.parse(JSON.stringify({ operation, input }));
  return (await httpsCallable(functions, endpoint, { timeout: timeouts[endpoint] })(body)).data;
}

export async function checkReach(): Promise<boolean> {
  const reachable = await send(firebase().functions, 'ping', {}).then(
    () => true,
    (error) => (error as FunctionsError).code === 'functions/unauthenticated',
  );
  useNetwork.setState({ reachable });
  return reachable;
}

/** Calls an operation. It fails only with a `Refusal`. */
export async function call<Name extends OperationName>(
  operation: Name,
  input: InputOf<Name>,
  functions = firebase().functions,
): Promise<ResultOf<Name>> {
  try {
    return (await send(functions, operation, input)) as ResultOf<Name>;
  } catch (error) {
    throw refusalIn(error) ?? new Refusal((await checkReach()) ? 'unexpected' : 'offline');
  }
}
