import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Box } from '@/components/ui/Box';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { getErrorMessage } from '@/core/api/errors';
import { FIELD_LIMITS } from '@/core/api/generated/fieldLimits';
import { useFormSubmission } from '@/core/forms/useFormSubmission';
import { showToast } from '@/core/toast';
import { cancellationFormSchema } from '@/domains/staffEvents/form';
import { updateEvent, useCancellationPreview } from '@/domains/staffEvents/queries';

import { NotificationSummary } from './NotificationSummary';

interface CancelEventSheetProps {
  eventId: string;
  isOpen: boolean;
  onClose(): void;
}

/** Stays mounted while closed, so that a typed reason survives a tap outside the sheet. */
export function CancelEventSheet({ eventId, isOpen, onClose }: CancelEventSheetProps) {
  const { t } = useTranslation();
  const previewQuery = useCancellationPreview(eventId, isOpen);
  const preview = previewQuery.data;
  const form = useForm({
    resolver: zodResolver(cancellationFormSchema),
    defaultValues: { cancelReason: '' },
  });
  const { submit, isSubmitting, errorMessage } = useFormSubmission(form, { onSaved: onClose });

  async function cancelEvent({ cancelReason }: { cancelReason: string }) {
    await updateEvent(eventId, { status: 'cancelled', cancelReason });
    showToast(t('staffEvents.cancel.done'));
  }

  return (
    <Sheet title={t('staffEvents.cancel.title')} isOpen={isOpen} onClose={onClose}>
      <Text color="mutedText">{t('staffEvents.cancel.message')}</Text>
      {preview && <NotificationSummary preview={preview} />}
      {!preview && previewQuery.isFetching && (
        <ActivityIndicator aria-label={t('common.loading')} />
      )}
      {!preview && previewQuery.error && (
        <Banner
          tone="red"
          title={getErrorMessage(previewQuery.error)}
          action={{ label: t('common.retry'), onPress: previewQuery.refetch }}
        />
      )}
      <FormProvider {...form}>
        <TextField
          name="cancelReason"
          label={t('staffEvents.cancel.reason')}
          multiline
          characterLimit={FIELD_LIMITS.EventUpdate.cancelReason.maxLength}
        />
      </FormProvider>
      {!!errorMessage && <Banner tone="red" title={errorMessage} />}
      <Box gap="sm">
        <Button
          variant="danger"
          label={t('staffEvents.cancel.confirm')}
          isDisabled={!preview}
          isLoading={isSubmitting}
          onPress={() => submit(cancelEvent)}
        />
        <Button variant="secondary" label={t('staffEvents.cancel.keep')} onPress={onClose} />
      </Box>
    </Sheet>
  );
}
