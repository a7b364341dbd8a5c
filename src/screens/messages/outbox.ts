import { randomUUID } from 'expo-crypto';
import type { Message } from '@domain/messages/thread';
import { pick } from '@domain/pick';
import { sendMessage } from '@/services/messages.service';
import { memoryStore } from '@/stores/create';

export interface Outgoing extends Message {
  error?: unknown;
}

/** Messages that the listener has not brought back yet. One that failed waits for a tap, and never resends itself. */
export const useOutbox = memoryStore({ outgoing: [] as Outgoing[] });

export const dropOutgoing = (ids: string[]) =>
  useOutbox.setState(({ outgoing }) => ({ outgoing: outgoing.filter(({ id }) => !ids.includes(id)) }));

const setError = (id: string, error: unknown) =>
  useOutbox.setState(({ outgoing }) => ({
    outgoing: outgoing.map((message) => (message.id === id ? { ...message, error } : message)),
  }));

// One at a time, so that messages typed in quick succession arrive in that order.
let lastSend: Promise<unknown> = Promise.resolve();

function transmit(message: Outgoing, isRetry: boolean): void {
  lastSend = lastSend
    .then(() => sendMessage(pick(message, 'id', 'threadId', 'body'), isRetry))
    .catch((error) => setError(message.id, error));
}

export function send(threadId: string, senderId: string, body: string): void {
  const message = { id: randomUUID(), threadId, senderId, body, sentAt: new Date().toISOString() };
  useOutbox.setState(({ outgoing }) => ({ outgoing: [message, ...outgoing] }));
  transmit(message, false);
}

export function resend(message: Outgoing): void {
  setError(message.id, undefined);
  transmit(message, true);
}
