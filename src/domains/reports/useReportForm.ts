import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useUser } from '@/domains/session/store';

import {
  createEmptyContent,
  getEditableContent,
  hasSameContent,
  type ReportBody,
  reportFormSchema,
  type ReportFormValues,
} from './form';
import { deleteLocalEdit, type LocalEdit, writeLocalEdit } from './localEdits';
import { createReport, replaceReport } from './ownReports';
import type { OwnReport } from './types';

interface ReportForm {
  form: UseFormReturn<ReportFormValues, unknown, ReportBody>;
  /** The latest typing could not be written to the phone's storage. */
  hasStorageFailed: boolean;
  isSaved: boolean;
  saveReport(body: ReportBody): Promise<void>;
}

/** The form of `report`, or of a new report for null. Every change is stored on the phone. */
export function useReportForm(report: OwnReport | null, localEdit: LocalEdit | null): ReportForm {
  const { id: userId, gradYear } = useUser();
  const reportId = report?.id ?? null;
  const [savedContent] = useState(() =>
    report ? getEditableContent(report) : createEmptyContent(gradYear),
  );
  const [clientId] = useState(() => localEdit?.clientId ?? randomUUID());
  const [isSaved, setIsSaved] = useState(false);
  const [hasStorageFailed, setHasStorageFailed] = useState(false);
  const form = useForm<ReportFormValues, unknown, ReportBody>({
    resolver: zodResolver(reportFormSchema),
    defaultValues: { ...(localEdit?.content ?? savedContent), status: 'draft' },
  });

  useEffect(() => {
    if (isSaved) return;
    return form.subscribe({
      formState: { values: true },
      callback: ({ values: content }) => {
        const edit = hasSameContent(content, savedContent) ? null : { clientId, content };
        writeLocalEdit(userId, reportId, edit).then(
          () => setHasStorageFailed(false),
          () => setHasStorageFailed(true),
        );
      },
    });
  }, [clientId, form, isSaved, reportId, savedContent, userId]);

  async function saveReport(body: ReportBody): Promise<void> {
    await (reportId ? replaceReport(reportId, body) : createReport(clientId, body));
    setIsSaved(true);
    await deleteLocalEdit(userId, reportId);
  }

  return { form, hasStorageFailed, isSaved, saveReport };
}
