import { useRef, useState } from 'react';
import { refuse } from '@domain/errors';
import { limits } from '@domain/limits';
import { preparePhoto, type Crop } from '@/device/photos';
import { call } from '@/services/calls.service';
import { flushDraft, type Edit } from './useDraft';

export interface Upload {
  uri: string;
  crop?: Crop;
  /** The photo whose place it takes. */
  replaces?: string;
  progress?: number;
  error?: unknown;
}

/** Photos go up one at a time, in the order they were picked, and carry on while the host fills in other steps. */
export function useUploads(listingId: string, edit: Edit) {
  const [uploads, setUploads] = useState<Upload[]>([]);
  const queue = useRef(Promise.resolve());
  const drop = (uri: string) => setUploads((all) => all.filter((upload) => upload.uri !== uri));
  const update = (uri: string, changes: Partial<Upload>) =>
    setUploads((all) => all.map((upload) => (upload.uri === uri ? { ...upload, ...changes } : upload)));

  async function discard(photoId: string) {
    edit(({ photos }) => ({ photos: photos.filter((id) => id !== photoId) }));
    await flushDraft(listingId);
    await call('discardPhoto', { listingId, photoId });
  }

  async function send({ uri, crop, replaces }: Upload) {
    update(uri, { progress: 0.3 });
    const base64 = await preparePhoto(uri, crop);
    update(uri, { progress: 0.7 });
    const { photoId } = await call('addListingPhoto', { listingId, base64, replaces });
    edit(({ photos }) => {
      if (replaces && photos.includes(replaces))
        return { photos: photos.map((id) => (id === replaces ? photoId : id)) };
      return photos.length < limits.photos ? { photos: [...photos, photoId] } : refuse('too_many_photos');
    });
    drop(uri);
    if (replaces) await discard(replaces);
  }

  function add(upload: Upload) {
    drop(upload.uri);
    setUploads((all) => [...all, { ...upload, progress: 0.05, error: undefined }]);
    queue.current = queue.current.then(() => send(upload)).catch((error) => update(upload.uri, { error }));
  }

  return { uploads, add, drop, discard, busy: uploads.some((upload) => !upload.error) };
}

export type Uploads = ReturnType<typeof useUploads>;
