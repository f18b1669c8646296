import { t } from 'i18next';
import { z } from 'zod';

import { FIELD_LIMITS } from '@/core/api/generated/fieldLimits';
import { createTextSchema } from '@/core/forms/fieldSchemas';

import { type AdvisorMessage, TOPICS } from './types';

export const MESSAGE_LIMITS = FIELD_LIMITS.AdvisorMessageCreate;

// A heading, list or quote marker and its space, in either width.
const BLOCK_MARKER = /^ *([#＃]{1,6}|[-－*＊>＞]|[0-9０-９]+[.．])[ \u3000]/gm;

/** Markdown needs half-width markers, and a Japanese keyboard types full-width ones. */
export function normalizeBlockMarkers(markdown: string): string {
  return markdown.replace(BLOCK_MARKER, (marker) => marker.normalize('NFKC'));
}

export const messageFormSchema = z.object({
  title: createTextSchema(MESSAGE_LIMITS.title),
  topic: z.enum(TOPICS, { error: () => t('advice.editor.topicRequired') }),
  body: createTextSchema(MESSAGE_LIMITS.body).overwrite(normalizeBlockMarkers),
  /** The version that the text is based on; absent for a new message. */
  version: z.number().optional(),
});

export type MessageValues = z.infer<typeof messageFormSchema>;

export function getMessageValues({ title, topic, body, version }: AdvisorMessage): MessageValues {
  return { title, topic, body, version };
}
