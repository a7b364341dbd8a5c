import type { Draft } from '@domain/listings/draft';
import { memoryStore, savedStore } from './create';

/** The route parameters of the latest searches. */
export const useRecentSearches = savedStore('searches', { searches: [] as Record<string, string>[] });

/** Edits to listings that have not reached the server yet, by listing. */
export const useUnsavedDrafts = savedStore<Record<string, Draft | undefined>>('drafts', {});

/** The search that led to a private trip would give it away. */
export const forgetSearches = () => useRecentSearches.setState({ searches: [] });

/** What has been typed in each thread and not sent. */
export const useUnsentText = memoryStore<Record<string, string | undefined>>({});
