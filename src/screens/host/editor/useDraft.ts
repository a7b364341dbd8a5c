import { useCallback, useEffect } from 'react';
import type { Draft, DraftFault } from '@domain/listings/draft';
import type { ResultOf } from '@domain/operations';
import { readOf, useRead, useTask } from '@/hooks/useOperation';
import { queryClient, refreshAnswers } from '@/services/cache.service';
import { saveDraft } from '@/services/drafts.service';
import { useUnsavedDrafts } from '@/stores/history';
import { useOnline } from '@/stores/network';

const SAVE_AFTER = 600;

export type Edit = (changes: Partial<Draft> | ((draft: Draft) => Partial<Draft>)) => void;

export interface StepProps {
  listingId: string;
  draft: Draft;
  edit: Edit;
  /** The message for a field that is at fault. */
  faultIn(field: DraftFault['field']): string | undefined;
}

type Opened = ResultOf<'openDraft'>;
const keyOf = (listingId: string) => readOf('openDraft', { listingId }).queryKey;

async function saveUnsaved(listingId: string): Promise<void> {
  const draft = useUnsavedDrafts.getState()[listingId];
  if (!draft) return;
  await saveDraft(listingId, draft);
  queryClient.setQueryData<Opened>(keyOf(listingId), (opened) => opened && { ...opened, draft });
  if (useUnsavedDrafts.getState()[listingId] === draft) useUnsavedDrafts.setState({ [listingId]: undefined });
}

// In turn, so that a slow save cannot land on top of a later one.
let lastSave = Promise.resolve();
export const flushDraft = (listingId: string) =>
  (lastSave = Promise.allSettled([lastSave]).then(() => saveUnsaved(listingId)));

export const useStoredDraft = (listingId: string) =>
  useRead('openDraft', { listingId }, { staleTime: Infinity, gcTime: 0 });

/** An edit goes to the phone's storage at once and to the server a moment later, so closing the app loses nothing. */
export function useDraft(listingId: string) {
  const answer = useStoredDraft(listingId);
  const unsaved = useUnsavedDrafts((drafts) => drafts[listingId]);
  const online = useOnline();
  const { run: save, error: saveError } = useTask(flushDraft);

  useEffect(() => {
    const timer = unsaved && online ? setTimeout(() => save(listingId), SAVE_AFTER) : undefined;
    return () => clearTimeout(timer);
  }, [unsaved, online, save, listingId]);
  useEffect(() => () => void flushDraft(listingId).then(refreshAnswers, refreshAnswers), [listingId]);

  const edit = useCallback<Edit>(
    (changes) => {
      const draft =
        useUnsavedDrafts.getState()[listingId] ?? queryClient.getQueryData<Opened>(keyOf(listingId))?.draft;
      if (draft)
        useUnsavedDrafts.setState({
          [listingId]: { ...draft, ...(typeof changes === 'function' ? changes(draft) : changes) },
        });
    },
    [listingId],
  );
  return { answer, draft: answer.data && (unsaved ?? answer.data.draft), edit, isSaved: !unsaved, saveError };
}
