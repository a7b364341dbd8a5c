export async function saveFile(
  name: string,
  mimeType: string,
  content: string | Uint8Array<ArrayBuffer>,
): Promise<void> {
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), 10_000);
}

export const readTextAt = async (uri: string): Promise<string> => (await fetch(uri)).text();

export const localCopyOf = async (url: string): Promise<string> =>
  URL.createObjectURL(await (await fetch(url)).blob());

/** Downloads and cached pictures belong to the browser, and a page cannot reach them. */
export async function wipeFiles(): Promise<void> {
  sessionStorage.clear();
}
