import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';

/** Hands a file to the share sheet, from which it can be saved or sent. */
export async function saveFile(
  name: string,
  mimeType: string,
  content: string | Uint8Array<ArrayBuffer>,
): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}

export const readTextAt = (uri: string): Promise<string> => new File(uri).text();

export const localCopyOf = async (url: string): Promise<string> =>
  (await File.downloadFileAsync(url, new File(Paths.cache, `${Date.now()}.webp`))).uri;

/** Saved files, picked photos and cached pictures all live in the cache folder. */
export async function wipeFiles(): Promise<void> {
  await Promise.allSettled([Image.clearMemoryCache(), Image.clearDiskCache()]);
  await Promise.allSettled(new Directory(Paths.cache).list().map(async (entry) => entry.delete()));
}
