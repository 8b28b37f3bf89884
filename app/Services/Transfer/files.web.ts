import { getDocumentAsync } from 'expo-document-picker';

import { type PickedFile, refuseIfTooLarge } from './fileTypes';

let lastDownload: string | undefined;

/** Lets go of the last export, which a download may go on reading after the click. */
export function clearCachedExports(): void {
  if (lastDownload) URL.revokeObjectURL(lastDownload);
  lastDownload = undefined;
}

/** Always true: a page is not told what becomes of a download. */
export async function shareFile(
  text: string,
  fileName: string,
  mimeType: string,
): Promise<boolean> {
  clearCachedExports();
  lastDownload = URL.createObjectURL(new Blob([text], { type: mimeType }));
  const link = document.createElement('a');
  link.href = lastDownload;
  link.download = fileName;
  link.click();
  return true;
}

/** Null when the person cancels. */
export async function pickFile(): Promise<PickedFile | null> {
  // Without `base64: false` the picker would read the whole file before its size is checked.
  const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
  const asset = assets?.[0];
  if (!asset?.file) return null;
  URL.revokeObjectURL(asset.uri);
  refuseIfTooLarge(asset.file.size);
  return { name: asset.name, bytes: new Uint8Array(await asset.file.arrayBuffer()) };
}
