import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import { files } from '@/core/device/native/files';

const mockFileSystem = { create: jest.fn(), write: jest.fn(), delete: jest.fn() };

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  function createEntry(...segments: string[]) {
    const uri = segments.join('/');
    return { ...mockFileSystem, uri, exists: true, delete: () => mockFileSystem.delete(uri) };
  }
  return {
    Paths: { cache: 'file:///cache' },
    File: jest.fn(createEntry),
    Directory: jest.fn(createEntry),
  };
});

const SHARED_FILE = {
  name: 'map.pdf',
  mediaType: 'application/pdf',
  content: new Uint8Array([1, 2]).buffer,
};

beforeEach(() => jest.clearAllMocks());

describe('a picked document', () => {
  const asset = { uri: 'file:///cache/DocumentPicker/1.pdf', name: 'map.pdf' };
  const appendField = jest.spyOn(FormData.prototype, 'append').mockImplementation();

  beforeEach(() => {
    jest.mocked(getDocumentAsync).mockResolvedValue({
      canceled: false,
      assets: [{ ...asset, mimeType: 'application/pdf', size: 2, lastModified: 0 }],
    });
  });

  test('is requested as a cached copy of the given media types', async () => {
    await files.pickFile(['application/pdf']);

    expect(getDocumentAsync).toHaveBeenCalledWith({
      type: ['application/pdf'],
      copyToCacheDirectory: true,
    });
  });

  test('becomes the multipart field "file"', async () => {
    await files.pickFile(['application/pdf']);

    expect(appendField).toHaveBeenCalledWith('file', { ...asset, type: 'application/pdf' });
  });

  test('has the byte count that the picker reports', async () => {
    const file = await files.pickFile(['application/pdf']);

    expect(file?.byteCount).toBe(2);
  });
});

test('closing the picker resolves to null', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await files.pickFile(['application/pdf'])).toBeNull();
});

test('a shared file is written with its content', async () => {
  await files.shareFile(SHARED_FILE);

  expect(mockFileSystem.create).toHaveBeenCalledWith({ intermediates: true, overwrite: true });
  expect(mockFileSystem.write).toHaveBeenCalledWith(new Uint8Array([1, 2]));
});

test('the share sheet receives the copy in the cache directory', async () => {
  await files.shareFile(SHARED_FILE);

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/shared/map.pdf', {
    mimeType: 'application/pdf',
    dialogTitle: 'map.pdf',
  });
});

test('square brackets, which Android refuses in a URI, are replaced in the copy', async () => {
  await files.shareFile({ ...SHARED_FILE, name: '[27]map.pdf' });

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/shared/(27)map.pdf', expect.anything());
});

test('sharing deletes the previously shared file', async () => {
  await files.shareFile(SHARED_FILE);

  expect(mockFileSystem.delete.mock.calls).toEqual([['file:///cache/shared']]);
});

test('deleting temporary files removes shared and picked copies', () => {
  files.deleteTemporaryFiles();

  expect(mockFileSystem.delete.mock.calls).toEqual([
    ['file:///cache/shared'],
    ['file:///cache/DocumentPicker'],
  ]);
});
