import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { AxiosResponseHeaders } from 'axios';

import { getErrorMessage } from '@/core/api/errors';
import { httpClient } from '@/core/api/httpClient';
import { useDevice } from '@/core/dependencies';
import type { SharedFile } from '@/core/device/types';
import { showToast } from '@/core/toast';

/** Allows a file of the maximum size on a slow mobile connection. */
export const TRANSFER_TIMEOUT_MS = 120_000;

/** An error body arrives as bytes too, and `ApiError` needs its code. */
function parseErrorBody(body: ArrayBuffer, headers: AxiosResponseHeaders): unknown {
  const isJson = String(headers['content-type']).startsWith('application/json');
  return isJson ? JSON.parse(new TextDecoder().decode(body)) : body;
}

/** The server sends the RFC 8187 form unless the name needs no escaping. */
function parseFileName(contentDisposition: string): string {
  const encodedName = /filename\*=utf-8''([^;]+)/i.exec(contentDisposition)?.[1];
  if (encodedName) return decodeURIComponent(encodedName);
  const plainName = /filename="([^"]+)"/.exec(contentDisposition)?.[1];
  if (!plainName) throw new Error(`no file name in Content-Disposition=${contentDisposition}`);
  return plainName;
}

async function downloadFile(path: string): Promise<SharedFile> {
  const { data, headers } = await httpClient.get<ArrayBuffer>(path, {
    responseType: 'arraybuffer',
    timeout: TRANSFER_TIMEOUT_MS,
    transformResponse: parseErrorBody,
  });
  return {
    name: parseFileName(String(headers['content-disposition'])),
    mediaType: String(headers['content-type']),
    content: data,
  };
}

/** Downloads the file at the API's `path` and opens the share sheet with it. */
export function useFileShare(path: string): UseMutationResult<void, Error, void> {
  const { files } = useDevice();
  return useMutation({
    async mutationFn() {
      const file = await downloadFile(path);
      await files.shareFile(file);
    },
    onError: (error) => showToast(getErrorMessage(error)),
  });
}
