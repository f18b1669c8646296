import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Box } from '@/components/ui/Box';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useFormSubmission } from '@/core/forms/useFormSubmission';
import { showToast } from '@/core/toast';
import type { CampusEvent } from '@/domains/events/types';
import { CANCEL_REASON_LIMITS, cancellationFormSchema } from '@/domains/feeds/form';
import { decideMissingEvent } from '@/domains/feeds/queries';

interface CancellationSheetProps {
  event: CampusEvent;
  isOpen: boolean;
  onClose(): void;
}

/** Keeps the typed reason while it is mounted, also when closed. */
export function CancellationSheet({ event, isOpen, onClose }: CancellationSheetProps) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(cancellationFormSchema),
    defaultValues: { cancelReason: '' },
  });
  const { submit, isSubmitting, errorMessage } = useFormSubmission(form, {
    onSaved() {
      showToast(t('staff.feeds.cancel.done'));
      onClose();
    },
  });

  function cancelEvent({ cancelReason }: { cancelReason: string }) {
    return decideMissingEvent(event.id, { decision: 'cancel', cancelReason: cancelReason || null });
  }

  return (
    <Sheet title={t('staff.feeds.cancel.title')} isOpen={isOpen} onClose={onClose}>
      <Text color="mutedText">{t('staff.feeds.cancel.message', { title: event.title })}</Text>
      <FormProvider {...form}>
        <TextField
          name="cancelReason"
          label={t('staff.feeds.cancel.reason')}
          isOptional
          characterLimit={CANCEL_REASON_LIMITS.maxLength}
        />
      </FormProvider>
      {!!errorMessage && <Banner tone="red" title={errorMessage} />}
      <Box gap="sm">
        <Button
          variant="danger"
          label={t('staff.feeds.cancel.confirm')}
          isLoading={isSubmitting}
          onPress={() => submit(cancelEvent)}
        />
        <Button variant="secondary" label={t('staff.feeds.decideLater')} onPress={onClose} />
      </Box>
    </Sheet>
  );
}
