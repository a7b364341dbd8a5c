import type { Ticket } from '@domain/support/records';
import { listen } from '@/services/database';

const QUEUE_SHOWN = 100;

export const watchQueue = (onTickets: (tickets: Ticket[]) => void) =>
  listen(({ db, collection, query, where, orderBy, limit, onSnapshot }, onError) =>
    onSnapshot(
      query(
        collection(db, 'tickets'),
        where('status', '==', 'open'),
        orderBy('urgent', 'desc'),
        orderBy('answered'),
        orderBy('waitingSince'),
        limit(QUEUE_SHOWN),
      ),
      { includeMetadataChanges: true },
      ({ docs, metadata }) => !metadata.fromCache && onTickets(docs.map((ticket) => ticket.data() as Ticket)),
      onError,
    ),
  );

export const watchTicket = (id: string, onTicket: (ticket: Ticket | null) => void) =>
  listen(({ db, doc, onSnapshot }, onError) =>
    onSnapshot(
      doc(db, 'tickets', id),
      (ticket) => onTicket((ticket.data() as Ticket | undefined) ?? null),
      onError,
    ),
  );
