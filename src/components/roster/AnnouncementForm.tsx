import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import Send from 'lucide-react-native/icons/send';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EventSummaryRow } from '@/components/events/EventSummaryRow';
import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { TextField } from '@/components/ui/TextField';
import { FIELD_LIMITS } from '@/core/api/generated/fieldLimits';
import { useIsOffline } from '@/core/connectivity';
import { useFormSubmission } from '@/core/forms/useFormSubmission';
import { goBack } from '@/core/navigation';
import { showToast } from '@/core/toast';
import { countRecipients, type Roster } from '@/domains/roster/entries';
import { announcementSchema } from '@/domains/roster/forms';
import { sendAnnouncement } from '@/domains/roster/queries';

export function AnnouncementForm({ event, entries }: Roster) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const form = useForm({
    resolver: zodResolver(announcementSchema),
    defaultValues: { message: '' },
  });
  const { submit, isSubmitting, hasUnsavedChanges, errorMessage } = useFormSubmission(form, {
    onSaved: goBack,
  });
  const recipientCount = countRecipients(entries);

  // A retry of the same text reuses its identifier, so that students receive it once.
  const [idByMessage] = useState(() => new Map<string, string>());

  async function saveAnnouncement({ message }: { message: string }) {
    const id = idByMessage.get(message) ?? randomUUID();
    idByMessage.set(message, id);
    const count = await sendAnnouncement(event.id, { id, message });
    showToast(t('roster.announcement.sent', { count }));
  }

  return (
    <FormScreen
      title={t('roster.announcement.title')}
      hasUnsavedChanges={hasUnsavedChanges}
      isSubmitting={isSubmitting}
      errorMessage={errorMessage}
      footer={
        <Button
          icon={Send}
          label={t('roster.announcement.send')}
          isDisabled={isOffline || recipientCount === 0}
          isLoading={isSubmitting}
          onPress={() => submit(saveAnnouncement)}
        />
      }
    >
      <OfflineBanner message={t('roster.announcement.needsConnection')} />
      <RowGroup>
        <EventSummaryRow event={event} />
        <ListRow
          leading={<IconTile icon={Users} tone="blue" />}
          title={
            recipientCount === 0
              ? t('roster.announcement.noRecipients')
              : t('roster.announcement.recipients', { count: recipientCount })
          }
          subtitle={t('roster.announcement.audience')}
        />
      </RowGroup>
      <FormProvider {...form}>
        <TextField
          name="message"
          label={t('roster.announcement.message')}
          placeholder={t('roster.announcement.placeholder')}
          hint={t('roster.announcement.hint')}
          multiline
          characterLimit={FIELD_LIMITS.AnnouncementCreate.message.maxLength}
        />
      </FormProvider>
    </FormScreen>
  );
}
