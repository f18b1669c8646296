import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileAdapter } from '../types';

const SHARE_DIRECTORY_NAME = 'shared';
// Chosen by expo-document-picker on both platforms.
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

function deleteCacheDirectory(name: string): void {
  try {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  } catch (error) {
    console.warn(`deleting cache directory name=${name} failed:`, error);
  }
}

export const files: FileAdapter = {
  async pickFile(mediaTypes) {
    const { assets } = await getDocumentAsync({ type: mediaTypes, copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    // React Native's FormData streams a file from this descriptor; Android requires its `type`.
    const part = {
      uri: asset.uri,
      name: asset.name,
      type: asset.mimeType ?? 'application/octet-stream',
    };
    const formData = new FormData();
    formData.append('file', part as unknown as Blob);
    return { byteCount: asset.size, formData };
  },

  // The file outlives this call: on Android, the receiving app may read it after the sheet closes.
  async shareFile({ name, mediaType, content }) {
    deleteCacheDirectory(SHARE_DIRECTORY_NAME);
    // expo-file-system leaves square brackets unescaped, and Android refuses such a URI.
    const fileName = name.replaceAll('[', '(').replaceAll(']', ')');
    const file = new File(Paths.cache, SHARE_DIRECTORY_NAME, fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(new Uint8Array(content));
    await shareAsync(file.uri, { mimeType: mediaType, dialogTitle: name });
  },

  deleteTemporaryFiles() {
    deleteCacheDirectory(SHARE_DIRECTORY_NAME);
    deleteCacheDirectory(PICKER_DIRECTORY_NAME);
  },
};
