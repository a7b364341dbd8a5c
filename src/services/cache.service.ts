import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  dehydrate,
  hydrate,
  QueryClient,
  type DehydratedState,
  type InfiniteData,
  type Query,
} from '@tanstack/react-query';
import { MINUTE } from '@domain/dates';
import { isRefusal } from '@domain/errors';
import { FORMAT_VERSION } from '@domain/limits';
import type { OperationName } from '@domain/operations';
import { useSession } from '@/stores/session';

const KEY = 'offline';
const SAVE_AFTER = 400;
// Android's storage cannot read back a value over 2 MB.
const MOST_CHARACTERS = 600_000;

/** What can be seen offline, and how many answers of each, the most needed first. */
const keptOffline: Partial<Record<OperationName, number>> = {
  getBooking: 25,
  listTrips: 4,
  listDestinations: 1,
  searchStays: 4,
  getStay: 20,
  listReviews: 10,
};

export const queryClient = new QueryClient({
  defaultOptions: {
    // Once the app knows that it is offline a retry waits, and goes out by itself when the server is back.
    queries: {
      staleTime: MINUTE / 4,
      retry: (tries, error) => isRefusal(error, 'offline') || (isRefusal(error, 'busy') && tries < 2),
      retryDelay: 300,
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

for (const name of Object.keys(keptOffline)) queryClient.setQueryDefaults([name], { gcTime: Infinity });

queryClient.setQueryDefaults(['searchStays'], { gcTime: Infinity, refetchOnWindowFocus: false });

const firstPageOnly = (data: object) => {
  const { pages, pageParams } = data as Partial<InfiniteData<unknown>>;
  return pages ? { pages: pages.slice(0, 1), pageParams: pageParams?.slice(0, 1) } : data;
};

// A list is refreshed page by page, so one that has left the screen keeps only its first.
queryClient.getQueryCache().subscribe(({ type, query }) => {
  if (type === 'observerRemoved' && !query.getObserversCount() && query.state.data?.pages?.length > 1)
    query.setState({ data: firstPageOnly(query.state.data) });
});

/** Drops the oldest answers from memory, and gives the rest as they are to be stored. */
function trimmed(): DehydratedState {
  const cache = queryClient.getQueryCache();
  let characters = 0;
  const queries = Object.entries(keptOffline).flatMap(([name, most]) => {
    const newestFirst = cache
      .findAll({ queryKey: [name] })
      .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
    const kept = newestFirst.filter((query) => query.state.data && !query.meta?.passing).slice(0, most);
    for (const query of newestFirst)
      if (!kept.includes(query) && !query.getObserversCount() && query.state.fetchStatus === 'idle')
        cache.remove(query);
    return dehydrate(queryClient, {
      shouldDehydrateQuery: (query) => kept.includes(query),
      serializeData: firstPageOnly,
    }).queries;
  });
  const fitting = queries.filter((query) => (characters += JSON.stringify(query).length) <= MOST_CHARACTERS);
  return {
    mutations: [],
    queries: fitting.map((query) => ({
      ...query,
      state: { ...query.state, status: 'success', error: null, isInvalidated: true },
    })),
  };
}

const ownerMark = () => `${FORMAT_VERSION} ${useSession.getState().uid}`;

export const dropOfflineCopy = () => AsyncStorage.removeItem(KEY);

export async function loadOfflineCopy(): Promise<void> {
  try {
    const saved = JSON.parse((await AsyncStorage.getItem(KEY)) ?? '{}');
    if (saved.owner === ownerMark()) hydrate(queryClient, saved.state);
  } catch {
    queryClient.clear();
    await dropOfflineCopy();
  }
}

/** It saves what is in memory when the timer fires, so a save that was due before a sign-out brings nothing back. */
export function keepOfflineCopy(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const save = () =>
    AsyncStorage.setItem(KEY, JSON.stringify({ owner: ownerMark(), state: trimmed() })).catch(
      dropOfflineCopy,
    );
  const stop = queryClient.getQueryCache().subscribe((event) => {
    if (
      event.type !== 'updated' ||
      event.action.type !== 'success' ||
      !(event.query.queryKey[0] in keptOffline)
    )
      return;
    clearTimeout(timer);
    timer = setTimeout(save, SAVE_AFTER);
  });
  return () => {
    clearTimeout(timer);
    stop();
  };
}

const UNAFFECTED: unknown[] = [
  'findPlaces',
  'labelMap',
  'listDestinations',
  'searchStays',
  'mapStays',
  'openDraft',
  'openInvoice',
  'device',
  'messages',
];

/** After a change, reads again whatever is on show. A search keeps its place until it is next opened. */
export async function refreshAnswers(): Promise<void> {
  void queryClient.invalidateQueries({ queryKey: ['searchStays'], refetchType: 'none' });
  const predicate = ({ queryKey }: Query) => !UNAFFECTED.includes(queryKey[0]);
  // The library lets a first read run on, though it may have been answered before the change.
  const firstReads = queryClient
    .getQueryCache()
    .findAll({ predicate, fetchStatus: 'fetching' })
    .filter(({ state }) => state.data === undefined);
  await queryClient.invalidateQueries({ predicate });
  await queryClient.invalidateQueries({ predicate: (query) => firstReads.includes(query) });
}
