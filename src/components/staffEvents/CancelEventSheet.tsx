import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { SheetActions } from '@/components/ui/SheetActions';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { FIELD_LIMITS } from '@/core/api/generated/fieldLimits';
import { useFormSubmission } from '@/core/forms/useFormSubmission';
import { showToast } from '@/core/toast';
import type { CampusEvent } from '@/domains/events/types';
import { cancellationFormSchema } from '@/domains/staffEvents/form';
import { useStatusChangePreview } from '@/domains/staffEvents/queries';

import { StatusChangePreview } from './StatusChangePreview';

interface CancelEventSheetProps {
  event: CampusEvent;
  isOpen: boolean;
  /** Sends the cancellation. */
  onConfirm(cancelReason: string): Promise<void>;
  onClose(): void;
}

/** Stays mounted while closed, so that a typed reason survives a tap outside the sheet. */
export function CancelEventSheet({ event, isOpen, onConfirm, onClose }: CancelEventSheetProps) {
  const { t } = useTranslation();
  const previewQuery = useStatusChangePreview(event.id, 'cancelled', isOpen);
  const form = useForm({
    resolver: zodResolver(cancellationFormSchema),
    defaultValues: { cancelReason: '' },
  });
  const { submit, isSubmitting, errorMessage } = useFormSubmission(form, { onSaved: onClose });

  async function cancelEvent({ cancelReason }: { cancelReason: string }) {
    await onConfirm(cancelReason);
    showToast(t('staffEvents.cancel.done'));
  }

  return (
    <Sheet title={t('staffEvents.cancel.title')} isOpen={isOpen} onClose={onClose}>
      <Text color="mutedText">{t('staffEvents.cancel.message', { title: event.title })}</Text>
      <StatusChangePreview query={previewQuery} />
      <FormProvider {...form}>
        <TextField
          name="cancelReason"
          label={t('staffEvents.cancel.reason')}
          multiline
          characterLimit={FIELD_LIMITS.EventUpdate.cancelReason.maxLength}
        />
      </FormProvider>
      <SheetActions errorMessage={errorMessage}>
        <Button
          variant="danger"
          label={t('staffEvents.cancel.confirm')}
          isDisabled={!previewQuery.data}
          isLoading={isSubmitting}
          onPress={() => submit(cancelEvent)}
        />
        <Button variant="secondary" label={t('staffEvents.cancel.dismiss')} onPress={onClose} />
      </SheetActions>
    </Sheet>
  );
}
