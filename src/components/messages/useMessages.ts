import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { MINUTE } from '@domain/dates';
import type { Message } from '@domain/messages/thread';
import { readMessages, watchMessages, type MessagePage } from '@/services/messages.service';

/** A booking's event is dated a little before it is written, so listening starts a little before the newest message. */
function listenFrom([newest, ...rest]: Message[]): number {
  if (!newest) return 0;
  return Math.max(Date.parse(newest.sentAt) - MINUTE, Date.parse((rest.at(-1) ?? newest).sentAt));
}

/** A thread's messages, newest first: one page, older ones on request, and new ones as they come. */
export function useMessages(threadId: string) {
  const history = useInfiniteQuery({
    queryKey: ['messages', threadId],
    queryFn: ({ pageParam }) => readMessages(threadId, pageParam),
    initialPageParam: null as MessagePage['older'],
    getNextPageParam: ({ older }) => older,
    staleTime: Infinity,
    gcTime: 0,
    structuralSharing: false,
  });
  const pages = history.data?.pages;
  const since = pages?.[0] && listenFrom(pages[0].messages);
  const [live, setLive] = useState<Message[]>([]);
  useEffect(
    () => (since === undefined ? undefined : watchMessages(threadId, new Date(since), setLive)),
    [threadId, since],
  );

  const messages = useMemo(() => {
    const byId = new Map(
      [...(pages ?? []).flatMap((page) => page.messages), ...live].map((message) => [message.id, message]),
    );
    return pages && [...byId.values()].sort((a, b) => (a.sentAt + a.id < b.sentAt + b.id ? 1 : -1));
  }, [pages, live]);
  return { ...history, data: messages };
}
