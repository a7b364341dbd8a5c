import type { Ticket } from '@domain/support/records';
import { memoryStore } from '@/stores/create';

export const useQueue = memoryStore({ tickets: undefined as Ticket[] | undefined });
