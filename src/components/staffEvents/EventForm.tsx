import Copy from 'lucide-react-native/icons/copy';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FormScreen } from '@/components/ui/FormScreen';
import { useIsOffline } from '@/core/connectivity';
import type { CampusEvent } from '@/domains/events/types';
import type { EventFields } from '@/domains/staffEvents/fields';
import { useEventEditor } from '@/domains/staffEvents/useEventEditor';

import { ConflictSheet } from './ConflictSheet';
import { EventFormFields } from './EventFormFields';
import { NotificationSummary } from './NotificationSummary';

interface EventFormProps {
  /** Null for a new event. */
  event: CampusEvent | null;
  /** Read once: a later version of the event never replaces what was typed. */
  initialFields: EventFields;
  /** The event that a new one duplicates. */
  originalId?: string;
  onSaved(eventId: string): void;
}

export function EventForm({ event, initialFields, originalId, onSaved }: EventFormProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const formName = originalId ? `eventCopy.${originalId}` : `event.${event?.id ?? 'new'}`;
  const editor = useEventEditor({ event, fields: initialFields }, formName, onSaved);
  const { form, preview, conflict } = editor;

  return (
    <FormScreen
      title={event ? t('staffEvents.form.editTitle') : t('common.create.event')}
      hasUnsavedChanges={editor.hasUnsavedChanges}
      onDiscard={editor.discardEdit}
      isSubmitting={editor.isSubmitting}
      errorMessage={editor.errorMessage}
      footer={
        <Button
          label={t(`staffEvents.form.${event ? 'saveChanges' : 'saveDraft'}`)}
          isDisabled={isOffline}
          isLoading={editor.isSubmitting}
          onPress={editor.saveEvent}
        />
      }
    >
      <OfflineBanner message={t('staffEvents.form.needsConnection')} />
      {!!originalId && (
        <Banner
          tone="blue"
          icon={Copy}
          title={t('staffEvents.form.duplicateTitle')}
          message={t('staffEvents.form.duplicateMessage')}
        />
      )}
      <FormProvider {...form}>
        <EventFormFields occupiedCount={event?.occupiedCount ?? 0} />
      </FormProvider>
      {preview && (
        <ConfirmSheet
          isOpen
          variant="primary"
          title={t('staffEvents.confirmation.title')}
          confirmLabel={t('staffEvents.confirmation.confirm')}
          cancelLabel={t('common.discard.cancel')}
          onConfirm={editor.confirmSave}
          onClose={editor.dismissPreview}
        >
          <NotificationSummary preview={preview} />
        </ConfirmSheet>
      )}
      {conflict && (
        <ConflictSheet
          conflict={conflict}
          onSave={() => editor.mergeAndSave(conflict)}
          onReview={() => editor.mergeConflict(conflict)}
          onClose={editor.dismissConflict}
        />
      )}
    </FormScreen>
  );
}
