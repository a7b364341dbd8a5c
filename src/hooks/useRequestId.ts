import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { isRefusal } from '@domain/errors';

/** Gives a call its id, and the same id again for as long as the outcome is unknown, so that a retry cannot pay twice. */
export function useRequestId() {
  const id = useRef<string | null>(null);
  return async <Result>(send: (requestId: string) => Promise<Result>): Promise<Result> => {
    id.current ??= randomUUID();
    try {
      return await send(id.current);
    } catch (error) {
      if (isRefusal(error, 'payment_failed', 'request_reused')) id.current = null;
      throw error;
    }
  };
}
