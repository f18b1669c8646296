import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useUser } from '@/domains/session/store';

import {
  createEmptyContent,
  getEditableContent,
  hasSameContent,
  rebaseContent,
  type ReportBody,
  reportFormSchema,
  type ReportFormValues,
} from './form';
import { deleteLocalEdit, type LocalEdit, writeLocalEdit } from './localEdits';
import { createReport, fetchOwnReport, replaceReport } from './ownReports';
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
  const initialContent = report ? getEditableContent(report) : createEmptyContent(gradYear);
  // The server's content that the typing is based on.
  const baseContent = useRef(localEdit?.base ?? initialContent);
  const [clientId] = useState(() => localEdit?.clientId ?? randomUUID());
  const [isSaved, setIsSaved] = useState(false);
  const [hasStorageFailed, setHasStorageFailed] = useState(false);
  const form = useForm<ReportFormValues, unknown, ReportBody>({
    resolver: zodResolver(reportFormSchema),
    defaultValues: { ...(localEdit?.content ?? initialContent), status: 'draft' },
  });

  // The form opens on a cached copy, and its untouched fields follow newer ones.
  useEffect(() => {
    const latestContent = report && getEditableContent(report);
    if (isSaved || !latestContent || hasSameContent(latestContent, baseContent.current)) return;
    const values = rebaseContent(form.getValues(), baseContent.current, latestContent);
    baseContent.current = latestContent;
    form.reset(values);
  }, [form, isSaved, report]);

  useEffect(() => {
    if (isSaved) return;
    return form.subscribe({
      formState: { values: true },
      callback: ({ values: content }) => {
        const base = baseContent.current;
        const edit = hasSameContent(content, base) ? null : { clientId, content, base };
        writeLocalEdit(userId, reportId, edit).then(
          () => setHasStorageFailed(false),
          () => setHasStorageFailed(true),
        );
      },
    });
  }, [clientId, form, isSaved, reportId, userId]);

  /** Another device may have changed or deleted the report. A submission stays as previewed. */
  async function sendReport(body: ReportBody): Promise<void> {
    const latestReport = reportId && (await fetchOwnReport(reportId));
    if (!latestReport) return createReport(clientId, body);
    if (body.status === 'submitted') return replaceReport(latestReport.id, body);
    const latestContent = getEditableContent(latestReport);
    return replaceReport(latestReport.id, rebaseContent(body, baseContent.current, latestContent));
  }

  async function saveReport(body: ReportBody): Promise<void> {
    await sendReport(body);
    setIsSaved(true);
    await deleteLocalEdit(userId, reportId);
  }

  return { form, hasStorageFailed, isSaved, saveReport };
}
