import { router } from 'expo-router';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { Banner } from '@/components/ui/Banner';
import { Box } from '@/components/ui/Box';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { useIsOffline } from '@/core/connectivity';
import { useFormSubmission } from '@/core/forms/useFormSubmission';
import { hideToast, showToast } from '@/core/toast';
import type { ReportBody } from '@/domains/reports/form';
import type { LocalEdit } from '@/domains/reports/localEdits';
import type { OwnReport } from '@/domains/reports/types';
import { useReportForm } from '@/domains/reports/useReportForm';

import { DeleteReportButton } from './DeleteReportButton';
import { ReportFields } from './ReportFields';
import { ReportPreview } from './ReportPreview';
import { RestoredEditBanner } from './RestoredEditBanner';
import { STATUS_STYLES } from './statusStyles';

interface ReportFormProps {
  report: OwnReport | null;
  localEdit: LocalEdit | null;
  onDiscardLocalEdit(): unknown;
}

/** Leaving asks nothing while the typing is safe on the phone. Submitting goes through the preview. */
export function ReportForm({ report, localEdit, onDiscardLocalEdit }: ReportFormProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { form, isSaved, hasStorageFailed, saveReport } = useReportForm(report, localEdit);
  const [previewContent, setPreviewContent] = useState<ReportBody | null>(null);
  const { submit, isSubmitting, errorMessage } = useFormSubmission(form, { onSaved: leaveForm });
  const hasFieldErrors = Object.keys(form.formState.errors).length > 0;

  // The server can refuse a field of a previewed report, and only the form shows that.
  if (previewContent && hasFieldErrors) setPreviewContent(null);

  function leaveForm() {
    showToast(t(`reports.writer.saved.${form.getValues('status')}`));
    router.dismissTo('/my-reports');
  }

  function saveDraft() {
    form.setValue('status', 'draft');
    void submit(saveReport);
  }

  function openPreview() {
    // The toast's Undo would change the steps behind the preview.
    hideToast();
    form.setValue('status', 'submitted');
    void form.handleSubmit((content) => setPreviewContent(content))();
  }

  if (previewContent) {
    return (
      <ReportPreview
        content={previewContent}
        isSubmitting={isSubmitting}
        isSaved={isSaved}
        errorMessage={errorMessage}
        onSubmit={() => submit(() => saveReport(previewContent))}
        onBack={() => setPreviewContent(null)}
      />
    );
  }
  return (
    <FormScreen
      title={t(report ? 'reports.writer.editTitle' : 'common.create.report')}
      actions={report && <DeleteReportButton reportId={report.id} />}
      hasUnsavedChanges={hasStorageFailed && !isSaved}
      isSubmitting={isSubmitting}
      errorMessage={hasFieldErrors ? t('reports.writer.checkFields') : errorMessage}
      footer={
        <Box isRow isWrapping gap="sm">
          <Button
            variant="secondary"
            label={t('reports.writer.saveDraft')}
            isDisabled={isOffline}
            isLoading={isSubmitting}
            onPress={saveDraft}
            style={styles.button}
          />
          <Button
            label={t('reports.writer.preview')}
            isDisabled={isSubmitting}
            onPress={openPreview}
            style={styles.button}
          />
        </Box>
      }
    >
      <OfflineBanner message={t('reports.writer.needsConnection')} />
      {hasStorageFailed && <Banner tone="red" title={t('reports.writer.storageFailed')} />}
      {!!report?.rejectReason && (
        <Banner
          {...STATUS_STYLES.rejected}
          title={t('reports.writer.rejectReason')}
          message={report.rejectReason}
        />
      )}
      {localEdit && <RestoredEditBanner onDiscard={onDiscardLocalEdit} />}
      <FormProvider {...form}>
        <ReportFields />
      </FormProvider>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
