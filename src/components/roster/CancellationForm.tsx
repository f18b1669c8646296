import { FormProvider, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { SheetActions } from '@/components/ui/SheetActions';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { FIELD_LIMITS } from '@/core/api/generated/fieldLimits';
import { useFormSubmission } from '@/core/forms/useFormSubmission';
import { showToast } from '@/core/toast';
import type { RosterEntry } from '@/domains/roster/entries';
import { formatEntryName } from '@/domains/roster/format';
import { updateEntry } from '@/domains/roster/queries';

interface CancellationFormProps {
  entry: RosterEntry;
  form: UseFormReturn<{ reason: string }>;
  onCancelled(): void;
  onDismiss(): void;
}

export function CancellationForm({ entry, form, onCancelled, onDismiss }: CancellationFormProps) {
  const { t } = useTranslation();
  const { submit, isSubmitting, errorMessage } = useFormSubmission(form, { onSaved: onCancelled });

  async function cancelEntry({ reason }: { reason: string }) {
    await updateEntry(entry.id, { status: 'cancelled', reason: reason || null });
    showToast(t('roster.cancel.done', { name: formatEntryName(entry) }));
  }

  return (
    <FormProvider {...form}>
      <Text color="mutedText">{t('roster.cancel.message')}</Text>
      <TextField
        name="reason"
        label={t('roster.cancel.reason')}
        isOptional
        characterLimit={FIELD_LIMITS.ReservationUpdate.reason.maxLength}
      />
      <SheetActions errorMessage={errorMessage}>
        <Button
          variant="danger"
          label={t('reservations.cancel.action')}
          isLoading={isSubmitting}
          onPress={() => submit(cancelEntry)}
        />
        <Button variant="secondary" label={t('reservations.cancel.keep')} onPress={onDismiss} />
      </SheetActions>
    </FormProvider>
  );
}
