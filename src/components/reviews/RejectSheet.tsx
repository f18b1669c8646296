import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { Sheet } from '@/components/ui/Sheet';
import { SheetActions } from '@/components/ui/SheetActions';
import { TextField } from '@/components/ui/TextField';
import { FIELD_LIMITS } from '@/core/api/generated/fieldLimits';
import { useIsOffline } from '@/core/connectivity';
import { useFormSubmission } from '@/core/forms/useFormSubmission';
import { rejectionFormSchema } from '@/domains/reports/form';

interface RejectSheetProps {
  isOpen: boolean;
  /** The report is being approved or has left the queue, so a typed reason may be dropped. */
  isReasonObsolete: boolean;
  onReject(reason: string): Promise<void>;
  onClose(): void;
}

/** Keeps the reason while closed, so the reviewer can reread the report. */
export function RejectSheet({ isOpen, isReasonObsolete, onReject, onClose }: RejectSheetProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const form = useForm({
    resolver: zodResolver(rejectionFormSchema),
    defaultValues: { reason: '' },
  });
  const { submit, isSubmitting, hasUnsavedChanges, errorMessage } = useFormSubmission(form);
  return (
    <>
      {/* A successful submission leaves the screen. */}
      <DiscardGuard hasUnsavedChanges={hasUnsavedChanges && !isSubmitting && !isReasonObsolete} />
      <Sheet title={t('reports.review.reject.title')} isOpen={isOpen} onClose={onClose}>
        <FormProvider {...form}>
          <TextField
            name="reason"
            label={t('reports.review.reject.reason')}
            placeholder={t('reports.review.reject.placeholder')}
            hint={t('reports.review.reject.hint')}
            multiline
            characterLimit={FIELD_LIMITS.ReportRejection.reason.maxLength}
          />
        </FormProvider>
        <SheetActions errorMessage={errorMessage}>
          <Button
            variant="danger"
            label={t('reports.review.reject.confirm')}
            isDisabled={isOffline}
            isLoading={isSubmitting}
            onPress={() => submit(({ reason }) => onReject(reason))}
          />
          <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
        </SheetActions>
      </Sheet>
    </>
  );
}
