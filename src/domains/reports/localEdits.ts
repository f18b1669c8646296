/** Typing that the server has not saved yet. A `reportId` of null names the new report. */
import { skipToken, useQuery } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { z } from 'zod';

import {
  deleteUserItem,
  readUserItem,
  readUserItems,
  writeUserItem,
} from '@/core/sync/userStorage';
import { useSessionStore, useUser } from '@/domains/session/store';

import { contentShapeSchema, hasSameContent } from './form';
import type { ReportContent } from './types';

const STORAGE_NAME_PREFIX = 'reportEdit.';

const localEditSchema = z.object({
  /** Stored with the text, so that a POST retried after a restart still makes one report. */
  clientId: z.string(),
  content: contentShapeSchema,
  /** The server's content that the typing started from. Version 0.1.0 did not store it. */
  base: contentShapeSchema.optional(),
});

export type LocalEdit = z.infer<typeof localEditSchema>;

function getStorageName(reportId: string | null): string {
  return `${STORAGE_NAME_PREFIX}${reportId ?? 'new'}.v1`;
}

export function writeLocalEdit(
  userId: string,
  reportId: string | null,
  edit: LocalEdit | null,
): Promise<void> {
  return writeUserItem(userId, getStorageName(reportId), edit);
}

/** Never rejects, since a storage fault must not report an accepted request as failed. */
export async function deleteLocalEdit(userId: string, reportId: string | null): Promise<void> {
  await deleteUserItem(userId, getStorageName(reportId)).catch(logStorageError);
}

function logStorageError(error: unknown): void {
  console.warn('report edit storage failed:', error);
}

async function readLocalEdit(userId: string, reportId: string | null): Promise<LocalEdit | null> {
  try {
    return localEditSchema.nullable().parse(await readUserItem(userId, getStorageName(reportId)));
  } catch (error) {
    logStorageError(error);
    return null;
  }
}

/** Deletes an edit that equals one of `savedReports`: it was saved, and the response was lost. */
async function readUnsavedEdit(
  userId: string,
  reportId: string | null,
  savedReports: ReportContent[] = [],
): Promise<LocalEdit | null> {
  const edit = await readLocalEdit(userId, reportId);
  if (!edit || !savedReports.some((report) => hasSameContent(report, edit.content))) return edit;
  await deleteLocalEdit(userId, reportId);
  return null;
}

/** Reads the edit whenever the screen gains focus; undefined until the first read completes. */
export function useLocalEdit(
  reportId: string | null,
  savedReports?: ReportContent[],
): LocalEdit | null | undefined {
  const userId = useUser().id;
  const [edit, setEdit] = useState<LocalEdit | null>();
  useFocusEffect(
    useCallback(
      () => void readUnsavedEdit(userId, reportId, savedReports).then(setEdit),
      [userId, reportId, savedReports],
    ),
  );
  return edit;
}

/** Whether any report has typing that only this phone holds; read whenever `isEnabled` turns true. */
export function useHasLocalEdits(isEnabled: boolean): boolean {
  const userId = useSessionStore((state) => state.session?.user.id);
  const { data: edits = [] } = useQuery({
    queryKey: ['reports', 'localEdits', userId],
    queryFn: userId && isEnabled ? () => readUserItems(userId, STORAGE_NAME_PREFIX) : skipToken,
    staleTime: 0,
    gcTime: 0,
  });
  return edits.some((edit) => edit !== null);
}
