import { t } from 'i18next';

import { ApiError, getErrorMessage, isOutage } from '@/core/api/errors';
import { FIELD_LIMITS } from '@/core/api/generated/fieldLimits';
import type { Schemas } from '@/core/api/types';
import { joinDetails } from '@/core/text';

export type Attachment = Schemas['AttachmentRead'];

export const MAX_BYTE_COUNT = FIELD_LIMITS.AttachmentRead.byteCount.maximum;
export const MAX_ATTACHMENT_COUNT = FIELD_LIMITS.AttachmentList.items.maxItems;

const KILOBYTE = 1024;
const MEGABYTE = KILOBYTE * KILOBYTE;
const FORMAT_NAMES: Record<Attachment['mediaType'], string> = {
  'image/jpeg': 'JPEG',
  'image/png': 'PNG',
  'image/webp': 'WebP',
  'application/pdf': 'PDF',
};

export const MEDIA_TYPES = Object.keys(FORMAT_NAMES);

export class FileTooLargeError extends Error {
  constructor(byteCount: number) {
    super(`byteCount=${byteCount} exceeds MAX_BYTE_COUNT=${MAX_BYTE_COUNT}`);
  }
}

export function isImage(attachment: Attachment): boolean {
  return attachment.mediaType.startsWith('image/');
}

export function formatByteCount(byteCount: number): string {
  return byteCount < MEGABYTE
    ? t('attachments.kilobytes', { value: Math.ceil(byteCount / KILOBYTE) })
    : t('attachments.megabytes', { value: Number((byteCount / MEGABYTE).toFixed(1)) });
}

/** "PDF · 1.2 MB" */
export function formatAttachmentDetails({ mediaType, byteCount }: Attachment): string {
  return joinDetails(FORMAT_NAMES[mediaType], formatByteCount(byteCount));
}

export function getUploadErrorMessage(error: Error): string {
  if (isOutage(error)) return t('attachments.interrupted');
  // Status 413 covers attachment_too_large, body_too_large and a proxy's own refusal.
  const isTooLarge =
    error instanceof FileTooLargeError || (error instanceof ApiError && error.status === 413);
  if (!isTooLarge) return getErrorMessage(error);
  return t('attachments.tooLarge', { size: formatByteCount(MAX_BYTE_COUNT) });
}
