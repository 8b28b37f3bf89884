import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import Share from 'react-native-share';

import { type PickedFile, refuseIfTooLarge } from './fileTypes';

/** On Android, react-native-share's file provider serves the cache but not the documents folder. */
const exportFolder = () => new Directory(Paths.cache, 'backups');

/** Removes the last export's file. */
export function clearCachedExports(): void {
  const folder = exportFolder();
  if (folder.exists) folder.delete();
}

/**
 * False when the sheet closes with nothing shared. Android also says so for receiving apps that
 * report no result, and they may read the file later, so there it stays until it is next cleared.
 */
export async function shareFile(
  text: string,
  fileName: string,
  mimeType: string,
): Promise<boolean> {
  clearCachedExports();
  const folder = exportFolder();
  folder.create();
  const file = new File(folder, fileName);
  let mayStillBeRead = false;
  try {
    file.write(text);
    const { success } = await Share.open({
      url: file.uri,
      type: mimeType,
      failOnCancel: false,
    });
    mayStillBeRead = Platform.OS === 'android';
    return success;
  } finally {
    if (!mayStillBeRead) clearCachedExports();
  }
}

/** Null when the person cancels. */
export async function pickFile(): Promise<PickedFile | null> {
  // Any type, because Android's providers often label these files as something else.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
  const asset = assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  try {
    refuseIfTooLarge(asset.size ?? file.size);
    return { name: asset.name, bytes: await file.bytes() };
  } finally {
    // iOS hands over a temporary copy. Android hands over the person's own file.
    if (Platform.OS === 'ios' && file.exists) file.delete();
  }
}
