import { t } from 'i18next';
import { z } from 'zod';

import { FIELD_LIMITS } from '@/core/api/generated/fieldLimits';
import { createTextSchema } from '@/core/forms/fieldSchemas';

import { type AdvisorMessage, TOPICS } from './types';

export const MESSAGE_LIMITS = FIELD_LIMITS.AdvisorMessageCreate;

export const messageFormSchema = z.object({
  title: createTextSchema(MESSAGE_LIMITS.title),
  topic: z.enum(TOPICS, { error: () => t('advice.editor.topicRequired') }),
  body: createTextSchema(MESSAGE_LIMITS.body),
  /** The version that the text is based on; absent for a new message. */
  version: z.number().optional(),
});

export type MessageValues = z.infer<typeof messageFormSchema>;

export function getMessageValues({ title, topic, body, version }: AdvisorMessage): MessageValues {
  return { title, topic, body, version };
}

/** Keeps each field of `edited` that differs from `base`, and takes the rest from `latest`. */
export function rebaseEdits(
  edited: MessageValues,
  base: Partial<MessageValues>,
  latest: MessageValues,
): MessageValues {
  const selectValue = <Name extends keyof MessageValues>(name: Name) =>
    edited[name] === base[name] ? latest[name] : edited[name];
  return {
    title: selectValue('title'),
    topic: selectValue('topic'),
    body: selectValue('body'),
    version: latest.version,
  };
}
