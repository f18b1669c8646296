import type { FileAdapter } from '@/core/device/types';

function openFileChooser(mediaTypes: string[]): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = mediaTypes.join(',');
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

const objectUrls: string[] = [];

export const files: FileAdapter = {
  async pickFile(mediaTypes) {
    const file = await openFileChooser(mediaTypes);
    if (!file) return null;
    const formData = new FormData();
    formData.append('file', file);
    return { byteCount: file.size, formData };
  },

  async shareFile({ name, mediaType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mediaType }));
    link.download = name;
    link.click();
    objectUrls.push(link.href);
  },

  deleteTemporaryFiles: () => objectUrls.splice(0).forEach(URL.revokeObjectURL),
};
