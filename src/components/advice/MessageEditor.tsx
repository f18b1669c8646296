import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AttachmentEditor } from '@/components/attachments/AttachmentEditor';
import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { FormScreen } from '@/components/ui/FormScreen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { goBack } from '@/core/navigation';
import { showToast } from '@/core/toast';
import { messageFormSchema } from '@/domains/advice/form';
import type { AdvisorMessage, MessageStatus } from '@/domains/advice/types';
import { useMessageForm } from '@/domains/advice/useMessageForm';

import { ConflictBanner } from './ConflictBanner';
import { DeleteDraftButton } from './DeleteDraftButton';
import { MessageActions } from './MessageActions';
import { MessageFields } from './MessageFields';
import { MessagePreview } from './MessagePreview';

const MODES = ['write', 'preview'] as const;

/** Edits `message`, or writes a new one if it is undefined. */
export function MessageEditor({ message }: { message?: AdvisorMessage }) {
  const { t } = useTranslation();
  const [mode, setMode] = useState<(typeof MODES)[number]>('write');
  const [isDeleted, setIsDeleted] = useState(false);
  const {
    form,
    submitAs,
    submittingStatus,
    hasUnsavedChanges,
    hasConflict,
    errorMessage,
    discardEdit,
  } = useMessageForm(message, leaveEditor);

  // Leaves after the render that has lifted the prompt about unsaved changes.
  useEffect(() => {
    if (isDeleted) goBack();
  }, [isDeleted]);

  function leaveEditor({ id, status }: AdvisorMessage) {
    showToast(t(`advice.editor.saved.${status}`));
    // A new draft reopens as a saved one, which can take flyers.
    if (!message && status === 'draft') router.replace(`/console/messages/${id}`);
    else goBack();
  }

  function leaveDeletedDraft() {
    discardEdit();
    setIsDeleted(true);
  }

  function submitMessage(status: MessageStatus) {
    if (!messageFormSchema.safeParse(form.getValues()).success) setMode('write');
    return submitAs(status);
  }

  return (
    <FormScreen
      title={message ? t(`advice.editor.titles.${message.status}`) : t('common.create.message')}
      actions={
        message?.status === 'draft' && (
          <DeleteDraftButton messageId={message.id} onDeleted={leaveDeletedDraft} />
        )
      }
      hasUnsavedChanges={hasUnsavedChanges && !isDeleted}
      onDiscard={discardEdit}
      isSubmitting={submittingStatus !== null}
      errorMessage={hasConflict ? undefined : errorMessage}
      footer={
        <>
          {hasConflict && message && <ConflictBanner latestMessage={message} />}
          <MessageActions
            isPublished={message?.status === 'published'}
            submittingStatus={submittingStatus}
            onSubmit={submitMessage}
          />
        </>
      }
    >
      <OfflineBanner message={t('advice.editor.needsConnection')} />
      <SegmentedControl
        options={MODES.map((value) => ({ value, label: t(`advice.editor.modes.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      <FormProvider {...form}>
        {mode === 'write' ? <MessageFields /> : <MessagePreview message={message} />}
      </FormProvider>
      {message && <AttachmentEditor parentPath={`/advisor-messages/${message.id}`} />}
      {!message && mode === 'write' && (
        <Text variant="caption" color="mutedText">
          {t('advice.editor.flyerHint')}
        </Text>
      )}
    </FormScreen>
  );
}
