/** `parentPath` is the API path of an event or an advisor message, such as `/events/<id>`. */
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { deleteIfExists, fetchItems, httpClient } from '@/core/api/httpClient';
import type { FileAdapter } from '@/core/device/types';
import { updateQueryData } from '@/core/sync/queryClient';
import { TRANSFER_TIMEOUT_MS } from '@/domains/files/transfer';

import { type Attachment, FileTooLargeError, MAX_BYTE_COUNT, MEDIA_TYPES } from './rules';

function getAttachmentsQueryKey(parentPath: string): string[] {
  return ['attachments', parentPath];
}

export function getAttachmentPath(parentPath: string, attachment: Attachment): string {
  return `${parentPath}/attachments/${attachment.id}`;
}

export function useAttachments(parentPath: string): UseQueryResult<Attachment[]> {
  return useQuery({
    queryKey: getAttachmentsQueryKey(parentPath),
    queryFn: () => fetchItems<Attachment>(`${parentPath}/attachments`),
  });
}

export async function pickAndUploadAttachment(
  files: FileAdapter,
  parentPath: string,
): Promise<void> {
  const file = await files.pickFile(MEDIA_TYPES);
  if (!file) return;
  const { byteCount = 0, formData } = file;
  if (byteCount > MAX_BYTE_COUNT) throw new FileTooLargeError(byteCount);
  const { data } = await httpClient.post<Attachment>(`${parentPath}/attachments`, formData, {
    timeout: TRANSFER_TIMEOUT_MS,
  });
  // The return from the picker starts a refetch, which may already list the new attachment.
  await updateQueryData<Attachment[]>(getAttachmentsQueryKey(parentPath), (attachments) => [
    ...attachments.filter(({ id }) => id !== data.id),
    data,
  ]);
}

export async function deleteAttachment(parentPath: string, attachment: Attachment): Promise<void> {
  await deleteIfExists(getAttachmentPath(parentPath, attachment), 'attachment_not_found');
  await updateQueryData<Attachment[]>(getAttachmentsQueryKey(parentPath), (attachments) =>
    attachments.filter(({ id }) => id !== attachment.id),
  );
}
