import type { PhotoSize } from './listings/catalogue';

/** Stored addresses are paths under the `files` function, so data outlives a change of project or region. */
export const photoPath = (photoId: string, size: PhotoSize): string => `/photos/${photoId}/${size}`;
